import type { TileAddress } from '@bjnav/core/tiles';
import type { TileOrder } from './pool';

type Drawing = Promise<Uint8Array | null>;

/**
 * Draws a tile once however many ask for it. Gives null when `capacity` other tiles are waiting, or when all who
 * asked have left, as a map does with each tile that it pans past.
 */
export function createRenderQueue(
  draw: (order: TileOrder) => Drawing,
  capacity: number,
): (tile: TileAddress, left: Promise<unknown>) => Drawing {
  const pending = new Map<string, { drawing: Drawing; waiting: Int32Array }>();

  async function drawWhileWanted(tile: TileAddress, waiting: Int32Array): Drawing {
    const image = await draw({ ...tile, waiting });
    // A client may have come just after the worker found none.
    return image ?? (waiting[0] > 0 ? drawWhileWanted(tile, waiting) : null);
  }

  return async (tile, left) => {
    const key = `${tile.z}/${tile.x}/${tile.y}`;
    const earlier = pending.get(key);
    if (!earlier && pending.size >= capacity) return null;

    const waiting = earlier?.waiting ?? new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
    Atomics.add(waiting, 0, 1);
    void left.then(() => Atomics.sub(waiting, 0, 1));
    if (earlier) return earlier.drawing;

    const drawing = drawWhileWanted(tile, waiting).finally(() => pending.delete(key));
    pending.set(key, { drawing, waiting });
    return drawing;
  };
}
