import { turnAngle } from '@bjnav/core/geo';
import type { SceneCar } from './scene';

export const EASE_MS = 500;
const LONGEST_GLIDE_MS = 2500;

/** A glide lasts as long as the wait for its fix did, so it ends as the next fix comes. */
export const glideMs = (waitedMs: number): number =>
  waitedMs >= 0 && waitedMs <= LONGEST_GLIDE_MS ? waitedMs : EASE_MS;

export const carBetween = (from: SceneCar, to: SceneCar, share: number): SceneCar => ({
  ...to,
  lat: from.lat + share * (to.lat - from.lat),
  lng: from.lng + share * (to.lng - from.lng),
  heading:
    from.heading === null || to.heading === null
      ? to.heading
      : to.heading - (1 - share) * turnAngle(from.heading, to.heading),
});
