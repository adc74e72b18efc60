import type { Maneuver, ManeuverType } from '@bjnav/core/api';
import type { ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { opacities, weights } from '@/theme';

// Every figure here is in the drawing's own 48 units.
const CANVAS = '0 0 48 48';
const MIRROR = 'translate(48 0) scale(-1 1)';
const HEAD = 'M0 -11 L9.5 1 H-9.5 Z';
const ROAD = { fill: 'none', strokeWidth: 6, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const SOLID = { strokeWidth: 2, strokeLinejoin: 'round', fillRule: 'evenodd' } as const;
const EXIT_NUMBER = { x: 21, y: 28.5, fontSize: 12, textAnchor: 'middle' } as const;

interface Drawing {
  /** The way to take. */
  way?: string;
  /** Where the arrowhead sits, and its bearing. */
  head?: [x: number, y: number, degrees: number];
  /** The roads not taken. */
  others?: string;
  solid?: string;
  mirrored?: boolean;
}

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y} a${r} ${r} 0 1 0 ${2 * r} 0 a${r} ${r} 0 1 0 ${-2 * r} 0 Z`;
const mirror = (drawing: Drawing): Drawing => ({ ...drawing, mirrored: true });

const straight: Drawing = { way: 'M24 43 V17', head: [24, 15, 0] };
const slight: Drawing = { way: 'M16 43 V32 Q16 26 20 22 L27 15', head: [28.5, 13.5, 45] };
const turn: Drawing = { way: 'M11 43 V27 Q11 17 21 17 H30', head: [32, 17, 90] };
const sharp: Drawing = { way: 'M11 43 V13 Q11 3 18.5 10.5 L31 23', head: [32.5, 24.5, 135] };
const keep: Drawing = {
  way: 'M22 43 V38 C22 28 35 29 35 17',
  head: [35, 15, 0],
  others: 'M22 38 C22 28 10 29 10 17 V8',
};
const ramp: Drawing = { way: 'M12 43 V40 C12 28 33 32 33 17', head: [33, 15, 0], others: 'M12 40 V6' };
const exit: Drawing = { way: 'M12 43 V39 Q12 32 18 28 L31 19', head: [33, 17.5, 55], others: 'M12 40 V6' };
const ring = circle(21, 24, 10.5);

const DRAWINGS: Record<ManeuverType, Drawing> = {
  depart: { way: 'M24 28 V17', head: [24, 15, 0], solid: circle(24, 40, 4) },
  straight,
  'slight-left': mirror(slight),
  'slight-right': slight,
  left: mirror(turn),
  right: turn,
  'sharp-left': mirror(sharp),
  'sharp-right': sharp,
  uturn: { way: 'M36 43 V18 A10.5 10.5 0 0 0 15 18 V29', head: [15, 31, 180] },
  'keep-left': mirror(keep),
  'keep-right': keep,
  'keep-middle': { ...straight, others: 'M6 18 C6 30 24 29 24 40 C24 29 42 30 42 18' },
  'ramp-left': mirror(ramp),
  'ramp-right': ramp,
  'exit-left': mirror(exit),
  'exit-right': exit,
  roundabout: { way: 'M21 44 V34.5 A10.5 10.5 0 0 0 28.4 16.6 L34 11', head: [35.5, 9.5, 45], others: ring },
  'roundabout-exit': { way: 'M21 34.5 A10.5 10.5 0 0 0 28.4 16.6 L34 11', head: [35.5, 9.5, 45], others: ring },
  arrive: { solid: `M24 44 C24 44 10 29 10 19 A14 14 0 0 1 38 19 C38 29 24 44 24 44 Z ${circle(24, 19, 6.5)}` },
};

interface ManeuverArrowProps extends Pick<Maneuver, 'type' | 'exitNumber'> {
  size: number;
  color: string;
}

/** Hidden from screen readers, since the instruction beside it says the same. */
export function ManeuverArrow({ type, exitNumber, size, color }: ManeuverArrowProps): ReactElement {
  const { way, head, others, solid, mirrored } = DRAWINGS[type];
  return (
    <Svg aria-hidden testID={`arrow-${type}`} width={size} height={size} viewBox={CANVAS}>
      <G transform={mirrored ? MIRROR : undefined}>
        {others && <Path {...ROAD} d={others} stroke={color} opacity={opacities.disabled} />}
        {way && <Path {...ROAD} d={way} stroke={color} />}
        {solid && <Path {...SOLID} d={solid} fill={color} stroke={color} />}
        {head && (
          <Path
            {...SOLID}
            d={HEAD}
            fill={color}
            stroke={color}
            transform={`translate(${head[0]} ${head[1]}) rotate(${head[2]})`}
          />
        )}
      </G>
      {exitNumber !== undefined && (
        <Text {...EXIT_NUMBER} {...weights.medium} fill={color}>
          {exitNumber}
        </Text>
      )}
    </Svg>
  );
}
