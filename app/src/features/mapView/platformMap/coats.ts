import type { Vertex } from '@bjnav/core/geo';
import type { Colors } from '@/theme';
import { LINE_ROLES, lineStrokes, type Stroke, zoneLook } from '../looks';
import type { MapScene } from '../scene';

/** A stroke along the vertices or, with a width of 0, a fill inside them. */
export interface Coat extends Stroke {
  key: string;
  vertices: readonly Vertex[];
}

/** These maps cannot recolour tiles, so at night a veil covers north China. */
const VEIL: Vertex[] = [
  [30, 105],
  [30, 128],
  [50, 128],
  [50, 105],
];

const serials = new WeakMap<object, number>();
let nextSerial = 1;

function serialOf(vertices: readonly Vertex[]): number {
  const serial = serials.get(vertices) ?? nextSerial++;
  serials.set(vertices, serial);
  return serial;
}

/**
 * From the bottom up. Apple's map has no z-index, and puts whatever was added or changed last on top.
 * So a coat's key follows all that lies under it: when something there changes, the coat is added again.
 */
export function coatsOf({ zones, lines }: MapScene, colors: Colors): Coat[] {
  const coats = [
    ...(colors.dark ? [{ vertices: VEIL, color: colors.map.veil, width: 0 }] : []),
    ...zones.flatMap(({ tone, outline: vertices }) => {
      const { fill, outline } = zoneLook(tone, colors);
      return [
        { vertices, color: fill, width: 0 },
        { vertices, ...outline },
      ];
    }),
    ...LINE_ROLES.flatMap((role) => lines.filter((line) => line.role === role)).flatMap(({ role, vertices }) =>
      lineStrokes(role, colors).map((stroke) => ({ vertices, ...stroke })),
    ),
  ];
  let beneath = 0;
  return coats.map((coat, level) => {
    beneath = (Math.imul(beneath, 31) + serialOf(coat.vertices)) | 0;
    return { ...coat, key: `${level}:${beneath}` };
  });
}
