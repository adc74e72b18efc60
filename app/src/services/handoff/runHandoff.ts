import { HANDOFF_RETURNS } from '@bjnav/core/api';
import { openAuthSessionAsync } from 'expo-web-browser';
import { proofIn, type RunHandoff } from './proof';

export const runHandoff: RunHandoff = async (start) => {
  // An ephemeral session leaves no cookies of the official account behind.
  const outcome = await openAuthSessionAsync(await start('app'), HANDOFF_RETURNS.app, { preferEphemeralSession: true });
  return outcome.type === 'success' ? proofIn(outcome.url) : null;
};
