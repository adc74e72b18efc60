import type { ReactElement } from 'react';
import { Note } from '@/components/ui';
import { useStrings } from '@/i18n';
import { strings } from './strings';

export function SimulationNote(): ReactElement {
  const t = useStrings(strings);
  return <Note testID="simulation-note" tone="caution" icon="flask" title={t.simulatedTitle} text={t.simulatedText} />;
}
