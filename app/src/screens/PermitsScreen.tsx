import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Button, Empty, Placeholder, Rows, StackPage } from '@/components/ui';
import { selectSignedIn } from '@/features/account/accountSlice';
import { FailureNote } from '@/features/account/FailureNote';
import { MembersOnly } from '@/features/account/MembersOnly';
import { ApplicationRow } from '@/features/permits/ApplicationRow';
import { LinkPrompt } from '@/features/permits/LinkPrompt';
import { LinkRow } from '@/features/permits/LinkRow';
import { selectLink, selectLinked } from '@/features/permits/permitsSlice';
import { refreshPermits } from '@/features/permits/permitThunks';
import { ResultsToggle } from '@/features/permits/ResultsToggle';
import { strings } from '@/features/permits/strings';
import { StatementLine } from '@/features/statement/StatementLine';
import { useLoad } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function PermitsScreen({ navigation, route }: ScreenProps<'Permits'>): ReactElement {
  const t = useStrings(strings);
  const applications = useAppSelector(({ permits }) => permits.applications);
  const linked = useAppSelector(selectLinked);
  const unavailable = useAppSelector(selectLink)?.state === 'unavailable';
  const signedIn = useAppSelector(selectSignedIn);
  const load = useLoad(refreshPermits, signedIn);
  const footer = signedIn && !unavailable && (
    <Button
      testID="new-application"
      icon="add"
      label={t.newApplication}
      disabled={!linked}
      onPress={() => navigation.navigate('NewPermit', route.params)}
    />
  );
  return (
    <StackPage testID="permits-screen" title={t.title} footer={footer}>
      <MembersOnly>
        <FailureNote error={load.error} onRetry={load.run} />
        <LinkPrompt />
        {!applications && !load.error && <Placeholder />}
        {applications?.length === 0 && !unavailable && (
          <Empty icon="document-text" title={t.emptyTitle} text={t.emptyText} />
        )}
        {!!applications?.length && (
          <Rows>
            {applications.map((application) => (
              <ApplicationRow key={application.id} application={application} withPlate />
            ))}
          </Rows>
        )}
        {linked && (
          <Rows>
            <LinkRow onPress={() => navigation.navigate('OfficialLink')} />
            <ResultsToggle />
          </Rows>
        )}
        <StatementLine />
      </MembersOnly>
    </StackPage>
  );
}
