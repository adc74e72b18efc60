import type { RestrictionPoint } from '@bjnav/core/api';
import { type ReactElement, useState } from 'react';
import { Pill, Row, Rows, Sheet } from '@/components/ui';
import { POINT_ICONS, pointTitle, pointWords } from '@/features/points/pointWords';
import { useLanguage, useStrings } from '@/i18n';
import { MapBanner } from './MapBanner';
import { strings } from './strings';

interface NoticeBannerProps {
  /** One or more, the most pressing first. */
  notices: readonly RestrictionPoint[];
  onOpen: (pointId: string) => void;
}

export function NoticeBanner({ notices, onOpen }: NoticeBannerProps): ReactElement {
  const t = useStrings(strings);
  const lang = useLanguage();
  const [listing, setListing] = useState(false);
  const [first, ...others] = notices;
  return (
    <>
      <MapBanner
        testID="notice-banner"
        icon="megaphone-outline"
        text={pointTitle(first, lang)}
        lines={2}
        trailing={others.length > 0 ? <Pill tone="neutral" label={`+${others.length}`} /> : null}
        onPress={() => (others.length > 0 ? setListing(true) : onOpen(first.id))}
      />
      {listing && (
        <Sheet visible title={t.notices} onClose={() => setListing(false)}>
          <Rows>
            {notices.map((notice) => {
              const { title, dates } = pointWords(notice, null, lang);
              const open = (): void => {
                setListing(false);
                onOpen(notice.id);
              };
              return (
                <Row
                  key={notice.id}
                  testID="notice-row"
                  icon={POINT_ICONS.notice}
                  title={title}
                  subtitle={dates ?? undefined}
                  onPress={open}
                />
              );
            })}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
