import type { PointKind, RestrictionPoint } from '@bjnav/core/api';
import { activeHoursText, formatDate, ruleHours } from '@bjnav/core/phrases';
import {
  type Language,
  pointBinds,
  type Rule,
  ruleBinds,
  type Rulebook,
  type VehicleKind,
  type VehicleTraits,
} from '@bjnav/core/rules';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import { strings } from './strings';

export const POINT_ICONS: Record<PointKind, IconName> = {
  restriction: 'remove-circle',
  camera: 'videocam',
  notice: 'megaphone',
};

export interface PointWords {
  kind: string;
  title: string;
  text: string;
  hours: string;
  vehicles: string;
  dates: string | null;
  direction: string | null;
}

export const findRule = (rulebook: Rulebook | null, ruleId: string | null): Rule | undefined =>
  rulebook?.rules.find(({ id }) => id === ruleId);

/** Both energies, like neither, mean any. */
function vehiclesText(kinds: readonly VehicleKind[], lang: Language): string {
  const fuel = kinds.includes('fuel');
  const energy = fuel === kinds.includes('newEnergy') ? null : fuel ? 'fuel' : 'newEnergy';
  const qualities = (['nonlocal', energy] as const).flatMap((kind) =>
    kind && kinds.includes(kind) ? strings[lang].qualities[kind] : [],
  );
  return strings[lang].vehicles(qualities, kinds.includes('truck'));
}

/** The dates of a point made from the rules or the map say only when to show it. */
function datesText({ source, validFrom, validTo }: RestrictionPoint, lang: Language): string | null {
  if (source !== 'operator') return null;
  return strings[lang].dateRange(formatDate(validFrom, lang), validTo && formatDate(validTo, lang));
}

export const pointTitle = ({ title, titleEn }: RestrictionPoint, lang: Language): string =>
  (lang === 'en' && titleEn) || title;

export function pointWords(point: RestrictionPoint, rulebook: Rulebook | null, lang: Language): PointWords {
  const rule = findRule(rulebook, point.ruleId);
  return {
    kind: strings[lang].kinds[point.kind],
    title: pointTitle(point, lang),
    text: (lang === 'en' && point.ruleEn) || point.rule,
    hours: rule ? ruleHours(rule, lang) : activeHoursText(point.activeHours, lang),
    vehicles: vehiclesText(point.appliesTo, lang),
    dates: datesText(point, lang),
    direction: point.direction === null ? null : strings[lang].headings[Math.round(point.direction / 90) % 4],
  };
}

/** How a point stands to the car at an instant: null when it does not bind, `caution` when the calendar cannot say. */
export function bindingTone(
  point: RestrictionPoint,
  rulebook: Rulebook,
  vehicle: VehicleTraits,
  atMs: number,
): Tone | null {
  if (!pointBinds(rulebook, point, vehicle, atMs)) return null;
  const rule = findRule(rulebook, point.ruleId);
  if (rule && ruleBinds(rulebook.calendar, rule, vehicle, atMs) === 'unknown') return 'caution';
  return point.kind === 'restriction' ? 'restricted' : 'info';
}
