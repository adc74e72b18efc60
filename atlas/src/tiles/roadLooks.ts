import { factBits, RINGS } from '@bjnav/core/rules';
import { RoadClass, RoadFlag, type RoadGraph } from '../pack';
import type { LabelKind } from './labels/labelStyles';
import type { ShapeKind } from './shapeStyles';

/** Each with the zoom at which it appears. */
interface RoadLook {
  road: [ShapeKind, number];
  ramp?: [ShapeKind, number];
  name: [LabelKind, number];
}

const LOOKS: Record<number, RoadLook> = {
  [RoadClass.motorway]: { road: ['expressway', 7], ramp: ['expresswayRamp', 12], name: ['highway', 12] },
  [RoadClass.trunk]: { road: ['trunk', 8], ramp: ['trunkRamp', 13], name: ['highway', 13] },
  [RoadClass.primary]: { road: ['primary', 9], ramp: ['streetRamp', 14], name: ['avenue', 13] },
  [RoadClass.secondary]: { road: ['secondary', 11], ramp: ['streetRamp', 14], name: ['street', 14] },
  [RoadClass.tertiary]: { road: ['tertiary', 12], ramp: ['streetRamp', 14], name: ['street', 15] },
  [RoadClass.unclassified]: { road: ['lane', 13], name: ['lane', 16] },
  [RoadClass.residential]: { road: ['lane', 13], name: ['lane', 16] },
  [RoadClass.livingStreet]: { road: ['service', 14], name: ['lane', 16] },
  [RoadClass.service]: { road: ['service', 15], name: ['lane', 17] },
  [RoadClass.track]: { road: ['service', 15], name: ['lane', 17] },
};
const RING: RoadLook = { road: ['expressway', 7], name: ['highway', 13] };
const SIDE_ROAD: RoadLook = { road: ['tertiary', 14], ramp: ['streetRamp', 14], name: ['lane', 17] };

const RING_BITS = RINGS.map((ring) => factBits([`ring${ring}.on`]));

/** A place in `RINGS`, or -1. */
export const ringOf = (roads: RoadGraph, segment: number): number =>
  RING_BITS.findIndex((bit) => roads.facts[segment] & bit);

/** A ring's class changes along it, and a 辅路 often has its main road's. Each is drawn as what it is to a driver. */
export function lookOf(roads: RoadGraph, segment: number): RoadLook {
  if (ringOf(roads, segment) >= 0) return RING;
  const roadClass = roads.roadClass[segment];
  return roads.flags[segment] & RoadFlag.sideRoad && roadClass <= RoadClass.tertiary ? SIDE_ROAD : LOOKS[roadClass];
}
