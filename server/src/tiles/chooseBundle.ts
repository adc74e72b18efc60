import { tilesOf } from '@bjnav/atlas/tiles';
import type { TileAddress, TileBundle } from '@bjnav/core/tiles';

/** A prime, so that the sample does not fall along one row of a layer. */
const SAMPLE_EVERY = 37;
/** Room for the sample's error. */
const USABLE_SHARE = 0.88;

export const tilesIn = ({ layers }: TileBundle): TileAddress[] => layers.flatMap((layer) => [...tilesOf(layer)]);

/** The first plan that a sample of its tiles shows to fit, or else the last. */
export async function chooseBundle(
  plans: TileBundle[],
  mostBytes: number,
  draw: (tile: TileAddress) => Promise<Uint8Array>,
): Promise<TileBundle> {
  for (const plan of plans.slice(0, -1)) {
    const sample = await Promise.all(
      tilesIn(plan)
        .filter((_, index) => index % SAMPLE_EVERY === 0)
        .map(draw),
    );
    if (SAMPLE_EVERY * sample.reduce((bytes, image) => bytes + image.length, 0) <= USABLE_SHARE * mostBytes)
      return plan;
  }
  return plans[plans.length - 1];
}
