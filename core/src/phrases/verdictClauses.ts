import type { Route } from '../api';
import type { CloseCall, Closure, Language, Violation } from '../rules';
import { formatDistance } from './measures';
import { formatMoment } from './moments';
import { VERDICT_CATALOGS } from './verdictCatalog';

/** The part of a route that its verdict speaks of. */
export type JudgedRoute = Pick<
  Route,
  'verdict' | 'violations' | 'caveats' | 'doubts' | 'closeCall' | 'simulation' | 'beyondMap' | 'schedule' | 'points'
>;

const closureOf = ({ schedule }: JudgedRoute, ruleId: string): Closure | undefined =>
  schedule.closures.find((closure) => closure.ruleId === ruleId);

const firstOfEachRule = (pieces: readonly Violation[]): Violation[] =>
  pieces.filter((piece) => pieces.find(({ ruleId }) => ruleId === piece.ruleId) === piece);

/** Each broken rule once, with where it binds, when the trip first meets it and when it then lifts. */
export function brokenRules(route: JudgedRoute, lang: Language, nowMs: number): string[] {
  const words = VERDICT_CATALOGS[lang];
  return firstOfEachRule(route.violations).map(({ ruleId, fromM, enterAt }) => {
    const closure = closureOf(route, ruleId);
    const enterMs = Date.parse(enterAt);
    const liftsMs = closure?.periods.find(({ toMs }) => toMs > enterMs)?.toMs ?? Infinity;
    return words.rule(
      closure?.title[lang] ?? ruleId,
      closure?.zoneName[lang] ?? words.unnamedZone,
      // A period that runs to the schedule's end was only cut there.
      liftsMs < route.schedule.toMs ? formatMoment(liftsMs, nowMs, lang) : null,
      fromM > 0 ? formatMoment(enterMs, nowMs, lang) : null,
    );
  });
}

/** Limits outside the table of rules: those that the sources do not settle, and an operator's own restriction points. */
export function caveatClauses(route: JudgedRoute, lang: Language): string[] {
  const words = VERDICT_CATALOGS[lang];
  const unsettled = firstOfEachRule(route.caveats).map(({ ruleId }) =>
    words.caveat(closureOf(route, ruleId)?.title[lang] ?? words.unnamedCaveat),
  );
  const points = route.points.filter(
    ({ point, binds, facesCar }) => binds && facesCar && point.kind === 'restriction' && point.source !== 'rules',
  );
  return points.length > 0 ? [...unsettled, words.points(points.length)] : unsettled;
}

export const beyondMapClauses = ({ beyondMap }: JudgedRoute, lang: Language): string[] =>
  (['startM', 'endM'] as const)
    .filter((end) => beyondMap[end] > 0)
    .map((end) => VERDICT_CATALOGS[lang].beyondMap[end](formatDistance(beyondMap[end], lang)));

export function deadlineSentence(route: JudgedRoute, call: CloseCall, lang: Language, nowMs: number): string {
  const words = VERDICT_CATALOGS[lang];
  return words.closeCall[call.kind](
    closureOf(route, call.ruleId)?.boundary[lang] ?? words.unnamedBoundary,
    formatMoment(Date.parse(call.deadline), nowMs, lang),
    Math.floor(call.spareS / 60),
  );
}
