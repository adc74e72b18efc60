import { type Colors, mapStrokes } from '@/theme';
import type { SceneLine, SceneZone } from './scene';

export interface Stroke {
  color: string;
  width: number;
  /** A dash and a gap, in line widths. */
  dashes?: readonly number[];
}

/** From the bottom up. */
export const LINE_ROLES: SceneLine['role'][] = ['other', 'chosen', 'caveat', 'restricted', 'driven'];
export const ZONE_TONES: SceneZone['tone'][] = ['uncertain', 'closed'];

/** A line is an edge with a core on it. */
export function lineStrokes(role: SceneLine['role'], { map }: Colors): Stroke[] {
  const width = role === 'other' ? mapStrokes.other : mapStrokes.chosen;
  const edge = {
    other: map.otherEdge,
    chosen: map.chosenEdge,
    driven: map.driven,
    caveat: map.chosenEdge,
    restricted: map.halo,
  }[role];
  return [
    { color: edge, width: width + 2 * mapStrokes.edge },
    { color: map[role], width, dashes: role === 'restricted' ? mapStrokes.dashes : undefined },
  ];
}

export const zoneLook = (tone: SceneZone['tone'], { map }: Colors): { fill: string; outline: Stroke } =>
  tone === 'closed'
    ? { fill: map.closedZone, outline: { color: map.restricted, width: mapStrokes.zone } }
    : {
        fill: map.uncertainZone,
        outline: { color: map.caveat, width: mapStrokes.zone, dashes: mapStrokes.zoneDashes },
      };
