import { type Colors, mapStrokes } from '@/theme';
import type { SceneLine, SceneZone } from './scene';

export interface Stroke {
  color: string;
  width: number;
  /** A dash and a gap, in line widths. */
  dashes?: readonly number[];
}

/** From the bottom up. */
export const ZONE_TONES: SceneZone['tone'][] = ['uncertain', 'closed'];
export const LINE_ROLES: SceneLine['role'][] = [
  ...ZONE_TONES,
  'other',
  'chosen',
  'caveat',
  'restricted',
  'direction',
  'turn',
  'driven',
];

/** A route is an edge with a core on it. A restricted one also has dashes, so that it differs by more than colour. */
export function lineStrokes(role: SceneLine['role'], colors: Colors): Stroke[] {
  if (role === 'closed' || role === 'uncertain')
    return [{ ...zoneLook(role, colors).outline, width: mapStrokes.avenue }];
  const { map, navy } = colors;
  if (role === 'direction') return [{ color: navy.text, width: mapStrokes.direction }];
  if (role === 'turn') {
    return [
      { color: navy.fill, width: mapStrokes.turn + 2 * mapStrokes.edge },
      { color: navy.text, width: mapStrokes.turn },
    ];
  }
  const width = role === 'other' ? mapStrokes.other : mapStrokes.chosen;
  const edge = { color: map[`${role}Edge`], width: width + 2 * mapStrokes.edge };
  const core = { color: map[role], width };
  return role === 'restricted'
    ? [edge, { color: map.restrictedGap, width }, { ...core, dashes: mapStrokes.dashes }]
    : [edge, core];
}

export const zoneLook = (tone: SceneZone['tone'], { map }: Colors): { fill: string; outline: Stroke } =>
  tone === 'closed'
    ? { fill: map.closedZone, outline: { color: map.restricted, width: mapStrokes.zone } }
    : {
        fill: map.uncertainZone,
        outline: { color: map.caveat, width: mapStrokes.zone, dashes: mapStrokes.zoneDashes },
      };
