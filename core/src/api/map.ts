import { z } from 'zod';
import { vertexSchema } from './common';

export const mapStampSchema = z.object({
  id: z.string(),
  /** The date of the map's data. Null for the sample, and for an extract that does not say. */
  date: z.iso.date().nullable(),
  sample: z.boolean(),
});
export type MapStamp = z.infer<typeof mapStampSchema>;

/** How to draw a fact: closed outlines for a ring's inside or a district, lines for an avenue. */
export const factShapeSchema = z.object({
  fact: z.string(),
  kind: z.enum(['area', 'line']),
  parts: z.array(z.array(vertexSchema)),
});
export type FactShape = z.infer<typeof factShapeSchema>;

/** `GET /map` */
export const mapReplySchema = mapStampSchema.extend({
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  /** A path on this server with `{z}`, `{x}` and `{y}` in it. */
  tilePath: z.string(),
  shapes: z.array(factShapeSchema),
  missingFacts: z.array(z.string()),
});
export type MapReply = z.infer<typeof mapReplySchema>;
