import { z } from 'zod';
import { latLngSchema } from './common';

export const maneuverTypeSchema = z.enum([
  'depart',
  'straight',
  'slight-left',
  'slight-right',
  'left',
  'right',
  'sharp-left',
  'sharp-right',
  'uturn',
  'keep-left',
  'keep-right',
  'keep-middle',
  'ramp-left',
  'ramp-right',
  'exit-left',
  'exit-right',
  'roundabout',
  'roundabout-exit',
  'arrive',
]);
export type ManeuverType = z.infer<typeof maneuverTypeSchema>;

export const maneuverSchema = latLngSchema.extend({
  index: z.int(),
  type: maneuverTypeSchema,
  /** In the language asked for. */
  instruction: z.string(),
  /** In Mandarin whatever the language, worded to follow a distance: 右转，进入建国路. */
  spoken: z.string(),
  /** The action alone in Mandarin, for the last prompt and for chaining: 右转. */
  spokenShort: z.string(),
  /** The road taken or, for an unnamed ramp, where it leads. */
  road: z.string().nullable(),
  /** Which exit of a roundabout, counted from 1. */
  exitNumber: z.int().optional(),
  distanceFromStartM: z.number(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;
