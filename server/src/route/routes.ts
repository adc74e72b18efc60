import { RouteError } from '@bjnav/atlas/planning';
import { routeReplySchema } from '@bjnav/core/api';
import { HttpError } from '../http/errors';
import { type Routes, UNCHECKED_REPLY } from '../http/routes';
import { traitsForVehicle } from '../vehicles/traitsForVehicle';
import { routeQuerySchema, traitsIn } from './query';

export const routeRoutes: Routes = async (app, { context }) => {
  const { map, clock, reference } = context;
  app.get(
    '/route',
    {
      ...UNCHECKED_REPLY,
      schema: {
        summary: 'Up to three routes, each judged for the vehicle at the times it passes',
        querystring: routeQuerySchema,
        response: { 200: routeReplySchema },
      },
    },
    async (request) => {
      const { from, to, departAt, heading, speed, startOn, lang = 'zh', vehicleId = null } = request.query;
      const vehicle =
        traitsIn(request.query) ?? (vehicleId ? await traitsForVehicle(context, request, vehicleId) : null);
      const question = {
        from,
        to,
        heading,
        speed,
        startOn,
        lang,
        vehicle,
        vehicleId,
        departMs: departAt ?? clock.now(),
      };
      const labels = { startLabel: map.places.labelAt(from, lang), endLabel: map.places.labelAt(to, lang) };
      try {
        return map.planner.plan({ ...question, ...labels }, reference.current);
      } catch (error) {
        throw error instanceof RouteError ? new HttpError(422, error.code, error.message) : error;
      }
    },
  );
};
