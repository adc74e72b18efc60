import { z } from 'zod';
import { calendarSchema, type Rulebook, RULEBOOK_FORMAT, ruleSchema, zoneSchema } from './rulebook';

const envelopeSchema = z.object({
  format: z.number(),
  checkedOn: z.iso.date(),
  zones: z.array(z.unknown()),
  rules: z.array(z.unknown()).min(1),
  calendar: z.unknown(),
});

const readable = <T>(schema: z.ZodType<T>, items: unknown[]): T[] =>
  items.flatMap((item) => schema.safeParse(item).data ?? []);

/** Reads stored or served rules, which a later release may have written. What cannot be read is counted. */
export function readRulebook(json: unknown): Rulebook {
  const envelope = envelopeSchema.parse(json);
  const calendar = calendarSchema.safeParse(envelope.calendar).data;
  const zones = envelope.format === RULEBOOK_FORMAT ? readable(zoneSchema, envelope.zones) : [];
  const rules = readable(ruleSchema, envelope.rules).filter(
    (rule) => zones.some((zone) => zone.id === rule.zone) && (calendar || rule.days === 'daily'),
  );
  return {
    checkedOn: envelope.checkedOn,
    zones,
    rules,
    calendar: calendar ?? { rotation: [], holidayYears: [], holidays: [], overrides: [] },
    unreadableRules: envelope.rules.length - rules.length,
  };
}
