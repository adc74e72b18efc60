import type { AppThunk } from '@/app/store';
import { selectLanguage } from '@/i18n';
import { Failure } from '@/lib/failure';
import { officialApi, standInApi } from '@/services/api/official';
import { runHandoff } from '@/services/handoff/runHandoff';
import { linkReceived, selectLink } from './permitsSlice';

export const refreshLink = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const held = selectLink(getState())?.state;
  const link = await officialApi.read();
  // Coming back from the handoff also starts a refresh, whose answer may be older than the link.
  if (selectLink(getState())?.state === held) dispatch(linkReceived(link));
};

export const linkAccount = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const proof = await runHandoff((client) => officialApi.startHandoff({ client, lang: selectLanguage(getState()) }));
  if (!proof) throw new Failure('rejected', { code: 'handoff_declined' });
  dispatch(linkReceived(await officialApi.finishHandoff(proof)));
};

export const unlinkAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(linkReceived(await officialApi.unlink()));
};

export const expireLinkAsStandIn = (): AppThunk<Promise<void>> => async (dispatch) => {
  await standInApi.expireLink();
  await dispatch(refreshLink());
};
