import { z } from 'zod';
import { FACTS } from './facts';
import { energySchema, permitTypeSchema } from './vehicle';

export const RULEBOOK_FORMAT = 1;

export const languageSchema = z.enum(['zh', 'en']);
export type Language = z.infer<typeof languageSchema>;

const wording = z.string().min(1).max(600);
export const bilingualSchema = z.object({ zh: wording, en: wording });
export type Bilingual = z.infer<typeof bilingualSchema>;

const id = z.string().regex(/^[a-z0-9-]{1,40}$/, 'Use up to 40 lower-case letters, digits and hyphens');
const clock = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use HH:MM, from 00:00 to 24:00');
const tails = z.array(z.int().min(0).max(9)).max(10);
const dates = { from: z.iso.date(), to: z.iso.date() };
const inOrder = z.refine<{ from: string; to: string }>(({ from, to }) => from <= to, {
  error: '"from" is after "to"',
  when: ({ issues }) => issues.length === 0,
});
const facts = z.array(z.enum(FACTS)).max(FACTS.length);

// Objects are strict: a field that this code does not know might change what a rule means.

/** A road is in the zone when it meets any one of the clauses. */
export const zoneSchema = z.strictObject({
  id,
  /** The area as a place: "inside the 5th Ring". */
  name: bilingualSchema,
  /** What a driver must stay out of: "the 5th Ring". */
  boundary: bilingualSchema,
  where: z
    .array(z.strictObject({ all: facts.min(1), none: facts.default([]) }))
    .min(1)
    .max(20),
});
export type Zone = z.infer<typeof zoneSchema>;

const kindOfVehicle = {
  nonlocal: z.boolean().optional(),
  truck: z.boolean().optional(),
  energy: energySchema.optional(),
};

export const ruleSchema = z.strictObject({
  id,
  /** A `caveat` is a limit that the sources do not settle. It is told to the driver and never changes a verdict. */
  kind: z.enum(['ban', 'caveat']),
  /** Keeps routes out of a caveat's zone unless an end needs it. */
  avoid: z.boolean().optional(),
  title: bilingualSchema,
  text: bilingualSchema,
  who: z.strictObject({
    ...kindOfVehicle,
    except: z.strictObject(kindOfVehicle).optional(),
    /** Binds only while the vehicle holds none of these. */
    withoutPermit: z.array(permitTypeSchema).min(1).optional(),
  }),
  zone: id,
  /** `tailDays` are the days on which the vehicle's own tail is restricted. */
  days: z.enum(['daily', 'workdays', 'tailDays']),
  hours: z
    .array(z.strictObject({ from: clock, to: clock }).refine(({ from, to }) => from < to, 'Split hours at midnight'))
    .min(1)
    .max(12),
  dates: z.strictObject(dates).check(inOrder).optional(),
});
export type Rule = z.infer<typeof ruleSchema>;

export const calendarSchema = z.strictObject({
  /** `tails` runs from Monday to Friday. */
  rotation: z.array(z.strictObject({ ...dates, tails: z.array(tails).length(5) }).check(inOrder)).max(200),
  /** The years whose public holidays are all listed. */
  holidayYears: z.array(z.int()).max(100),
  holidays: z.array(z.strictObject({ ...dates, name: bilingualSchema }).check(inOrder)).max(1000),
  /** Special days. They replace the rotation, on weekends and holidays too. */
  overrides: z
    .array(
      z
        .discriminatedUnion('kind', [
          z.strictObject({ ...dates, kind: z.enum(['suspended', 'oddEven']), reason: bilingualSchema }),
          z.strictObject({ ...dates, kind: z.literal('tails'), tails, reason: bilingualSchema }),
        ])
        .check(inOrder),
    )
    .max(1000),
});
export type Calendar = z.infer<typeof calendarSchema>;

export const rulebookSchema = z.object({
  format: z.literal(RULEBOOK_FORMAT),
  /** When the rules were last compared with their sources. */
  checkedOn: z.iso.date(),
  zones: z.array(zoneSchema).max(30),
  rules: z.array(ruleSchema).min(1).max(30),
  calendar: calendarSchema,
});
export type RulebookData = z.infer<typeof rulebookSchema>;

export interface Rulebook extends Omit<RulebookData, 'format'> {
  /** Rules that this code could not read. While there is one, nothing is clear. */
  unreadableRules: number;
}
