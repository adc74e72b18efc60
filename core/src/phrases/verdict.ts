import type { Language } from '../rules';
import { type Standing, VERDICT_CATALOGS } from './verdictCatalog';
import { beyondMapClauses, brokenRules, caveatClauses, deadlineSentence, type JudgedRoute } from './verdictClauses';

export type VerdictTone = 'clear' | 'caution' | 'restricted';

export interface VerdictWords {
  tone: VerdictTone;
  /** A word or two, for a badge or an option card. */
  label: string;
  sentence: string;
}

function standingOf(route: JudgedRoute, lang: Language): Standing {
  if (route.verdict === 'restricted' || route.violations.length > 0) return 'restricted';
  if (route.verdict !== 'clear' || route.doubts.length > 0) return 'unknown';
  if (route.closeCall) return 'closeCall';
  if (caveatClauses(route, lang).length > 0) return 'caveat';
  return beyondMapClauses(route, lang).length > 0 ? 'partial' : 'clear';
}

function finding(route: JudgedRoute, standing: Standing, lang: Language, nowMs: number): string {
  const words = VERDICT_CATALOGS[lang];
  const doubts = route.doubts.map((doubt) => words.doubts[doubt]);
  const withReservations = (...clauses: string[]): string =>
    [...clauses, ...caveatClauses(route, lang), ...beyondMapClauses(route, lang)].join(words.clauseBreak);
  switch (standing) {
    case 'restricted': {
      const rules = brokenRules(route, lang, nowMs);
      return withReservations(
        rules.length > 0 ? words.restricted(rules[0], rules.length - 1) : words.unnamedRule,
        ...doubts,
      );
    }
    case 'unknown':
      return withReservations(words.unknown(doubts));
    case 'closeCall':
      return words.noKnownBan + words.but + withReservations(words.onlyAsEstimated);
    case 'caveat':
    case 'partial':
      return words.noKnownBan + words.but + withReservations();
    case 'clear':
      if (route.simulation) return words.noKnownBan;
      return words.clear + (route.points.length > 0 ? words.clauseBreak + words.noneCloses : '');
  }
}

/** The one wording of a verdict. It says clear only of a real trip with no broken rule, doubt or reservation. */
export function verdictWords(route: JudgedRoute, lang: Language, nowMs: number): VerdictWords {
  const words = VERDICT_CATALOGS[lang];
  const { simulation, closeCall } = route;
  const standing = standingOf(route, lang);
  const label = words.labels[standing];
  const preface = simulation ? words.simulation[simulation] : '';
  const text = finding(route, standing, lang, nowMs);
  const deadline = closeCall ? deadlineSentence(route, closeCall, lang, nowMs) : '';
  return {
    tone: standing === 'restricted' || (standing === 'clear' && !simulation) ? standing : 'caution',
    label: simulation ? words.simulatedLabel(standing === 'clear' ? null : label) : label,
    sentence: (preface + text[0].toUpperCase() + text.slice(1) + words.fullStop + deadline).trimEnd(),
  };
}
