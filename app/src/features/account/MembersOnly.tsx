import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Empty, Note } from '@/components/ui';
import { useStrings } from '@/i18n';
import { selectSignedIn, selectUser } from './accountSlice';
import { strings } from './strings';

/** Asks a guest to sign in. When a session ends the content stays, with what was typed in it. */
export function MembersOnly({ children }: { children: ReactNode }): ReactElement {
  const t = useStrings(strings);
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const signedIn = useAppSelector(selectSignedIn);
  const action = { testID: 'open-sign-in', label: t.signIn, onPress: () => navigation.navigate('SignIn') };
  if (!user) return <Empty icon="person" title={t.guestTitle} text={t.purpose} action={action} />;
  return (
    <Fragment key={user.uid}>
      {!signedIn && <Note tone="caution" text={t.expired} action={action} />}
      {children}
    </Fragment>
  );
}
