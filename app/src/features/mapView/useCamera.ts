import { useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { CanvasProps } from './canvas';
import { EASE_MS, glideMs } from './glide';
import { type Pose, poseFor } from './pose';

export interface Motion {
  durationMs: number;
  /** Following runs at an even speed, so that one move joins the next. */
  linear: boolean;
}

/**
 * Calls `move` when the scene asks for another view; pass null until the map can move. A view that was asked for
 * once also keeps clear of the panels as they change, until the driver moves the map. Returns what to call then.
 */
export function useCamera(
  { scene: { camera, insets }, size, onPan }: CanvasProps,
  move: ((pose: Pose, motion: Motion) => void) | null,
): () => void {
  const still = useReducedMotion();
  const overruled = useRef<string>(null);
  const followedMs = useRef(-Infinity);
  const request = 'key' in camera ? camera.mode + camera.key : JSON.stringify(camera);
  const frame = JSON.stringify([insets, size]);
  const ready = move !== null;

  const apply = useEffectEvent(() => {
    const linear = camera.mode === 'follow';
    const durationMs = linear ? glideMs(performance.now() - followedMs.current) : EASE_MS;
    followedMs.current = linear ? performance.now() : -Infinity;
    if (overruled.current === request) return;
    overruled.current = null;
    if (camera.mode !== 'free') move?.(poseFor(camera, insets, size), { linear, durationMs: still ? 0 : durationMs });
  });
  useEffect(() => apply(), [request, frame, ready]);

  return () => {
    overruled.current = request;
    onPan?.();
  };
}
