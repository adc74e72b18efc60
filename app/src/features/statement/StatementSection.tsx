import { formatDate } from '@bjnav/core/phrases';
import { rotationEnd } from '@bjnav/core/rules';
import type { ReactElement } from 'react';
import { Retry, Row, Rows, Section, Surface } from '@/components/ui';
import { useMapInfo } from '@/hooks/useMapInfo';
import { useRulebook } from '@/hooks/useRulebook';
import { useLanguage, useStrings } from '@/i18n';
import { FullStatement } from './FullStatement';
import { strings } from './strings';

/** The statement in full, and how fresh the data behind the app's answers is. */
export function StatementSection(): ReactElement {
  const t = useStrings(strings);
  const lang = useLanguage();
  const map = useMapInfo();
  const { rulebook, loading, error, retry } = useRulebook();
  const dateOr = (date: string | null, otherwise: string): string => (date ? formatDate(date, lang) : otherwise);

  return (
    <Section title={t.title} note={t.credit}>
      <Surface>
        <FullStatement testID="independence-statement" />
      </Surface>
      <Rows testID="data-dates">
        <Row title={t.mapDate} value={map ? dateOr(map.date, map.sample ? t.sampleMap : t.undated) : t.notLoaded} />
        <Row title={t.rulesDate} value={dateOr(rulebook?.checkedOn ?? null, t.notLoaded)} />
        <Row
          title={t.rotationEnd}
          value={rulebook ? dateOr(rotationEnd(rulebook.calendar), t.unpublished) : t.notLoaded}
        />
      </Rows>
      {!rulebook && !loading && <Retry error={error} onRetry={retry} />}
    </Section>
  );
}
