import { MINUTE_MS } from '@bjnav/core/time';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import type { AppThunk, RootState } from '@/app/store';
import { selectSignedIn, selectUser } from '@/features/account/accountSlice';
import { dropOrphanToken, heedRefusal, refreshUser } from '@/features/account/sessionThunks';
import { selectVehicleChange } from '@/features/account/vehicleChanges';
import { syncVehicles } from '@/features/account/vehicleSync';
import { refreshLink } from '@/features/permits/linkThunks';
import { selectApplications, selectAwaitsResult } from '@/features/permits/permitsSlice';
import { dropReplacedPermits } from '@/features/permits/replacedPermits';
import { selectUnsentReminderId, sendReminders } from '@/features/reminders/reminderSync';
import { selectRecordedPermits } from '@/features/vehicles/vehiclesSlice';
import { reportCrash } from '@/services/crashReports';
import { checkForResults } from '@/services/push/pushService';
import { useAppActive } from './useAppActive';

const WHILE_WAITING_MS = 20_000;
const AT_REST_MS = 10 * MINUTE_MS;

type Chore = () => AppThunk<Promise<unknown>>;

const askForResults: Chore = () => () => checkForResults();

const refreshAll: Chore = () => (dispatch) =>
  Promise.all([refreshUser, syncVehicles, refreshLink, askForResults].map((chore) => dispatch(chore())));

/** Does a chore at once, and again at intervals while it is due. Nobody asked for it, so a failure opens no screen. */
function useChore(chore: Chore, isDue: (state: RootState) => unknown, everyMs = WHILE_WAITING_MS): void {
  const dispatch = useAppDispatch();
  const dueFor = useAppSelector((state) =>
    selectSignedIn(state) && isDue(state) ? selectUser(state)?.uid : undefined,
  );
  useEffect(() => {
    if (!dueFor) return;
    const run = (): void => void dispatch(chore()).catch((error: unknown) => dispatch(heedRefusal(error)));
    run();
    const timer = setInterval(run, everyMs);
    return () => clearInterval(timer);
  }, [chore, dueFor, everyMs, dispatch]);
}

/** Keeps the device and the account in step: at sign-in, on return to the app, and while something is outstanding. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const active = useAppActive();
  useEffect(() => void dispatch(dropOrphanToken()).catch(reportCrash), [dispatch]);

  const applications = useAppSelector(selectApplications);
  const recorded = useAppSelector(selectRecordedPermits);
  useEffect(() => dispatch(dropReplacedPermits()), [applications, recorded, dispatch]);

  useChore(refreshAll, () => active, AT_REST_MS);
  useChore(syncVehicles, selectVehicleChange);
  useChore(sendReminders, selectUnsentReminderId);
  useChore(askForResults, selectAwaitsResult);
  // A result that a screen fetched is announced without waiting for the next interval.
  useChore(askForResults, (state) => selectApplications(state).some(({ unannounced }) => unannounced), AT_REST_MS);
}
