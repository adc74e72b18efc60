import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '@/components/ui';
import { useStrings } from '@/i18n';
import { strings } from './strings';
import { VoiceSettings } from './VoiceSettings';

/** The voice settings during a trip, when the tabs are out of reach. */
export function VoiceSheet(props: Pick<SheetProps, 'visible' | 'onClose'>): ReactElement {
  const t = useStrings(strings);
  return (
    <Sheet {...props} title={t.title}>
      <VoiceSettings />
    </Sheet>
  );
}
