import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

interface Question {
  visible: boolean;
  ask: () => void;
  close: () => void;
}

/** The state of a confirming sheet. It steps aside while Sign-in is open over its screen, which it would cover. */
export function useQuestion(): Question {
  const [asked, setAsked] = useState(false);
  return { visible: useIsFocused() && asked, ask: () => setAsked(true), close: () => setAsked(false) };
}
