import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Empty, Placeholder, StackPage } from '@/components/ui';
import { selectSignedIn } from '@/features/account/accountSlice';
import { FailureNote } from '@/features/account/FailureNote';
import { MembersOnly } from '@/features/account/MembersOnly';
import { ApplicationDetail } from '@/features/permits/ApplicationDetail';
import { selectApplications } from '@/features/permits/permitsSlice';
import { refreshPermits } from '@/features/permits/permitThunks';
import { strings } from '@/features/permits/strings';
import { useLoad } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function PermitDetailScreen({ route }: ScreenProps<'PermitDetail'>): ReactElement {
  const t = useStrings(strings);
  const application = useAppSelector(selectApplications).find(({ id }) => id === route.params.applicationId);
  const load = useLoad(refreshPermits, useAppSelector(selectSignedIn));
  return (
    <StackPage testID="permit-detail-screen" title={t.detailTitle}>
      <MembersOnly>
        <FailureNote error={load.error} onRetry={load.run} />
        {application && <ApplicationDetail key={application.id} application={application} />}
        {!application && load.busy && <Placeholder />}
        {!application && load.succeeded && <Empty icon="document-text" title={t.goneTitle} text={t.goneText} />}
      </MembersOnly>
    </StackPage>
  );
}
