import type { Vehicle } from '@bjnav/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Button, ChoiceRow, Rows, Sheet } from '@/components/ui';
import { selectVehicles, vehicleChosen } from '@/features/vehicles/vehiclesSlice';
import { useToday } from '@/hooks/useToday';
import { useStrings } from '@/i18n';
import { strings } from './strings';

interface VehicleSheetProps {
  visible: boolean;
  chosenId: string | undefined;
  onClose: () => void;
}

export function VehicleSheet({ visible, chosenId, onClose }: VehicleSheetProps): ReactElement {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const cars = useAppSelector(selectVehicles);
  const closing = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={t.vehicle} testID="vehicle-sheet">
      <Rows role="radiogroup" aria-label={t.vehicle}>
        {cars.map((car) => (
          <CarChoice
            key={car.id}
            car={car}
            selected={car.id === chosenId}
            onPress={closing(() => dispatch(vehicleChosen(car.id)))}
          />
        ))}
      </Rows>
      <Button
        kind="quiet"
        icon="add"
        label={t.addVehicle}
        onPress={closing(() => navigation.navigate('VehicleForm'))}
      />
    </Sheet>
  );
}

function CarChoice({ car, ...choice }: { car: Vehicle; selected: boolean; onPress: () => void }): ReactElement {
  return <ChoiceRow {...choice} title={car.plate} subtitle={useToday(car.id)?.headline.text} />;
}
