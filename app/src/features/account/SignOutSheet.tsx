import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Note, QuestionSheet } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import { FailureNote } from './FailureNote';
import { signOut } from './sessionThunks';
import { strings } from './strings';
import { selectUnsentVehicles } from './vehicleChanges';

export interface LeavingSheetProps {
  visible: boolean;
  onCancel: () => void;
  onLeft: () => void;
}

export function SignOutSheet({ onLeft, ...sheet }: LeavingSheetProps): ReactElement {
  const t = useStrings(strings);
  const request = useRequest(signOut);
  const hasUnsent = useAppSelector((state) => selectUnsentVehicles(state).length > 0);
  return (
    <QuestionSheet
      {...sheet}
      title={t.signOutQuestion}
      text={t.signOutText}
      confirmLabel={t.signOut}
      busy={request.busy}
      onConfirm={async () => (await request.run()).succeeded && onLeft()}
    >
      {hasUnsent && <Note tone="info" text={t.signOutUnsent} />}
      <FailureNote error={request.error} />
    </QuestionSheet>
  );
}
