import { maneuverSchema, maneuverTypeSchema, routeSchema } from '@bjnav/core/api';
import { measureLine, toLatLng } from '@bjnav/core/geo';
import type { GuidedRoute } from '@bjnav/core/guidance';
import { beijingIso } from '@bjnav/core/time';
import { z } from 'zod';
import { InputError } from '../inputError';

const MAX_LENGTH_M = 2_000_000;
const LENGTH_SLACK = 0.1;
const LENGTH_SLACK_M = 10;

const ascends = (values: readonly number[]): boolean => values.every((value, i) => value >= (values[i - 1] ?? 0));

// Another planner's route has no Mandarin of its own, and names its maneuvers in its own way.
const plainManeuverSchema = maneuverSchema
  .partial({ spoken: true, spokenShort: true, road: true })
  .extend({ type: maneuverTypeSchema.catch('straight') })
  .transform(({ instruction, spoken = instruction, spokenShort = spoken, road = null, ...place }) => ({
    ...place,
    instruction,
    spoken,
    spokenShort,
    road,
  }));

const { polyline, durationS, end, departAt, timesS, doubts, stretches, schedule, points, tunnels, parallels } =
  routeSchema.shape;

const fileSchema = z
  .object({
    polyline,
    distanceM: z.number().positive().max(MAX_LENGTH_M),
    durationS,
    maneuvers: z.array(plainManeuverSchema).min(2),
    end: end.partial({ label: true }).optional(),
    departAt: departAt.optional(),
    timesS: timesS.optional(),
    doubts: doubts.default([]),
    stretches: stretches.default([]),
    schedule: schedule.default({ fromMs: 0, toMs: Infinity, closures: [] }),
    points: points.default([]),
    tunnels: tunnels.default([]),
    parallels: parallels.default([]),
  })
  .refine(({ maneuvers }) => ascends(maneuvers.map(({ distanceFromStartM }) => distanceFromStartM)), {
    path: ['maneuvers'],
    error: 'Put them in driving order',
  })
  .refine(({ timesS, polyline }) => !timesS || (timesS.length === polyline.length && ascends(timesS)), {
    path: ['timesS'],
    error: 'Give one rising time for each vertex of the polyline',
  });

function parseJson(text: string): { routes?: unknown[] } | null {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`It is not JSON: ${(error as Error).message}`);
  }
}

/** Reads one route, or the first of a `GET /route` reply. Without times of its own it leaves at `departMs`. */
export function readRouteFile(text: string, departMs: number): GuidedRoute {
  const json = parseJson(text);
  const { data: route, error } = fileSchema.safeParse(json?.routes?.[0] ?? json);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new InputError(`It is not a route. ${path.join('.') || 'The file'}: ${message}.`);
  }
  const { alongM, lengthM } = measureLine(route.polyline);
  if (Math.abs(route.distanceM - lengthM) > LENGTH_SLACK_M + LENGTH_SLACK * lengthM) {
    throw new InputError(`distanceM is ${route.distanceM}, but the polyline is ${Math.round(lengthM)} m long.`);
  }
  return {
    ...route,
    end: { label: '', ...(route.end ?? toLatLng(route.polyline[route.polyline.length - 1])) },
    departAt: route.departAt ?? beijingIso(departMs),
    timesS: route.timesS ?? Array.from(alongM, (metres) => (route.durationS * metres) / (lengthM || 1)),
  };
}
