import { HANDOFF_RETURNS } from '@bjnav/core/api';
import { Failure } from '@/lib/failure';
import { proofIn, type RunHandoff } from './proof';

const LOOK_EVERY_MS = 100;

function hasReturned(popup: Window): boolean {
  try {
    return popup.location.pathname === HANDOFF_RETURNS.web;
  } catch {
    // The address cannot be read while the window shows another origin.
    return false;
  }
}

export const runHandoff: RunHandoff = async (start) => {
  // Browsers allow a new window only during the tap, so it opens before the server has given its address.
  const popup = window.open('', '_blank', 'popup,width=480,height=640');
  if (!popup) throw new Failure('rejected', { code: 'popup_blocked' });
  try {
    popup.location.href = await start('web');
    while (!popup.closed) {
      if (hasReturned(popup)) return proofIn(popup.location.href);
      await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    }
    return null;
  } finally {
    popup.close();
  }
};
