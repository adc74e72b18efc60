import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Row, Rows, Section, Segmented, Surface } from '@/components/ui';
import { selectUser } from '@/features/account/accountSlice';
import { ResultsToggle } from '@/features/permits/ResultsToggle';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useStrings } from '@/i18n';
import { LEAD_DAYS, selectSettings, settingsChanged } from './settingsSlice';
import { strings } from './strings';

export function NotificationSettings(): ReactElement {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const { leadDays } = useAppSelector(selectSettings);
  const user = useAppSelector(selectUser);
  const { state, request, openSettings } = useNotificationPermission();

  return (
    <Section title={t.reminders}>
      <Rows>
        <Row
          testID="notification-permission"
          icon={state === 'denied' ? 'notifications-off' : 'notifications'}
          tone={state === 'denied' ? 'caution' : 'info'}
          title={t.permission}
          subtitle={t.permissionState[state]}
          // iOS lists an app's notifications in its settings only once the app has asked.
          onPress={state === 'undetermined' ? request : openSettings}
        />
        {user && <ResultsToggle />}
      </Rows>
      <Surface>
        <Segmented
          testID="lead-days"
          label={t.leadTime}
          hint={t.leadTimeHint}
          options={LEAD_DAYS.map((value) => ({ value, label: t.days(value) }))}
          value={leadDays}
          onChange={(days) => dispatch(settingsChanged({ leadDays: days }))}
        />
      </Surface>
    </Section>
  );
}
