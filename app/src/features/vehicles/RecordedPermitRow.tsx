import { formatDay } from '@bjnav/core/phrases';
import { type ReactElement, useState } from 'react';
import { useAppDispatch } from '@/app/hooks';
import { QuestionSheet, RoundButton, Row } from '@/components/ui';
import { strings as permitStrings } from '@/features/permits/strings';
import { ReminderToggle } from '@/features/reminders/ReminderToggle';
import { useLanguage, useStrings } from '@/i18n';
import { strings } from './strings';
import { type RecordedPermit, recordedPermitRemoved } from './vehiclesSlice';

function timingOf({ from, to }: RecordedPermit, today: string): 'upcoming' | 'valid' | 'expired' {
  if (today < from) return 'upcoming';
  return today > to ? 'expired' : 'valid';
}

export function RecordedPermitRow({ permit, today }: { permit: RecordedPermit; today: string }): ReactElement {
  const t = useStrings(strings);
  const lang = useLanguage();
  const dispatch = useAppDispatch();
  const [removing, setRemoving] = useState(false);
  const timing = timingOf(permit, today);
  const dates = t.dateRange(formatDay(permit.from, lang), formatDay(permit.to, lang));

  return (
    <>
      <Row
        testID="recorded-permit"
        icon="document-text"
        tone={timing === 'valid' ? 'clear' : 'neutral'}
        title={permitStrings[lang].type[permit.type]}
        subtitle={`${dates}\n${t.permitTiming[timing]} · ${t.selfReported}`}
        trailing={
          <RoundButton kind="plain" icon="trash-outline" label={t.removePermit} onPress={() => setRemoving(true)} />
        }
      />
      <ReminderToggle permitId={permit.id} />
      <QuestionSheet
        danger
        visible={removing}
        title={t.removePermitTitle}
        text={t.removePermitText}
        confirmLabel={t.remove}
        onConfirm={() => dispatch(recordedPermitRemoved(permit.id))}
        onCancel={() => setRemoving(false)}
      />
    </>
  );
}
