import type { Vehicle } from '@bjnav/core/api';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Row, Rows } from '@/components/ui';
import { selectSignedIn } from '@/features/account/accountSlice';
import { ReminderToggle } from '@/features/reminders/ReminderToggle';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/i18n';
import { ApplicationRow } from './ApplicationRow';
import { selectApplications, selectLink } from './permitsSlice';
import { applicationsOfNote } from './permitWords';
import { strings } from './strings';

export function PermitCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const t = useStrings(strings);
  const navigation = useNavigation();
  const signedIn = useAppSelector(selectSignedIn);
  const applications = applicationsOfNote(useAppSelector(selectApplications), vehicle.plate, useNow());
  const forMembers = useAppSelector(selectLink)?.state === 'unavailable' ? t.cardElsewhere : t.cardMember;
  const invitation = signedIn ? forMembers : t.cardGuest;
  return (
    <Rows>
      <Row
        testID="permit-card"
        icon="document-text"
        title={t.card}
        subtitle={vehicle.nonlocal ? invitation : t.cardNotNeeded}
        onPress={() =>
          signedIn ? navigation.navigate('Permits', { vehicleId: vehicle.id }) : navigation.navigate('SignIn')
        }
      />
      {applications.map((application) => (
        <Fragment key={application.id}>
          <ApplicationRow application={application} />
          <ReminderToggle permitId={application.id} />
        </Fragment>
      ))}
    </Rows>
  );
}
