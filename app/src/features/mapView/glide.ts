import { type LatLng, turnAngle } from '@bjnav/core/geo';

export const EASE_MS = 500;
const LONGEST_GLIDE_MS = 2500;

/** A glide lasts as long as the wait for its fix did, so it ends as the next fix comes. */
export const glideMs = (waitedMs: number): number => (waitedMs <= LONGEST_GLIDE_MS ? waitedMs : EASE_MS);

export const between = (from: number, to: number, share: number): number => from + share * (to - from);

export const placeBetween = (from: LatLng, to: LatLng, share: number): LatLng => ({
  lat: between(from.lat, to.lat, share),
  lng: between(from.lng, to.lng, share),
});

/** By the shorter way round. */
export const headingBetween = (from: number, to: number, share: number): number =>
  (from + share * turnAngle(from, to) + 360) % 360;

/** Calls `show` on every frame with the share of the time gone, ending on 1. Returns what stops it. */
export function everyFrame(durationMs: number, show: (share: number) => void): () => void {
  const startMs = performance.now();
  let frame = requestAnimationFrame(function step() {
    const elapsedMs = performance.now() - startMs;
    if (elapsedMs < durationMs) frame = requestAnimationFrame(step);
    show(elapsedMs < durationMs ? elapsedMs / durationMs : 1);
  });
  return () => cancelAnimationFrame(frame);
}
