import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Note, QuestionSheet } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import { FailureNote } from './FailureNote';
import { signOut } from './sessionThunks';
import { strings } from './strings';
import { selectVehicleChange } from './vehicleChanges';

export interface LeavingSheetProps {
  visible: boolean;
  onCancel: () => void;
  onLeft: () => void;
}

export function SignOutSheet({ onLeft, ...sheet }: LeavingSheetProps): ReactElement {
  const t = useStrings(strings);
  const request = useRequest(signOut);
  const hasUnsent = useAppSelector((state) => selectVehicleChange(state) !== null);
  return (
    <QuestionSheet
      {...sheet}
      title={t.signOutQuestion}
      text={t.signOutText}
      confirmLabel={t.signOut}
      busy={request.busy}
      onConfirm={async () => (await request.run()).succeeded && onLeft()}
    >
      {hasUnsent && <Note tone="caution" text={t.signOutUnsent} />}
      <FailureNote error={request.error} />
    </QuestionSheet>
  );
}
