import { boundsOf, type Vertex } from '@bjnav/core/geo';
import { type MapFeature, type RoadGraph, StringTableBuilder, type Tags } from '../pack';
import type { Basemap, Name, Shape } from './basemap';
import { featureNames, featureShapes } from './featureFigures';
import { areaKind, boundaryKind, labelKind, lineKind } from './featureKinds';
import { packFigures } from './figures';
import { LABEL_KINDS } from './labels/labelStyles';
import { roadNames } from './roadNames';
import { roadShapes } from './roadShapes';
import { SHAPE_KINDS } from './shapeStyles';

export type { Basemap };

/** A short Chinese name, or a route number. */
const LEGIBLE = /^(?=.*\p{Script=Han})[\u4e00-\u9fff -~·（）—]{2,16}$|^[GS]\d{1,4}$/u;

export const isBasemapFeature = (tags: Tags): boolean =>
  (areaKind(tags) ?? lineKind(tags) ?? boundaryKind(tags) ?? labelKind(tags)) !== undefined;

const rankOf = ({ kind }: Name): number => LABEL_KINDS.indexOf(kind);

function* verticesOf(shapes: Shape[]): Generator<Vertex> {
  for (const { parts } of shapes) yield* parts[0];
}

export function buildBasemap(features: readonly MapFeature[], roads: RoadGraph): Basemap {
  const network = roadShapes(roads);
  const scenery = features.flatMap(featureShapes);
  const shapes = [...scenery, ...network];
  const names = [...features.flatMap(featureNames), ...roadNames(roads)]
    .filter(({ text }) => LEGIBLE.test(text))
    .sort((a, b) => rankOf(a) - rankOf(b) || a.minZoom - b.minZoom);
  const strings = new StringTableBuilder();
  return {
    bounds: boundsOf(verticesOf([...network, ...scenery.filter(({ kind }) => kind === 'municipality')])),
    shapes: {
      ...packFigures(shapes),
      kind: Uint8Array.from(shapes, ({ kind }) => SHAPE_KINDS.indexOf(kind)),
      level: Int8Array.from(shapes, ({ level }) => level),
      oneWay: Uint8Array.from(shapes, ({ oneWay }) => Number(oneWay)),
    },
    names: {
      ...packFigures(names),
      kind: Uint8Array.from(names, rankOf),
      text: Uint32Array.from(names, ({ text }) => strings.add(text)),
      strings: strings.finish(),
    },
  };
}
