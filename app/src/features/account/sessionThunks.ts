import type { Credentials, NewPassword, Profile, ResetReply, SessionReply } from '@bjnav/core/api';
import { localDataCleared } from '@/app/actions';
import { type AppThunk, flushStore } from '@/app/store';
import { linkRefused } from '@/features/permits/permitsSlice';
import { vehicleLeft, vehicleSaved } from '@/features/vehicles/vehiclesSlice';
import { selectLanguage } from '@/i18n';
import { toFailure } from '@/lib/failure';
import { accountApi } from '@/services/api/account';
import { notifier } from '@/services/notifications/notifier';
import { forgetToken, readToken, saveToken } from '@/services/session';
import { eraseDamagedCopies } from '@/services/storage';
import { selectUser, sessionExpired, signedOut, userReceived } from './accountSlice';
import { selectAccountVehicles, selectUnsentVehicles } from './vehicleChanges';

/** A vehicle that the server has yet to get exists nowhere else, so it stays as the device's own. */
export const forgetAccountData = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const vehicles = selectAccountVehicles(getState());
  const unsent = selectUnsentVehicles(getState());
  dispatch(signedOut());
  for (const vehicle of vehicles) {
    dispatch(unsent.includes(vehicle) ? vehicleSaved({ ...vehicle, ownerId: null }) : vehicleLeft(vehicle));
  }
  await Promise.all([notifier.dismissShown(), flushStore(), eraseDamagedCopies()]);
};

const forgetAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await forgetToken();
  await dispatch(forgetAccountData());
};

const enter =
  ({ token, user }: SessionReply): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const previous = selectUser(getState());
    if (previous && previous.uid !== user.uid) await dispatch(forgetAccount());
    await saveToken(token);
    dispatch(userReceived(user));
    await flushStore();
  };

export const signIn =
  (credentials: Credentials): AppThunk<Promise<void>> =>
  async (dispatch) =>
    dispatch(enter(await accountApi.logIn(credentials)));

export const register =
  (credentials: Credentials): AppThunk<Promise<void>> =>
  async (dispatch, getState) =>
    dispatch(enter(await accountApi.register({ ...credentials, lang: selectLanguage(getState()) })));

export const requestReset =
  (email: string): AppThunk<Promise<ResetReply>> =>
  (_dispatch, getState) =>
    accountApi.requestReset({ email, lang: selectLanguage(getState()) });

export const confirmReset =
  (newPassword: NewPassword): AppThunk<Promise<void>> =>
  async (dispatch) =>
    dispatch(enter(await accountApi.confirmReset(newPassword)));

export const refreshUser = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(userReceived((await accountApi.read()).user));
};

export const saveProfile =
  (profile: Profile): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(userReceived((await accountApi.update(profile)).user));
  };

/** Works offline too: a session that the server was not told to end lapses, and nothing holds its token meanwhile. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  const token = await readToken();
  await dispatch(forgetAccount());
  if (token) void accountApi.logOut(token).catch(() => {});
};

export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await accountApi.requestDeletion().catch((error: unknown) => {
    // The first try went through, and its answer was lost.
    if (toFailure(error).code !== 'account_deleted') throw error;
  });
  await forgetToken();
  dispatch(localDataCleared());
  await Promise.all([notifier.schedule([]), notifier.dismissShown(), flushStore()]);
};

/** iOS keeps the keychain when an app is removed, so a new install may find the old one's token. */
export const dropOrphanToken = (): AppThunk<Promise<void>> => async (_dispatch, getState) => {
  if (!selectUser(getState())) await forgetToken();
};

/** Brings the device in line with what a refusal says about the session or the official link. */
export const heedRefusal =
  (error: unknown): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { code } = toFailure(error);
    if (code === 'sign_in_required') dispatch(sessionExpired());
    if (code === 'account_deleted') await dispatch(forgetAccount());
    if (code === 'not_linked') dispatch(linkRefused('unlinked'));
    if (code === 'link_expired') dispatch(linkRefused('expired'));
  };
