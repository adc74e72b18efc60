import { Accuracy, watchPositionAsync } from 'expo-location';
import { toFix } from './toFix';
import type { PositionSource } from './types';

export const positionSource: PositionSource = {
  worksInBackground: false,
  watch(onFix, onTrouble) {
    const subscription = watchPositionAsync(
      { accuracy: Accuracy.High, distanceInterval: 0 },
      ({ coords, timestamp }) => onFix(toFix(coords, timestamp)),
      onTrouble,
    ).catch(onTrouble);
    return () => void subscription.then((started) => started?.remove());
  },
};
