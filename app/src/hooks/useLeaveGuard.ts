import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  asking: boolean;
  stay: () => void;
  leave: () => void;
  /** Lets the screen go with no question, as after a save. */
  release: () => void;
}

/** Holds a screen with unsaved input until the user says that it may be lost. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(dirty, ({ data }) => (released.current ? navigation.dispatch(data.action) : setHeld(data.action)));

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave: () => {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    release: () => {
      released.current = true;
    },
  };
}
