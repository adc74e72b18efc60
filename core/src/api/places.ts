import { z } from 'zod';
import { latLngSchema } from './common';

export const MAX_PLACE_RESULTS = 10;
export const MAX_QUERY_LENGTH = 100;

export const placeResultSchema = latLngSchema.extend({ id: z.string(), name: z.string(), address: z.string() });
export type PlaceResult = z.infer<typeof placeResultSchema>;

/** `GET /places` */
export const placesReplySchema = z.object({ places: z.array(placeResultSchema) });
export type PlacesReply = z.infer<typeof placesReplySchema>;
