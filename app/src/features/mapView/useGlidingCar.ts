import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { everyFrame, glideMs, headingBetween, placeBetween } from './glide';
import type { SceneCar } from './scene';

const carBetween = (from: SceneCar, to: SceneCar, share: number): SceneCar => ({
  ...to,
  ...placeBetween(from, to, share),
  heading: to.heading === null ? null : headingBetween(from.heading ?? to.heading, to.heading, share),
});

/** The car on its way to the latest fix. It changes on every frame, so call it in a view that draws nothing else. */
export function useGlidingCar(car: SceneCar): SceneCar {
  const { lat, lng, heading, estimated } = car;
  const still = useReducedMotion();
  const [shown, setShown] = useState(car);
  const latest = useRef({ car, fixMs: -Infinity });

  useEffect(() => {
    if (still) return;
    const { car: from, fixMs } = latest.current;
    latest.current.fixMs = performance.now();
    return everyFrame(glideMs(performance.now() - fixMs), (share) => {
      latest.current.car = carBetween(from, { lat, lng, heading, estimated }, share);
      setShown(latest.current.car);
    });
  }, [lat, lng, heading, estimated, still]);

  return still ? car : shown;
}
