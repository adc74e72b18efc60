import type { Bounds } from '@bjnav/core/geo';
import type { StringTable } from '../pack';
import type { Figure, PackedFigures } from './figures';
import type { LabelKind } from './labels/labelStyles';
import type { ShapeKind } from './shapeStyles';

export interface Shape extends Figure {
  kind: ShapeKind;
  /** Below 0 in a tunnel, and above 0 on a bridge. */
  level: number;
  oneWay: boolean;
}

export interface Name extends Figure {
  kind: LabelKind;
  text: string;
}

/** What the tiles are drawn from. `kind` holds places in `SHAPE_KINDS` and `LABEL_KINDS`. */
export interface Basemap {
  /** The roads and the municipality's boundary. */
  bounds: Bounds;
  shapes: PackedFigures & { kind: Uint8Array; level: Int8Array; oneWay: Uint8Array };
  /** The most important first. */
  names: PackedFigures & { kind: Uint8Array; text: Uint32Array; strings: StringTable };
}
