import { vehicleInputSchema, vehicleReplySchema, vehiclesReplySchema } from '@bjnav/core/api';
import { emptyResponse, idParams } from '../accounts/routeSchemas';
import type { Routes } from '../http/routes';
import { deleteVehicle, listVehicles, saveVehicle } from './store';

export const vehicleRoutes: Routes = async (app, { context }) => {
  app.get(
    '/vehicles',
    { schema: { summary: "The account's vehicles", response: { 200: vehiclesReplySchema } } },
    async ({ session }) => ({ vehicles: await listVehicles(context.db, session.uid) }),
  );

  app.put(
    '/vehicles/:id',
    {
      schema: {
        summary: 'Upload or change a vehicle, under an id that the client chooses',
        params: idParams,
        body: vehicleInputSchema,
        response: { 200: vehicleReplySchema },
      },
    },
    async ({ session, params, body }) => ({ vehicle: await saveVehicle(context, session.uid, params.id, body) }),
  );

  app.delete(
    '/vehicles/:id',
    { schema: { summary: 'Delete a vehicle', params: idParams, response: emptyResponse } },
    async ({ session, params }) => {
      await deleteVehicle(context.db, session.uid, params.id);
      return {};
    },
  );
};
