import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createSignal } from '@/lib/signal';

// One subscription for the whole app: every tappable thing asks.
const reducedMotion = createSignal(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(reducedMotion.subscribe, reducedMotion.get);
}
