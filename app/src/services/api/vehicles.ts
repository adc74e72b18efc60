import {
  type Vehicle,
  type VehicleReply,
  vehicleReplySchema,
  type VehiclesReply,
  vehiclesReplySchema,
} from '@bjnav/core/api';
import { callAsMember, deleteAsMember } from './memberCall';

export const vehiclesApi = {
  list: (): Promise<VehiclesReply> => callAsMember({ url: '/vehicles', schema: vehiclesReplySchema }),
  save: (data: Vehicle): Promise<VehicleReply> =>
    callAsMember({ method: 'PUT', url: `/vehicles/${data.id}`, data, schema: vehicleReplySchema }),
  remove: (id: string): Promise<void> => deleteAsMember(`/vehicles/${id}`),
};
