import { entryFinder } from '@bjnav/atlas/entries';
import type { MapPack } from '@bjnav/atlas/pack';
import { headingAt, positionAt } from '@bjnav/core/geo';
import { formatActiveHours, type Rule, type Rulebook, type VehicleKind } from '@bjnav/core/rules';
import { idFrom, type PointDraft } from '../draft';
import { derivedPoint } from './derivedPoint';

// Points stand back from the border, out of reach of routes that run along it, and apart, so that each can be tapped.
const SET_BACK_M = 100;
const SPACING_M = 30;

function kindsOf({ who }: Rule): VehicleKind[] {
  const kinds: VehicleKind[] = [];
  if (who.nonlocal) kinds.push('nonlocal');
  if (who.truck) kinds.push('truck');
  if (who.energy) kinds.push(who.energy === 'fuel' ? 'fuel' : 'newEnergy');
  return kinds;
}

function hoursOf({ days, hours }: Rule): string | null {
  const text = formatActiveHours({ days: days === 'daily' ? 'daily' : 'workdays', hours });
  return text === '00:00-24:00' ? null : text;
}

/** A point for each ban at each main entry to its zone. */
export function ruleEntryPoints(pack: MapPack, { zones, rules }: Rulebook): PointDraft[] {
  const entriesTo = entryFinder(pack);
  const bans = rules.filter(({ kind }) => kind === 'ban');
  const spreadM = SET_BACK_M + bans.length * SPACING_M;
  return zones.flatMap((zone) => {
    const zoneBans = bans.filter((rule) => rule.zone === zone.id);
    if (zoneBans.length === 0) return [];
    return entriesTo(zone).flatMap(({ road, roadEn, side, inward }) =>
      zoneBans.map((rule) => {
        const alongM = (SET_BACK_M + bans.indexOf(rule) * SPACING_M) * Math.min(1, inward.lengthM / spreadM);
        return derivedPoint({
          source: 'rules',
          kind: 'restriction',
          key: `${rule.id}:${idFrom(road, side)}`,
          title: { zh: `${rule.title.zh}（${road}）`, en: `${rule.title.en} (${roadEn || road})` },
          text: rule.text,
          at: positionAt(inward, alongM),
          direction: Math.round(headingAt(inward, alongM)) % 360,
          ruleId: rule.id,
          appliesTo: kindsOf(rule),
          activeHours: hoursOf(rule),
          ...(rule.dates && { validFrom: rule.dates.from, validTo: rule.dates.to }),
        });
      }),
    );
  });
}
