import type { ReactElement } from 'react';
import { QuestionSheet } from '@/components/ui';
import { useInterruptedTrip } from '@/hooks/useInterruptedTrip';
import { useStrings } from '@/i18n';
import { ArrivalSheet } from './ArrivalSheet';
import { strings } from './strings';

/** What a trip leaves behind it, over whichever screen is open: the offer to resume it, or its arrival. */
export function TripRecovery(): ReactElement {
  const t = useStrings(strings);
  const interrupted = useInterruptedTrip();
  if (!interrupted) return <ArrivalSheet />;
  return (
    <QuestionSheet
      visible
      testID="trip-resume"
      title={t.resumeTitle}
      text={t.resumeText(interrupted.destination)}
      confirmLabel={t.resume}
      cancelLabel={t.discard}
      onConfirm={interrupted.resume}
      onCancel={interrupted.discard}
    />
  );
}
