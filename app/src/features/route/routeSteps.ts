import type { ManeuverType, Route } from '@bjnav/core/api';
import { formatDistance } from '@bjnav/core/phrases';
import type { Language, Span } from '@bjnav/core/rules';

export interface RouteStep {
  id: string;
  type: ManeuverType;
  instruction: string;
  /** To the next step. Empty on arrival. */
  distance: string;
  /** Whether a rule is broken before the next step. */
  restricted: boolean;
  spans: Span[];
}

export function routeSteps({ maneuvers, violations }: Route, lang: Language): RouteStep[] {
  return maneuvers.map(({ type, instruction, distanceFromStartM: atM }, index) => {
    const nextM = maneuvers.at(index + 1)?.distanceFromStartM ?? atM;
    return {
      id: `step:${index}`,
      type,
      instruction,
      distance: nextM > atM ? formatDistance(nextM - atM, lang) : '',
      restricted: violations.some(({ fromM, toM }) => fromM < Math.round(nextM) && toM > Math.round(atM)),
      spans: [{ fromM: atM, toM: atM }],
    };
  });
}
