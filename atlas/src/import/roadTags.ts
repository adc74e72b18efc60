import { clamp } from '@bjnav/core/geo';
import { RoadClass, RoadFlag, type Tags } from '../pack';
import { romanize } from '../places/build/romanize';
import { CAR_MODES, closesAtTimes, valuesAtTimes, wayAccess } from './access';
import { cleanNames, type Names } from './names';

/** What an OSM way's tags say of it as a road for cars. */
export interface RoadTraits extends Names {
  roadClass: number;
  flags: number;
  /** Traffic runs against the order of the way's nodes. */
  reversed: boolean;
  layer: number;
  maxSpeedKmh: number;
  ref: string;
  bridgeName: string;
  destination: string;
}

const { livingStreet, ...sameInOsm } = RoadClass;
const CLASSES = new Map<string, number>(
  Object.entries({ ...sameInOsm, living_street: livingStreet, road: RoadClass.unclassified }),
);
const FLAGS = Object.keys(RoadFlag) as (keyof typeof RoadFlag)[];
const ONE_WAY_KEYS = [...CAR_MODES.map((mode) => `oneway:${mode}`), 'oneway'];

const isSet = (value: string | undefined): boolean => value !== undefined && !['no', 'false', '0'].includes(value);

export const readSpeedKmh = (maxspeed: string | undefined): number => clamp(parseInt(maxspeed ?? '') || 0, 0, 255);

/** A street that is one-way at some hours is kept so at all hours, which is the careful side. */
function oneWayOf(tags: Tags): string | undefined {
  const always = ONE_WAY_KEYS.map((key) => tags[key]).find(Boolean);
  const atTimes = valuesAtTimes(tags['oneway:conditional']).filter(isSet);
  if (atTimes.length === 0) return always;
  return atTimes.every((value) => value === (isSet(always) ? always : atTimes[0])) ? atTimes[0] : 'reversible';
}

/** Null for a way that cars may not drive. */
export function readRoad(tags: Tags): RoadTraits | null {
  const roadClass = CLASSES.get(tags.highway?.replace(/_link$/, '') ?? '');
  if (roadClass === undefined || tags.area === 'yes') return null;
  const access = wayAccess(tags);
  const oneway = oneWayOf(tags);
  if (access === 'closed' || oneway === 'reversible') return null;

  const names = cleanNames(tags);
  const roundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  const sideRoad = /辅[路道]/.test(names.name);
  const set: Record<keyof typeof RoadFlag, boolean> = {
    oneWay: oneway ? isSet(oneway) && oneway !== 'alternating' : roundabout || roadClass === RoadClass.motorway,
    link: tags.highway?.endsWith('_link') ?? false,
    roundabout,
    tunnel: isSet(tags.tunnel) && tags.tunnel !== 'building_passage',
    bridge: isSet(tags.bridge),
    endsOnly:
      access === 'endsOnly' ||
      (roadClass >= RoadClass.service && !sideRoad) ||
      (roadClass > RoadClass.primary && closesAtTimes(tags)),
    sideRoad,
  };
  return {
    name: names.name,
    // Mapped English changes along one road, and is spelled any old way: Datun road, Anding Lu, 4rd Ring.
    nameEn: romanize(names.name) || names.nameEn,
    roadClass,
    flags: FLAGS.reduce((bits, flag) => (set[flag] ? bits | RoadFlag[flag] : bits), 0),
    reversed: oneway === '-1' || oneway === 'reverse',
    layer: clamp(parseInt(tags.layer ?? '') || Number(set.bridge) - Number(set.tunnel), -5, 5),
    maxSpeedKmh: readSpeedKmh(tags.maxspeed),
    ref: tags.ref?.split(';')[0].trim() ?? '',
    bridgeName: tags['bridge:name']
      ? cleanNames({ name: tags['bridge:name'] }).name
      : names.name.endsWith('桥')
        ? names.name
        : '',
    destination: tags.destination ?? tags['destination:street'] ?? tags['destination:ref'] ?? '',
  };
}
