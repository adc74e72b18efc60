import { z } from 'zod';
import { vehicleSchema } from './vehicles';

/** `GET /vehicles` */
export const vehiclesReplySchema = z.object({ vehicles: z.array(vehicleSchema) });
export type VehiclesReply = z.infer<typeof vehiclesReplySchema>;

/** `PUT /vehicles/:id`. When the account already has the plate, this is that vehicle, under its own id. */
export const vehicleReplySchema = z.object({ vehicle: vehicleSchema });
export type VehicleReply = z.infer<typeof vehicleReplySchema>;
