import { spacing } from '@/theme';

const HOLD_MS = 500;

/** Reports a finger or the mouse held still on `element`, until `signal` aborts. */
export function watchLongPress(
  element: HTMLElement,
  onHeld: (point: [x: number, y: number]) => void,
  signal: AbortSignal,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let down: [x: number, y: number] = [0, 0];
  let held = false;
  const cancel = (): void => clearTimeout(timer);
  const on = (
    type: `pointer${'down' | 'move' | 'up' | 'leave'}` | 'click' | 'contextmenu',
    handle: (event: PointerEvent) => void,
  ): void => element.addEventListener(type, handle, { signal });

  on('pointerdown', ({ isPrimary, button, offsetX, offsetY }) => {
    cancel();
    held = false;
    if (!isPrimary || button !== 0) return;
    down = [offsetX, offsetY];
    timer = setTimeout(() => {
      held = true;
      onHeld(down);
    }, HOLD_MS);
  });
  on(
    'pointermove',
    ({ offsetX, offsetY }) => Math.hypot(offsetX - down[0], offsetY - down[1]) > spacing.sm && cancel(),
  );
  on('pointerup', cancel);
  on('pointerleave', cancel);
  on('contextmenu', (event) => event.preventDefault());
  // Letting go must not also count as a tap, on the map or on whatever the long press opened under the finger.
  on('click', (event) => held && event.stopPropagation());
  element.addEventListener('touchend', (event) => held && event.preventDefault(), { signal });
  signal.addEventListener('abort', cancel);
}
