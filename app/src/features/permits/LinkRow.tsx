import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Row } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { linkStrings } from './linkStrings';
import { selectLink } from './permitsSlice';
import { markSimulated } from './permitWords';

export function LinkRow({ onPress }: { onPress?: () => void }): ReactElement {
  const lang = useLanguage();
  const t = linkStrings[lang];
  const link = useAppSelector(selectLink);
  const subtitle = link
    ? markSimulated(t.state[link.state], link.simulated && link.state !== 'unlinked', lang)
    : undefined;
  return <Row testID="link-state" icon="link" title={t.row} subtitle={subtitle} onPress={onPress} />;
}
