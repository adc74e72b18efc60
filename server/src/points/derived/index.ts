import type { MapPack } from '@bjnav/atlas/pack';
import { indexPoints, type PointIndex } from '@bjnav/atlas/planning';
import type { RestrictionPoint } from '@bjnav/core/api';
import type { Rulebook } from '@bjnav/core/rules';
import type { PointDraft, PointSource } from '../store';
import { calendarNotices } from './notices';

/** The sources that the server writes for itself. It never touches the operator's points. */
export const DERIVED_SOURCES: readonly PointSource[] = ['rules', 'osm', 'sample'];

/** Each id starts with its source and a colon, and is the same on the next map. */
export const derivePoints = (pack: MapPack, rulebook: Rulebook, demo: boolean): PointDraft[] => [
  ...calendarNotices(rulebook.calendar),
];

/** The calendar's notices are for the whole city. They stand at its centre, and no route passes them. */
export const indexRoadsidePoints = (points: readonly RestrictionPoint[]): PointIndex =>
  indexPoints(points.filter(({ source, kind }) => !(source === 'rules' && kind === 'notice')));
