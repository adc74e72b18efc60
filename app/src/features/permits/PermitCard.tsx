import type { Vehicle } from '@bjnav/core/api';
import { addDays, beijingDate } from '@bjnav/core/time';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Row, Rows } from '@/components/ui';
import { selectSignedIn } from '@/features/account/accountSlice';
import { ReminderToggle } from '@/features/reminders/ReminderToggle';
import { RecordedPermitRow } from '@/features/vehicles/RecordedPermitRow';
import { strings as vehicleStrings } from '@/features/vehicles/strings';
import { selectStandingPermits } from '@/features/vehicles/traits';
import { useNow } from '@/hooks/useNow';
import { useTakesApplications } from '@/hooks/useTakesApplications';
import { useStrings } from '@/i18n';
import { ApplicationRow } from './ApplicationRow';
import { selectApplications } from './permitsSlice';
import { applicationsOfNote } from './permitWords';
import { strings } from './strings';

const DAYS_SHOWN_EXPIRED = 3;

/** A vehicle's permits, applied for or recorded, then the two ways to add one. */
export function PermitCard({ vehicle: { id: vehicleId, plate, nonlocal } }: { vehicle: Vehicle }): ReactElement {
  const t = useStrings(strings);
  const { holdPermit, holdAnother, holdPermitHint } = useStrings(vehicleStrings);
  const navigation = useNavigation();
  const nowMs = useNow();
  const today = beijingDate(nowMs);
  const signedIn = useAppSelector(selectSignedIn);
  const applications = applicationsOfNote(useAppSelector(selectApplications), plate, nowMs);
  const recorded = useAppSelector((state) => selectStandingPermits(state, vehicleId)).filter(
    ({ to }) => addDays(to, DAYS_SHOWN_EXPIRED) >= today,
  );
  const here = signedIn ? t.cardMember : t.cardGuest;
  const howToApply = useTakesApplications() ? here : t.cardElsewhere;

  return (
    <Rows>
      {applications.map((application) => (
        <Fragment key={application.id}>
          <ApplicationRow application={application} />
          <ReminderToggle permitId={application.id} />
        </Fragment>
      ))}
      {recorded.map((permit) => (
        <RecordedPermitRow key={permit.id} permit={permit} today={today} />
      ))}
      {nonlocal && (
        <Row
          testID="hold-permit"
          icon="add"
          title={recorded.length > 0 ? holdAnother : holdPermit}
          subtitle={recorded.length > 0 ? undefined : holdPermitHint}
          onPress={() => navigation.navigate('RecordPermit', { vehicleId })}
        />
      )}
      <Row
        testID="permit-card"
        {...(nonlocal
          ? { icon: 'paper-plane', title: t.apply, subtitle: howToApply }
          : { icon: 'document-text', tone: 'neutral', title: t.title, subtitle: t.cardNotNeeded })}
        onPress={() => (signedIn ? navigation.navigate('Permits', { vehicleId }) : navigation.navigate('SignIn'))}
      />
    </Rows>
  );
}
