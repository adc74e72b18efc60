import { z } from 'zod';
import { DAY_MS, startOfDay } from '../time';
import { bindingPeriods } from './evaluator';
import { bilingualSchema, type Rulebook } from './rulebook';
import type { VehicleTraits } from './vehicle';

/** One rule as it closes one zone to one vehicle, with the words to say so offline. */
export const closureSchema = z.object({
  ruleId: z.string(),
  kind: z.enum(['ban', 'caveat']),
  title: bilingualSchema,
  zoneId: z.string(),
  zoneName: bilingualSchema,
  boundary: bilingualSchema,
  periods: z.array(z.object({ fromMs: z.number(), toMs: z.number(), certain: z.boolean() })),
});
export type Closure = z.infer<typeof closureSchema>;

/** Every closure for one vehicle between two instants. It says nothing of other times. */
export const scheduleSchema = z.object({ fromMs: z.number(), toMs: z.number(), closures: z.array(closureSchema) });
export type Schedule = z.infer<typeof scheduleSchema>;

/** The schedule over the whole Beijing days that `fromMs..toMs` touches. */
export function scheduleFor(rulebook: Rulebook, vehicle: VehicleTraits, fromMs: number, toMs: number): Schedule {
  const closures = rulebook.rules.flatMap((rule): Closure[] => {
    const periods = bindingPeriods(rulebook.calendar, rule, vehicle, fromMs, toMs);
    if (periods.length === 0) return [];
    const zone = rulebook.zones.find(({ id }) => id === rule.zone);
    if (!zone) throw new Error(`Rule ${rule.id} names a zone that is not defined: ${rule.zone}`);
    const { id: ruleId, kind, title } = rule;
    return [{ ruleId, kind, title, zoneId: zone.id, zoneName: zone.name, boundary: zone.boundary, periods }];
  });
  return { fromMs: startOfDay(fromMs), toMs: startOfDay(toMs) + DAY_MS, closures };
}
