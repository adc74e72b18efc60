import { permitsHeld, traitsOf } from '@bjnav/core/api';
import type { VehicleTraits } from '@bjnav/core/rules';
import type { FastifyRequest } from 'fastify';
import { requireSession } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { listApplications } from '../permits/store';
import { readVehicle } from './store';

/** The caller's own uploaded vehicle, with its approved permits. Refuses with 401 or 404. */
export async function traitsForVehicle(
  context: ServerContext,
  request: FastifyRequest,
  vehicleId: string,
): Promise<VehicleTraits> {
  const { uid } = await requireSession(context, request);
  const vehicle = await readVehicle(context.db, uid, vehicleId);
  return traitsOf(vehicle, permitsHeld(await listApplications(context.db, uid), vehicle.plate));
}
