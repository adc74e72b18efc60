import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const latLngSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const vertexSchema = z.tuple([latitudeSchema, longitudeSchema]);
export const instantSchema = z.iso.datetime({ offset: true });

export const errorReplySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof errorReplySchema>;
