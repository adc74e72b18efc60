import type { Route, RouteQuestion } from '@bjnav/core/api';
import { distanceM } from '@bjnav/core/geo';
import { verdictWords } from '@bjnav/core/phrases';
import { departureMs, PLAN_LIFE_MS, sameWayAs } from './rejudge';

const SAME_START_M = 50;

/** Whether judging the line again on the phone is enough, or the server must plan the trip anew. */
export function stillAnswers(route: Route, question: RouteQuestion, nowMs: number): boolean {
  const ageMs = nowMs - departureMs(route);
  return ageMs >= 0 && ageMs <= PLAN_LIFE_MS && distanceM(route.start, question.from) <= SAME_START_M;
}

export interface StartCheck {
  route: Route;
  /** Why the driver must confirm first. `changed` is another road, or a warning that they have not seen. */
  concern: 'restricted' | 'changed' | null;
}

const brokenRules = (route: Route): string[] => [...new Set(route.violations.map(({ ruleId }) => ruleId))];

/**
 * Keeps to the chosen roads, unless leaving now makes them break a new rule and other roads break fewer.
 * `accepted` says that the driver has already confirmed the rules that `chosen` breaks.
 */
export function checkStart(chosen: Route, routesNow: readonly Route[], accepted: boolean): StartCheck {
  const breaksNewRule = (route: Route): boolean => brokenRules(route).some((id) => !brokenRules(chosen).includes(id));
  const [best] = routesNow;
  const same = sameWayAs(chosen, routesNow);
  const route = !same || (breaksNewRule(same) && brokenRules(best).length < brokenRules(same).length) ? best : same;
  if (route.verdict === 'restricted')
    return { route, concern: accepted && !breaksNewRule(route) ? null : 'restricted' };

  const [seen, actual] = [chosen, route].map((judged) => verdictWords(judged, 'en', departureMs(route)));
  const newWarning = actual.tone !== 'clear' && actual.label !== seen.label;
  return { route, concern: route !== same || newWarning ? 'changed' : null };
}
