import type { Maneuver } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import type { Language } from '@bjnav/core/rules';
import type { RoadGraph, RoadPath } from '../pack';
import type { Cue } from './cue';
import { measureDrive } from './drive';
import { arrival, departure } from './ends';
import { english } from './english';
import { findChoices } from './findChoices';
import { followSlipRoads } from './followSlipRoads';
import { joinCloseSteps } from './joinCloseSteps';
import { mainRoads } from './mainRoads';
import { mandarin, shortMandarin } from './mandarin';
import { countRoundaboutExits, mendRoundabouts } from './roundabouts';
import { signpostSteps } from './signpostSteps';

export interface Directions {
  maneuvers: Maneuver[];
  via: string[];
}

const PASSES = [joinCloseSteps, followSlipRoads, mendRoundabouts, countRoundaboutExits];

function toManeuver(cue: Cue, index: number, lang: Language): Maneuver {
  const spoken = mandarin(cue);
  return {
    index,
    type: cue.type,
    lat: cue.at.lat,
    lng: cue.at.lng,
    distanceFromStartM: Math.round(cue.alongM),
    instruction: lang === 'zh' ? spoken : english(cue),
    spoken,
    spokenShort: shortMandarin(cue),
    road: (cue.onto ?? cue.towards)?.[lang] ?? null,
    exitNumber: cue.exitNumber,
  };
}

export function describePath(
  roads: RoadGraph,
  path: RoadPath,
  { lang, destination }: { lang: Language; destination: LatLng },
): Directions {
  const drive = measureDrive(roads, path);
  const steps = PASSES.reduce((soFar, pass) => pass(drive, soFar), findChoices(drive));
  const cues = [departure(drive, steps), ...signpostSteps(drive, steps), arrival(drive, destination)];
  return {
    maneuvers: cues.map((cue, index) => toManeuver(cue, index, lang)),
    via: mainRoads(drive).map((name) => name[lang]),
  };
}
