import { useSyncExternalStore } from 'react';
import { dismissNotice, pageNotices, settingsHelpShown, tapNotice } from '@/services/notifications/page';
import type { Notice } from '@/services/notifications/types';

interface PageNotices {
  /** The oldest that has not been opened or dismissed. */
  notice: Notice | undefined;
  open: (notice: Notice) => void;
  dismiss: (notice: Notice) => void;
  helpShown: boolean;
  closeHelp: () => void;
}

export function usePageNotices(): PageNotices {
  return {
    notice: useSyncExternalStore(pageNotices.subscribe, pageNotices.get).at(0),
    open: tapNotice,
    dismiss: dismissNotice,
    helpShown: useSyncExternalStore(settingsHelpShown.subscribe, settingsHelpShown.get),
    closeHelp: () => settingsHelpShown.set(false),
  };
}
