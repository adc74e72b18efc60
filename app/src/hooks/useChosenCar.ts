import type { Vehicle } from '@bjnav/core/api';
import type { VehicleTraits } from '@bjnav/core/rules';
import { useAppSelector } from '@/app/hooks';
import { selectTraits } from '@/features/vehicles/traits';
import { selectChosenVehicle } from '@/features/vehicles/vehiclesSlice';

export function useChosenCar(): { car: Vehicle | null; traits: VehicleTraits | null } {
  const car = useAppSelector(selectChosenVehicle);
  return { car, traits: useAppSelector((state) => selectTraits(state, car?.id)) };
}
