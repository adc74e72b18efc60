import { selectUser } from '@/features/account/accountSlice';
import { forgetAccountData } from '@/features/account/sessionThunks';
import { reportCrash } from '@/services/crashReports';
import { readToken } from '@/services/session';
import { store, takeInStoredChanges } from './store';

/** One change, such as signing out, writes several keys, and each arrives as an event of its own. */
const SETTLE_MS = 100;

async function catchUp(): Promise<void> {
  const hadAccount = selectUser(store.getState()) !== null;
  await takeInStoredChanges();
  // The token decides: a tab that was busy may have stored its copy of the account after another signed out.
  const signedOut = (hadAccount || selectUser(store.getState())) && !(await readToken());
  if (signedOut) await store.dispatch(forgetAccountData());
}

/** A tab that kept its old copy would write it over a vehicle added in another, or bring back an account. */
export function followOtherTabs(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A page in the back-forward cache hears nothing until it is shown again.
  for (const event of ['storage', 'pageshow']) {
    window.addEventListener(event, () => {
      clearTimeout(timer);
      timer = setTimeout(() => catchUp().catch(reportCrash), SETTLE_MS);
    });
  }
}
