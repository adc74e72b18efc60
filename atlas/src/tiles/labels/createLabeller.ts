import { TILE_POINTS, type TileAddress } from '@bjnav/core/tiles';
import type { Basemap } from '../basemap';
import { type Box, overlap, tileBox, widen } from '../figures';
import { candidatesIn, type Label } from './candidates';
import { LABEL_REACH } from './layOut';

/** Labels further apart than this cannot touch, and may repeat a name. */
const RIVALRY = 2 * LABEL_REACH;
const TILES_REMEMBERED = 500;

function compete(a: Label, b: Label): boolean {
  const [dx, dy] = [Math.abs(a.anchor[0] - b.anchor[0]), Math.abs(a.anchor[1] - b.anchor[1])];
  if (dx >= RIVALRY || dy >= RIVALRY) return false;
  return a.text === b.text || a.boxes.some((mine) => b.boxes.some((theirs) => overlap(mine, theirs)));
}

/**
 * Gives the labels that touch a tile. A label is shown unless a shown label of better rank competes with it.
 * That rule makes no mention of tiles, so neighbours agree on every label that they share, whoever draws them.
 */
export function createLabeller(names: Basemap['names']): (tile: TileAddress) => Label[] {
  const byTile = new Map<string, Label[]>();
  const verdicts = new WeakMap<Label, boolean>();

  function* candidatesNear(z: number, box: Box): Generator<Label[]> {
    const [left, top, right, bottom] = box.map((points) => Math.floor(points / TILE_POINTS));
    for (let x = left; x <= right; x++) {
      for (let y = top; y <= bottom; y++) {
        const key = `${z}/${x}/${y}`;
        const labels = byTile.get(key) ?? candidatesIn(names, { z, x, y });
        byTile.set(key, labels);
        yield labels;
      }
    }
  }

  function isShown(z: number, label: Label): boolean {
    const beats = (rival: Label): boolean => rival.rank < label.rank && compete(rival, label) && isShown(z, rival);
    const shown =
      verdicts.get(label) ??
      ![...candidatesNear(z, widen([...label.anchor, ...label.anchor], RIVALRY))].some((rivals) => rivals.some(beats));
    verdicts.set(label, shown);
    return shown;
  }

  return ({ z, x, y }) => {
    if (byTile.size > TILES_REMEMBERED) byTile.clear();
    const tile = tileBox(x, y);
    return [...candidatesNear(z, widen(tile, LABEL_REACH))]
      .flat()
      .filter((label) => label.boxes.some((box) => overlap(box, tile)) && isShown(z, label));
  };
}
