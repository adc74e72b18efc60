import type { Route, RouteReply } from '@bjnav/core/api';
import {
  brokenRules,
  formatDate,
  formatDistance,
  formatDuration,
  formatMoment,
  STATEMENT,
  verdictWords,
  weekdayName,
} from '@bjnav/core/phrases';
import { joinedSpans, type Language, lengthOf, type VehicleTraits } from '@bjnav/core/rules';
import { beijingClock, beijingDate, weekdayOf } from '@bjnav/core/time';
import { WORDS } from './words';

export interface Asker {
  vehicle: VehicleTraits | null;
  lang: Language;
  nowMs: number;
}

const SEPARATOR = ' · ';

const indented = (lines: string[]): string[] => lines.map((line) => `  ${line}`);

const drive = ({ distanceM, durationS }: Route, lang: Language): string =>
  formatDistance(distanceM, lang) + SEPARATOR + formatDuration(durationS, lang);

/** Kilometres from the start, in a column. */
const milepost = (metres: number, text: string): string => `${(metres / 1000).toFixed(1).padStart(5)} km  ${text}`;

/** Spells out what was taken from the plate, so that a wrong guess shows. */
function vehicleLine({ vehicle, lang }: Asker): string {
  const words = WORDS[lang];
  if (!vehicle) return words.noVehicle;
  const permits = vehicle.permits.map(({ type, from, to }) => `${words.permit[type]} ${from}..${to}`);
  return [
    vehicle.nonlocal ? words.nonlocal : words.local,
    vehicle.truck ? words.truck : words.car,
    words.energy[vehicle.energy],
    `${words.tail} ${vehicle.tail}`,
    ...(vehicle.nonlocal && permits.length === 0 ? [words.noPermit] : permits),
  ].join(SEPARATOR);
}

function questionLines({ start, end, departAt }: Route, asker: Asker): string[] {
  const { lang } = asker;
  const departMs = Date.parse(departAt);
  const date = beijingDate(departMs);
  const moment = `${weekdayName(weekdayOf(date), lang)} ${formatDate(date, lang)} ${beijingClock(departMs)}`;
  return [`${start.label} → ${end.label}`, WORDS[lang].leaving(moment), vehicleLine(asker)];
}

function optionLines(route: Route, index: number, { lang, nowMs }: Asker): string[] {
  const words = WORDS[lang];
  const { label, sentence } = verdictWords(route, lang, nowMs);
  const via = route.via.length > 0 ? [`${words.via} ${route.via.join(', ')}`] : [];
  const bannedM = lengthOf(joinedSpans(route.violations));
  const banned = bannedM > 0 ? [words.banned(formatDistance(bannedM, lang))] : [];
  const rules = brokenRules(route, lang, nowMs);
  return [
    [`${words.route} ${index + 1}: ${label}`, drive(route, lang), ...banned, ...via].join(SEPARATOR),
    // The sentence names one rule in full.
    ...indented([sentence, ...(rules.length > 1 ? rules.map((rule) => `- ${rule}`) : [])]),
  ];
}

function adviceLines({ clearFrom, permitAdvice, stationOption }: RouteReply, { lang, nowMs }: Asker): string[] {
  const words = WORDS[lang];
  const lines: string[] = [];
  if (clearFrom) lines.push(words.clearFrom(formatMoment(Date.parse(clearFrom), nowMs, lang)));
  if (permitAdvice) {
    lines.push((permitAdvice.enough ? words.permitIsEnough : words.permitIsNeeded)(words.permit[permitAdvice.type]));
  }
  if (stationOption) {
    const { station, route } = stationOption;
    lines.push(
      words.station(station.name, drive(route, lang)),
      ...indented([verdictWords(route, lang, nowMs).sentence]),
    );
  }
  return lines;
}

/** The points that the verdict has not already spoken of. */
function pointLines({ points }: Route, lang: Language): string[] {
  const lines = points
    .filter(({ point }) => !point.ruleId)
    .map(({ point, alongM, binds }) => {
      const title = (lang === 'en' && point.titleEn) || point.title;
      return milepost(alongM, binds && point.kind === 'restriction' ? title + SEPARATOR + WORDS[lang].binds : title);
    });
  return lines.length > 0 ? [WORDS[lang].points, ...lines] : [];
}

export function answerText(reply: RouteReply, asker: Asker): string {
  const [best] = reply.routes;
  const { lang } = asker;
  const turns = best.maneuvers.map(({ distanceFromStartM, instruction }) => milepost(distanceFromStartM, instruction));
  return [
    questionLines(best, asker),
    ...reply.routes.map((route, index) => optionLines(route, index, asker)),
    adviceLines(reply, asker),
    pointLines(best, lang),
    [WORDS[lang].directions, ...turns],
    [STATEMENT.line[lang], '© OpenStreetMap contributors'],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
