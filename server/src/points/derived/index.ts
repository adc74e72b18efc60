import type { MapPack } from '@bjnav/atlas/pack';
import { indexPoints, type PointIndex } from '@bjnav/atlas/planning';
import type { RestrictionPoint } from '@bjnav/core/api';
import type { Rulebook } from '@bjnav/core/rules';
import type { PointDraft } from '../draft';
import { mappedCameras } from './cameras';
import { calendarNotices } from './notices';
import { ruleEntryPoints } from './ruleEntries';
import { samplePoints } from './samples';

/** The points that need no operator: they follow from the map and the rules. */
export const derivePoints = (pack: MapPack, rulebook: Rulebook, demo: boolean): PointDraft[] => [
  ...ruleEntryPoints(pack, rulebook),
  ...calendarNotices(rulebook.calendar),
  ...mappedCameras(pack),
  ...(demo ? samplePoints(pack) : []),
];

/** The calendar's notices are for the whole city. They stand at its centre, and no route passes them. */
export const indexRoadsidePoints = (points: readonly RestrictionPoint[]): PointIndex =>
  indexPoints(points.filter(({ source, kind }) => !(source === 'rules' && kind === 'notice')));
