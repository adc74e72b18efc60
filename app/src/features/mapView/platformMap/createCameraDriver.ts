import { between, everyFrame, headingBetween, placeBetween } from '../glide';
import { type Pose, viewportOf } from '../pose';
import type { Insets } from '../scene';
import type { Motion } from '../useCamera';
import type { Viewport } from '../viewport';

export interface CameraDriver {
  isMoving(): boolean;
  move(to: Pose, motion: Motion, show: (viewport: Viewport) => void): void;
  stop(): void;
  /** The driver's hand left the map here. */
  leftAt(viewport: Viewport): void;
}

const poseAt = ({ center, zoom, heading }: Viewport): Pose => ({
  focus: center,
  zoom,
  heading,
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
});

function poseBetween(from: Pose, to: Pose, share: number): Pose {
  const side = (name: keyof Insets): number => between(from.padding[name], to.padding[name], share);
  return {
    focus: placeBetween(from.focus, to.focus, share),
    zoom: between(from.zoom, to.zoom, share),
    heading: headingBetween(from.heading, to.heading, share),
    padding: { top: side('top'), right: side('right'), bottom: side('bottom'), left: side('left') },
  };
}

/** Moves the camera frame by frame. `animateCamera` ignores its duration on iOS and always eases, so following would lurch. */
export function createCameraDriver(opening: Viewport): CameraDriver {
  let pose = poseAt(opening);
  let stopFrames: (() => void) | null = null;

  function stop(): void {
    stopFrames?.();
    stopFrames = null;
  }

  return {
    stop,
    isMoving: () => stopFrames !== null,
    leftAt: (viewport) => void (pose = poseAt(viewport)),
    move(to, { durationMs, linear }, show) {
      stop();
      const from = pose;
      stopFrames = everyFrame(durationMs, (share) => {
        if (share === 1) stop();
        pose = poseBetween(from, to, linear ? share : 1 - (1 - share) ** 3);
        show(viewportOf(pose));
      });
    },
  };
}
