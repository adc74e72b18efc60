import { type VehicleFields, vehicleInputSchema } from '@bjnav/core/api';
import { PROVINCES, readPlate } from '@bjnav/core/plates';

const BEIJING = '京';

export const NEW_VEHICLE: VehicleFields = {
  plate: BEIJING,
  plateType: 'smallBlue',
  energy: 'fuel',
  nonlocal: false,
  truck: false,
};

/** The form holds the plate as a province and the rest. A province typed or pasted into the rest takes over. */
export function joinPlate(province: string, typed: string): string {
  const whole = typed.replace(/^[\s\p{Cf}]+/u, '');
  return whole && PROVINCES.includes(whole[0]) ? whole : province + typed;
}

/** Sets what a newly typed plate settles, and keeps what it leaves open, such as a blue-plate hybrid. */
export function withPlate(fields: VehicleFields, typed: string): VehicleFields {
  const { plate } = readPlate(typed);
  const next = { ...fields, plate: typed, nonlocal: !typed.startsWith(BEIJING) };
  if (plate?.trailer) return { ...next, plateType: 'yellow', energy: 'fuel', truck: true };
  if (plate?.energy) return { ...next, plateType: 'newEnergyGreen', energy: plate.energy };
  // An exemption that came with a green plate must not outlive it.
  if (plate && fields.plateType === 'newEnergyGreen') return { ...next, plateType: 'smallBlue', energy: 'fuel' };
  return next;
}

export const vehicleFormSchema = (takenPlates: string[]): typeof vehicleInputSchema =>
  vehicleInputSchema.refine(({ plate }) => !takenPlates.includes(plate), { path: ['plate'], message: 'plate.taken' });
