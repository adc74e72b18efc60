import { z } from 'zod';
import { vehicleKindSchema } from '../rules';
import { instantSchema, latLngSchema } from './common';

export const pointKindSchema = z.enum(['restriction', 'camera', 'notice']);
export type PointKind = z.infer<typeof pointKindSchema>;

export const restrictionPointSchema = latLngSchema.extend({
  id: z.string(),
  kind: pointKindSchema,
  title: z.string(),
  rule: z.string(),
  /** English wording, where the source has it. */
  titleEn: z.string().nullable(),
  ruleEn: z.string().nullable(),
  activeHours: z.string().nullable(),
  appliesTo: z.array(vehicleKindSchema),
  validFrom: z.iso.date(),
  validTo: z.iso.date().nullable(),
  updatedAt: instantSchema,
  source: z.enum(['rules', 'osm', 'operator', 'sample']),
  /** The rule that the point was made from, and is judged by. */
  ruleId: z.string().nullable(),
  /** The heading of the traffic that the point concerns. Null is every direction. */
  direction: z.number().nullable(),
});
export type RestrictionPoint = z.infer<typeof restrictionPointSchema>;

/** `GET /points`. Pass `cursor` as `since` to get what changed after this reply. */
export const pointsReplySchema = z.object({
  points: z.array(restrictionPointSchema),
  deletedIds: z.array(z.string()),
  cursor: instantSchema,
  /** True when `points` is everything, so the caller drops whatever else it holds. */
  complete: z.boolean(),
});
export type PointsReply = z.infer<typeof pointsReplySchema>;
