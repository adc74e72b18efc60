import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Row, Rows, StackPage } from '@/components/ui';
import { selectUser } from '@/features/account/accountSlice';
import { DeletionSheet } from '@/features/account/DeletionSheet';
import { MembersOnly } from '@/features/account/MembersOnly';
import { NicknameForm } from '@/features/account/NicknameForm';
import { SignOutSheet } from '@/features/account/SignOutSheet';
import { strings } from '@/features/account/strings';
import { strings as feedbackStrings } from '@/features/feedback/strings';
import { LinkRow } from '@/features/permits/LinkRow';
import { useQuestion } from '@/hooks/useQuestion';
import { useStrings } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const t = useStrings(strings);
  const feedback = useStrings(feedbackStrings);
  const user = useAppSelector(selectUser);
  const signOut = useQuestion();
  const deletion = useQuestion();
  return (
    <StackPage testID="account-screen" title={t.account} subtitle={user?.email}>
      <MembersOnly>
        {user && <NicknameForm nickname={user.nickname} />}
        <Rows>
          <LinkRow onPress={() => navigation.navigate('OfficialLink')} />
          <Row
            testID="open-feedback"
            icon="chatbox-ellipses"
            title={feedback.title}
            onPress={() => navigation.navigate('Feedback')}
          />
        </Rows>
        <Rows>
          <Row testID="sign-out" icon="log-out" title={t.signOut} onPress={signOut.ask} />
          <Row
            testID="request-deletion"
            icon="trash"
            tone="restricted"
            title={t.requestDeletion}
            onPress={deletion.ask}
          />
        </Rows>
        <SignOutSheet visible={signOut.visible} onCancel={signOut.close} onLeft={navigation.goBack} />
        <DeletionSheet visible={deletion.visible} onCancel={deletion.close} onLeft={navigation.goBack} />
      </MembersOnly>
    </StackPage>
  );
}
