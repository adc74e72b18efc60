import type { OfficialLink } from '@bjnav/core/api';
import type { ReactElement } from 'react';
import { Button, QuestionSheet } from '@/components/ui';
import { FailureNote } from '@/features/account/FailureNote';
import { useQuestion } from '@/hooks/useQuestion';
import { useRequest } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import { useStackNavigation } from '@/navigation/routes';
import { linkStrings } from './linkStrings';
import { expireLinkAsStandIn, linkAccount, unlinkAccount } from './linkThunks';

export function LinkActions({ link: { state, simulated } }: { link: OfficialLink }): ReactElement {
  const t = useStrings(linkStrings);
  const navigation = useStackNavigation();
  const linking = useRequest(linkAccount);
  const unlinking = useRequest(unlinkAccount);
  const expiring = useRequest(expireLinkAsStandIn);
  const question = useQuestion();

  if (state !== 'linked') {
    const link = async (): Promise<void> => {
      if ((await linking.run()).succeeded && navigation.isFocused()) navigation.goBack();
    };
    return (
      <>
        <FailureNote error={linking.error} words={t.refusals} />
        <Button testID="link" label={t.action[state]} busy={linking.busy} onPress={link} />
      </>
    );
  }
  return (
    <>
      <Button testID="unlink" kind="quiet" label={t.unlink} onPress={question.ask} />
      {simulated && (
        <Button testID="expire-link" kind="link" label={t.expire} busy={expiring.busy} onPress={expiring.run} />
      )}
      <FailureNote error={expiring.error} />
      <QuestionSheet
        danger
        visible={question.visible}
        title={t.unlinkQuestion}
        text={t.unlinkText}
        confirmLabel={t.unlink}
        busy={unlinking.busy}
        onConfirm={async () => (await unlinking.run()).succeeded && question.close()}
        onCancel={question.close}
      >
        <FailureNote error={unlinking.error} />
      </QuestionSheet>
    </>
  );
}
