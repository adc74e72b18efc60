import type { Vehicle } from '@bjnav/core/api';
import type { ReactElement } from 'react';
import { useAppDispatch } from '@/app/hooks';
import { Button, Surface, Text } from '@/components/ui';
import { PlateBadge } from '@/features/vehicles/PlateBadge';
import { useStrings } from '@/i18n';
import { strings } from './strings';
import { giveToAccount } from './vehicleSync';

export function UploadOffer({ vehicles, onDone }: { vehicles: Vehicle[]; onDone: () => void }): ReactElement {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const upload = (): void => {
    dispatch(giveToAccount(vehicles.map(({ id }) => id)));
    onDone();
  };
  return (
    <>
      <Surface>
        {vehicles.map((vehicle) => (
          <PlateBadge key={vehicle.id} vehicle={vehicle} />
        ))}
        <Text color="soft">{t.uploadText}</Text>
      </Surface>
      <Button testID="upload-vehicles" label={t.uploadYes} onPress={upload} />
      <Button testID="keep-vehicles" kind="quiet" label={t.uploadNo} onPress={onDone} />
    </>
  );
}
