import type { TileAddress } from '@bjnav/core/tiles';
import { readString } from '../../pack';
import type { Basemap } from '../basemap';
import { figuresIn, partsOf, tileBox } from '../figures';
import { type Spot, trackOf } from '../track';
import { LABEL_KINDS, LABEL_STYLES, type LabelStyle } from './labelStyles';
import { layOutAlong, layOutPlace, type Layout } from './layOut';

export interface Label extends Layout {
  text: string;
  style: LabelStyle;
  /** Unique at a zoom. The lower wins. */
  rank: number;
}

/** A line offers its name at stops this far apart, counted from its middle. */
const STOP_SPACING = 40;
/**
 * Every eighth stop is tried first, then those halfway between, and so on. The first choices are too far apart to
 * compete, so no label's fate hangs on a chain of others down the whole road.
 */
const STOP_ORDER = [0, 4, 2, 5, 1, 6, 3, 7];
const MOST_STOPS = 2 ** 20;

/** Every label that could stand with its anchor in this tile. */
export function candidatesIn(names: Basemap['names'], { z, x, y }: TileAddress): Label[] {
  const box = tileBox(x, y);
  const isInside = (spot: Spot): boolean =>
    spot[0] >= box[0] && spot[0] < box[2] && spot[1] >= box[1] && spot[1] < box[3];
  const labels: Label[] = [];
  for (const id of figuresIn(names, z, box)) {
    const style: LabelStyle = LABEL_STYLES[LABEL_KINDS[names.kind[id]]];
    const text = readString(names.strings, names.text[id]);
    const [points] = partsOf(names, id, z);
    const offer = (layout: Layout | null, stop: number): void => {
      const choice = id * STOP_ORDER.length + STOP_ORDER[stop & (STOP_ORDER.length - 1)];
      if (layout) labels.push({ text, style, rank: choice * MOST_STOPS + stop, ...layout });
    };

    if (points.length === 2) {
      if (isInside(points as Spot)) offer(layOutPlace(text, style, points as Spot), 0);
      continue;
    }
    const track = trackOf(points);
    const lastStop = Math.floor(track.length / 2 / STOP_SPACING);
    for (let stop = -lastStop; stop <= lastStop; stop++) {
      const distance = track.length / 2 + stop * STOP_SPACING;
      const anchor = track.at(distance);
      if (!isInside(anchor)) continue;
      offer(
        style.form === 'shield' ? layOutPlace(text, style, anchor) : layOutAlong(text, style, track, distance),
        stop,
      );
    }
  }
  return labels.sort((a, b) => a.rank - b.rank);
}
