import type { VehicleFields } from '@bjnav/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Button, DiscardSheet, QuestionSheet, StackPage } from '@/components/ui';
import { saveVehicle } from '@/features/vehicles/saveVehicle';
import { strings } from '@/features/vehicles/strings';
import { selectStandingPermits } from '@/features/vehicles/traits';
import { NEW_VEHICLE, vehicleFormSchema } from '@/features/vehicles/vehicleForm';
import { VehicleFormFields } from '@/features/vehicles/VehicleFormFields';
import { selectVehicles, vehicleRemoved } from '@/features/vehicles/vehiclesSlice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { commonStrings, useStrings } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { newId } from '@/lib/newId';

export function VehicleFormScreen({ navigation, route }: ScreenProps<'VehicleForm'>): ReactElement {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const vehicles = useAppSelector(selectVehicles);
  // Fixed for the life of the form, so that a double tap on Save saves one vehicle.
  const [id] = useState(() => route.params?.vehicleId ?? newId());
  const [edited] = useState(vehicles.find((vehicle) => vehicle.id === id));
  const hasPermits = useAppSelector((state) => selectStandingPermits(state, id).length > 0);
  const [deleting, setDeleting] = useState(false);

  const takenPlates = vehicles.filter((other) => other.id !== id).map(({ plate }) => plate);
  const form = useForm<VehicleFields>({
    defaultValues: edited ?? NEW_VEHICLE,
    resolver: zodResolver(vehicleFormSchema(takenPlates)),
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  const close = (): void => {
    guard.release();
    if (navigation.isFocused()) navigation.goBack();
  };
  const save = form.handleSubmit((fields) => {
    dispatch(saveVehicle(id, fields));
    close();
  });
  const remove = (): void => {
    setDeleting(false);
    dispatch(vehicleRemoved(id));
    close();
  };

  return (
    <StackPage
      title={edited ? t.editTitle : t.add}
      footer={<Button testID="save-vehicle" label={common.save} onPress={save} />}
    >
      <VehicleFormFields form={form} plateHint={hasPermits ? t.plateDropsPermits : t.plateHint} />
      {edited && (
        <>
          <Button
            testID="delete-vehicle"
            kind="quiet"
            icon="trash-outline"
            label={t.delete}
            onPress={() => setDeleting(true)}
          />
          <QuestionSheet
            danger
            visible={deleting}
            title={t.deleteTitle(edited.plate)}
            text={hasPermits ? t.deleteText : undefined}
            confirmLabel={common.delete}
            onConfirm={remove}
            onCancel={() => setDeleting(false)}
          />
        </>
      )}
      <DiscardSheet guard={guard} />
    </StackPage>
  );
}
