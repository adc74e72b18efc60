import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { carBetween, glideMs } from './glide';
import type { SceneCar } from './scene';

/** The car on its way to the latest fix. It changes on every frame, so call it in a view that draws nothing else. */
export function useGlidingCar(car: SceneCar): SceneCar {
  const { lat, lng, heading, estimated } = car;
  const still = useReducedMotion();
  const [shown, setShown] = useState(car);
  const latest = useRef({ car, fixMs: -Infinity });

  useEffect(() => {
    if (still) return;
    const from = latest.current.car;
    const fixMs = performance.now();
    const durationMs = glideMs(fixMs - latest.current.fixMs);
    latest.current.fixMs = fixMs;
    let frame = requestAnimationFrame(function step() {
      const elapsedMs = performance.now() - fixMs;
      const share = elapsedMs < durationMs ? elapsedMs / durationMs : 1;
      latest.current.car = carBetween(from, { lat, lng, heading, estimated }, share);
      setShown(latest.current.car);
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [lat, lng, heading, estimated, still]);

  return still ? car : shown;
}
