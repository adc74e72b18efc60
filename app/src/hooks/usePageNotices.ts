import { useSyncExternalStore } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { readPermission } from '@/features/reminders/permission';
import { selectActiveTrip } from '@/features/trip/tripSlice';
import { dismissNotice, pageNotices, settingsHelpShown, tapNotice } from '@/services/notifications/page';
import type { Notice } from '@/services/notifications/types';

interface PageNotices {
  /** The oldest that has not been opened or dismissed. It waits during a trip, where it would cover the next turn. */
  notice: Notice | undefined;
  open: (notice: Notice) => void;
  dismiss: (notice: Notice) => void;
  helpShown: boolean;
  closeHelp: () => void;
}

export function usePageNotices(): PageNotices {
  const dispatch = useAppDispatch();
  const notices = useSyncExternalStore(pageNotices.subscribe, pageNotices.get);
  const driving = useAppSelector((state) => selectActiveTrip(state) !== null);
  return {
    notice: driving ? undefined : notices.at(0),
    open: tapNotice,
    dismiss: dismissNotice,
    helpShown: useSyncExternalStore(settingsHelpShown.subscribe, settingsHelpShown.get),
    closeHelp() {
      settingsHelpShown.set(false);
      void dispatch(readPermission());
    },
  };
}
