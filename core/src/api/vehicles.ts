import { z } from 'zod';
import { type PlateFault, readPlate } from '../plates';
import { energySchema, type HeldPermit, type VehicleTraits } from '../rules';
import { instantSchema } from './common';

export const MAX_VEHICLES = 50;

export const plateTypeSchema = z.enum(['smallBlue', 'newEnergyGreen', 'yellow']);
export type PlateType = z.infer<typeof plateTypeSchema>;

const vehicleFieldsSchema = z.object({
  plate: z.string().max(40),
  plateType: plateTypeSchema,
  energy: energySchema,
  nonlocal: z.boolean(),
  truck: z.boolean(),
});
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

export const vehicleSchema = vehicleFieldsSchema.extend({
  id: z.uuid(),
  ownerId: z.string().nullable(),
  createdAt: instantSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** The field at fault, a dot, and the cause. Forms look these up in their catalogs. */
export type VehicleFault =
  | `plate.${PlateFault}`
  | 'nonlocal.otherProvince'
  | 'nonlocal.beijingPlate'
  | 'plateType.mustBeGreen'
  | 'plateType.cannotBeGreen'
  | 'truck.trailer'
  | 'energy.plateSaysElectric'
  | 'energy.plateSaysHybrid';

function faultsIn(fields: VehicleFields): VehicleFault[] {
  const { plate, fault } = readPlate(fields.plate);
  if (!plate) return [`plate.${fault}`];
  const faults: VehicleFault[] = [];
  if (plate.nonlocal !== fields.nonlocal)
    faults.push(plate.nonlocal ? 'nonlocal.otherProvince' : 'nonlocal.beijingPlate');
  if ((plate.energy !== null) !== (fields.plateType === 'newEnergyGreen')) {
    faults.push(plate.energy ? 'plateType.mustBeGreen' : 'plateType.cannotBeGreen');
  }
  if (plate.energy && plate.energy !== fields.energy) {
    faults.push(plate.energy === 'electric' ? 'energy.plateSaysElectric' : 'energy.plateSaysHybrid');
  }
  if (plate.trailer && !fields.truck) faults.push('truck.trailer');
  return faults;
}

/** What the form and the server accept. Each issue's message is a `VehicleFault`; the plate comes out clean. */
export const vehicleInputSchema = vehicleFieldsSchema
  .superRefine((fields, context) => {
    for (const fault of faultsIn(fields))
      context.addIssue({ code: 'custom', path: [fault.split('.')[0]], message: fault });
  })
  .overwrite((fields) => ({ ...fields, plate: readPlate(fields.plate).plate?.text ?? fields.plate }));

export function traitsOf(
  { plate, nonlocal, energy, truck }: VehicleFields,
  permits: readonly HeldPermit[],
): VehicleTraits {
  return { nonlocal, energy, truck, permits, tail: readPlate(plate).plate?.tail ?? null };
}
