import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { reminderSwitchesDropped, selectAwaitsResult } from '@/features/permits/permitsSlice';
import { readPermission } from '@/features/reminders/permission';
import { reminderNotice, selectReminders } from '@/features/reminders/reminders';
import { selectRecordedPermits } from '@/features/vehicles/vehiclesSlice';
import { useLanguage } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { reportCrash } from '@/services/crashReports';
import { notifier } from '@/services/notifications/notifier';
import { push } from '@/services/push/pushService';
import { useAppActive } from './useAppActive';
import { useNotificationPermission } from './useNotificationPermission';

function openTapped(applicationId: string | null): void {
  if (applicationId) navigationRef.navigate('PermitDetail', { applicationId });
  // Going back to the tabs would close a trip under way.
  else if (navigationRef.getRootState()?.routes.every(({ name }) => name !== 'Navigation')) {
    navigationRef.navigate('Tabs', { screen: 'Vehicles' }, { pop: true });
  }
}

/** Keeps the system's schedule equal to the reminders that are on, so whatever changes a permit also moves or cancels its own. */
export function useNotifications(): void {
  const dispatch = useAppDispatch();
  const active = useAppActive();
  const lang = useLanguage();
  const { state: permission } = useNotificationPermission();
  const reminders = useAppSelector(selectReminders);
  const recorded = useAppSelector(selectRecordedPermits);
  const switches = useAppSelector(({ permits }) => permits.reminders);
  const wantsResults = useAppSelector((state) => state.permits.resultsOn && selectAwaitsResult(state));

  useEffect(() => {
    // Clearing the device resets the stored answer, which is why a change of it also asks the system.
    if (active) dispatch(readPermission()).catch(reportCrash);
  }, [active, permission, dispatch]);

  useEffect(() => {
    const wanted = reminders.filter(({ enabled }) => enabled && permission === 'granted');
    notifier.schedule(wanted.map((reminder) => reminderNotice(reminder, lang))).catch(reportCrash);
  }, [reminders, permission, lang]);

  useEffect(() => {
    const permits = [...reminders, ...recorded];
    const orphans = Object.keys(switches).filter((id) => !permits.some((permit) => permit.id === id));
    if (orphans.length > 0) dispatch(reminderSwitchesDropped(orphans));
  }, [reminders, recorded, switches, dispatch]);

  useEffect(() => {
    (wantsResults ? push.register() : push.unregister()).catch(reportCrash);
  }, [wantsResults]);

  useEffect(() => push.onTap(openTapped), []);
}
