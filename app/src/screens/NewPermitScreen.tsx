import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Empty, Placeholder, StackPage } from '@/components/ui';
import { selectSignedIn } from '@/features/account/accountSlice';
import { FailureNote } from '@/features/account/FailureNote';
import { MembersOnly } from '@/features/account/MembersOnly';
import { ApplicationForm } from '@/features/permits/ApplicationForm';
import { LinkPrompt } from '@/features/permits/LinkPrompt';
import { selectLink, selectLinked } from '@/features/permits/permitsSlice';
import { readOffer } from '@/features/permits/permitThunks';
import { SimulationNote } from '@/features/permits/SimulationNote';
import { strings } from '@/features/permits/strings';
import { StatementLine } from '@/features/statement/StatementLine';
import { selectChosenVehicle, selectVehicles } from '@/features/vehicles/vehiclesSlice';
import { useLoad } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function NewPermitScreen({ navigation, route }: ScreenProps<'NewPermit'>): ReactElement {
  const t = useStrings(strings);
  const link = useAppSelector(selectLink);
  const offer = useLoad(
    readOffer,
    useAppSelector((state) => selectSignedIn(state) && selectLinked(state)),
  );
  const chosenId = useAppSelector((state) => route.params?.vehicleId ?? selectChosenVehicle(state)?.id);
  const vehicles = useAppSelector(selectVehicles).filter(({ nonlocal }) => nonlocal);
  const first = vehicles.find(({ id }) => id === chosenId) ?? vehicles.at(0);
  const addVehicle = {
    testID: 'add-permit-vehicle',
    label: t.addVehicle,
    onPress: () => navigation.navigate('VehicleForm'),
  };

  return (
    <StackPage testID="new-permit-screen" title={t.newApplication}>
      <MembersOnly>
        {link?.simulated && <SimulationNote />}
        <FailureNote error={offer.error} words={t.refusals} onRetry={offer.run} />
        {!first && <Empty icon="car" title={t.noVehicleTitle} text={t.noVehicleText} action={addVehicle} />}
        {first && !offer.value && (offer.busy ? <Placeholder /> : <LinkPrompt />)}
        {first && offer.value && (
          <ApplicationForm
            vehicles={vehicles}
            firstPlate={first.plate}
            offer={offer.value}
            onOfferChanged={offer.run}
          />
        )}
        <StatementLine />
      </MembersOnly>
    </StackPage>
  );
}
