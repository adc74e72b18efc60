import { plateTypeSchema, type VehicleFault, type VehicleFields } from '@bjnav/core/api';
import { energySchema } from '@bjnav/core/rules';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn, useFormState } from 'react-hook-form';
import { Note, Rows, Segmented, Surface, ToggleRow } from '@/components/ui';
import { useStrings } from '@/i18n';
import { PlateField } from './PlateField';
import { strings } from './strings';
import { withPlate } from './vehicleForm';

interface VehicleFormFieldsProps {
  form: UseFormReturn<VehicleFields>;
  plateHint: string;
}

export function VehicleFormFields({ form, plateHint }: VehicleFormFieldsProps): ReactElement {
  const t = useStrings(strings);
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const faultOf = (name: keyof VehicleFields): string | undefined => t.faults[errors[name]?.message as VehicleFault];

  const switchFault = faultOf('nonlocal') ?? faultOf('truck');
  const changePlate = (plate: string): void => {
    const fields = withPlate(form.getValues(), plate);
    for (const name of ['plate', 'plateType', 'energy', 'nonlocal', 'truck'] as const) {
      form.setValue(name, fields[name], { shouldDirty: true });
    }
    if (isSubmitted) void form.trigger();
  };

  return (
    <>
      <Surface>
        <Controller
          control={control}
          name="plate"
          render={({ field: { ref, value } }) => (
            <PlateField
              ref={ref}
              value={value}
              onChange={changePlate}
              hint={plateHint}
              error={errors.plate && value.length === 1 ? t.faults['plate.empty'] : faultOf('plate')}
            />
          )}
        />
        <Controller
          control={control}
          name="plateType"
          render={({ field: { value, onChange } }) => (
            <Segmented
              testID="plate-type"
              label={t.plateType}
              options={plateTypeSchema.options.map((type) => ({ value: type, label: t.plateTypes[type] }))}
              value={value}
              onChange={onChange}
              error={faultOf('plateType')}
            />
          )}
        />
        <Controller
          control={control}
          name="energy"
          render={({ field: { value, onChange } }) => (
            <Segmented
              testID="energy"
              label={t.energy}
              options={energySchema.options.map((energy) => ({ value: energy, label: t.energies[energy] }))}
              value={value}
              onChange={onChange}
              error={faultOf('energy')}
            />
          )}
        />
      </Surface>
      {!!switchFault && <Note tone="restricted" text={switchFault} />}
      <Rows>
        <Controller
          control={control}
          name="nonlocal"
          render={({ field: { value, onChange } }) => (
            <ToggleRow testID="nonlocal" title={t.nonlocal} value={value} onChange={onChange} />
          )}
        />
        <Controller
          control={control}
          name="truck"
          render={({ field: { value, onChange } }) => (
            <ToggleRow testID="truck" title={t.truck} subtitle={t.truckHint} value={value} onChange={onChange} />
          )}
        />
      </Rows>
    </>
  );
}
