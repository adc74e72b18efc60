import { z } from 'zod';
import {
  closeCallSchema,
  doubtSchema,
  permitTypeSchema,
  scheduleSchema,
  spanSchema,
  verdictSchema,
  violationSchema,
  zoneStretchSchema,
} from '../rules';
import { instantSchema, latLngSchema, vertexSchema } from './common';
import { maneuverSchema } from './maneuver';
import { mapStampSchema } from './map';
import { placeResultSchema } from './places';
import { restrictionPointSchema } from './points';

/** A point counts for a route when it is this near the line. */
export const POINT_REACH_M = 50;

export const ROUTE_ERROR_CODES = ['start_off_map', 'end_off_map', 'same_start_and_end', 'no_route'] as const;
export type RouteErrorCode = (typeof ROUTE_ERROR_CODES)[number];

export const routeEndSchema = latLngSchema.extend({ label: z.string() });
export type RouteEnd = z.infer<typeof routeEndSchema>;

/** A point within reach of the line and active when the car passes. */
export const routePointSchema = z.object({
  point: restrictionPointSchema,
  alongM: z.number(),
  gapM: z.number(),
  passAt: instantSchema,
  /** False when it faces traffic going another way: it is listed, and not spoken. */
  facesCar: z.boolean(),
  binds: z.boolean(),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

/** A stretch where a 主路 and its 辅路 run side by side in the same direction. */
export const parallelStretchSchema = spanSchema.extend({
  /** Which of the two the route takes. */
  on: z.enum(['main', 'service']),
  /** About how far the other one lies to the right; negative is to the left. */
  otherOffsetM: z.number(),
});
export type ParallelStretch = z.infer<typeof parallelStretchSchema>;

export const routeSchema = z.object({
  id: z.string(),
  /** The ends as asked for. The polyline runs between the roads nearest to them. */
  start: routeEndSchema,
  end: routeEndSchema,
  vehicleId: z.string().nullable(),
  polyline: z.array(vertexSchema).min(2),
  distanceM: z.number(),
  durationS: z.number(),
  maneuvers: z.array(maneuverSchema).min(2),
  /** What the route's count counts: the ids of broken rules and of points, with each rule counted once. */
  restrictionIds: z.array(z.string()),
  verdict: verdictSchema,
  violations: z.array(violationSchema),
  /** Where limits that the sources do not settle may bind. Their words are in `schedule`. */
  caveats: z.array(violationSchema),
  doubts: z.array(doubtSchema),
  closeCall: closeCallSchema.nullable(),
  /** Set when the verdict rests on the sample map or on a permit from the stand-in. */
  simulation: z.enum(['map', 'permit']).nullable(),
  /** Straight-line metres beyond the map's roads at each end, which the verdict leaves out. */
  beyondMap: z.object({ startM: z.number(), endM: z.number() }),
  /** The main roads, in driving order. */
  via: z.array(z.string()),
  departAt: instantSchema,
  /** Seconds from departure at each vertex of the polyline. */
  timesS: z.array(z.number()),
  stretches: z.array(zoneStretchSchema),
  schedule: scheduleSchema,
  tunnels: z.array(spanSchema),
  parallels: z.array(parallelStretchSchema),
  points: z.array(routePointSchema),
  map: mapStampSchema,
});
export type Route = z.infer<typeof routeSchema>;

/** `GET /route` */
export const routeReplySchema = z.object({
  routes: z.array(routeSchema).min(1).max(3),
  /** When a ban blocks or lengthens the trip: the earliest departure within 7 days that is clear of it. */
  clearFrom: instantSchema.nullable(),
  /** A lawful drive to a subway station outside the zone that closes the destination. */
  stationOption: z.object({ station: placeResultSchema, parkingMapped: z.boolean(), route: routeSchema }).nullable(),
  /** The permit that is missing, and whether holding it would make this departure lawful. */
  permitAdvice: z.object({ type: permitTypeSchema, enough: z.boolean() }).nullable(),
});
export type RouteReply = z.infer<typeof routeReplySchema>;
