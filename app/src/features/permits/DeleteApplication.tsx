import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, QuestionSheet } from '@/components/ui';
import { FailureNote } from '@/features/account/FailureNote';
import { useQuestion } from '@/hooks/useQuestion';
import { useRequest } from '@/hooks/useRequest';
import { commonStrings, useStrings } from '@/i18n';
import { deleteApplication } from './permitThunks';
import { strings } from './strings';

export function DeleteApplication({ id }: { id: string }): ReactElement {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const question = useQuestion();
  const request = useRequest(deleteApplication);
  return (
    <>
      <Button testID="delete-application" kind="link" label={t.deleteApplication} onPress={question.ask} />
      <QuestionSheet
        danger
        visible={question.visible}
        title={t.deleteQuestion}
        text={t.deleteText}
        confirmLabel={common.delete}
        busy={request.busy}
        onConfirm={async () => (await request.run(id)).succeeded && navigation.isFocused() && navigation.goBack()}
        onCancel={question.close}
      >
        <FailureNote error={request.error} />
      </QuestionSheet>
    </>
  );
}
