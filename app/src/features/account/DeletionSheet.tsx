import { type ReactElement, useState } from 'react';
import { Field, QuestionSheet } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import { FailureNote } from './FailureNote';
import { deleteAccount } from './sessionThunks';
import type { LeavingSheetProps } from './SignOutSheet';
import { strings } from './strings';

export function DeletionSheet({ visible, onCancel, onLeft }: LeavingSheetProps): ReactElement {
  const t = useStrings(strings);
  const request = useRequest(deleteAccount);
  const [typed, setTyped] = useState('');
  return (
    <QuestionSheet
      danger
      visible={visible}
      title={t.deletionQuestion}
      text={t.deletionText}
      confirmLabel={t.deleteAccount}
      busy={request.busy}
      disabled={typed.normalize('NFKC').trim().toUpperCase() !== t.deletionWord}
      onConfirm={async () => (await request.run()).succeeded && onLeft()}
      onCancel={() => {
        setTyped('');
        onCancel();
      }}
    >
      <Field
        testID="deletion-word"
        label={t.deletionPrompt(t.deletionWord)}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FailureNote error={request.error} />
    </QuestionSheet>
  );
}
