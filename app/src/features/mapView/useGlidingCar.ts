import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { everyFrame, glideMs, headingBetween, placeBetween } from './glide';
import type { SceneCar } from './scene';

const carBetween = (from: SceneCar, to: SceneCar, share: number): SceneCar => ({
  ...to,
  ...placeBetween(from, to, share),
  heading: to.heading === null ? null : headingBetween(from.heading ?? to.heading, to.heading, share),
});

/** Calls `show` on each frame of the car's way to its latest fix. */
export function useCarFrames(car: SceneCar, show: (car: SceneCar) => void): void {
  const { lat, lng, heading, estimated } = car;
  const still = useReducedMotion();
  const latest = useRef({ car, fixMs: -Infinity });
  const showLatest = useEffectEvent(() => show(latest.current.car));

  useEffect(() => {
    const { car: from, fixMs } = latest.current;
    latest.current.fixMs = performance.now();
    return everyFrame(still ? 0 : glideMs(performance.now() - fixMs), (share) => {
      latest.current.car = carBetween(from, { lat, lng, heading, estimated }, share);
      showLatest();
    });
  }, [lat, lng, heading, estimated, still]);
}

/** It changes on every frame, so call it in a view that draws nothing else. */
export function useGlidingCar(car: SceneCar): SceneCar {
  const [shown, setShown] = useState(car);
  useCarFrames(car, setShown);
  return shown;
}
