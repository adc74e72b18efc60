import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { QuestionSheet } from '@/components/ui';
import { selectSettings, settingsChanged } from '@/features/settings/settingsSlice';
import { useStrings } from '@/i18n';
import { FullStatement } from './FullStatement';
import { strings } from './strings';

interface StatementGate {
  /** Runs `start` now, or once the driver has read the statement if they never have. */
  pass: (start: () => void) => void;
  sheet: ReactElement;
}

export function useStatementGate(): StatementGate {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const { statementSeen } = useAppSelector(selectSettings);
  const [held, setHeld] = useState<{ start: () => void } | null>(null);

  const accept = (): void => {
    dispatch(settingsChanged({ statementSeen: true }));
    setHeld(null);
    held?.start();
  };

  return {
    pass: (start) => (statementSeen ? start() : setHeld({ start })),
    sheet: (
      <QuestionSheet
        visible={held !== null}
        title={t.beforeFirstTrip}
        confirmLabel={t.understood}
        onConfirm={accept}
        onCancel={() => setHeld(null)}
      >
        <FullStatement testID="first-trip-statement" />
      </QuestionSheet>
    ),
  };
}
