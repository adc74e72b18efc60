import type { PermitOffer, Vehicle } from '@bjnav/core/api';
import { formatDay } from '@bjnav/core/phrases';
import type { PermitType } from '@bjnav/core/rules';
import { addDays } from '@bjnav/core/time';
import { type ReactElement, useState } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Button, ChoiceRow, DateField, Labelled, Rows, Segmented, Surface, Text } from '@/components/ui';
import { FailureNote } from '@/features/account/FailureNote';
import { PermitTypeChoice } from '@/features/vehicles/PermitTypeChoice';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRequest } from '@/hooks/useRequest';
import { useLanguage } from '@/i18n';
import { newId } from '@/lib/newId';
import { useStackNavigation } from '@/navigation/routes';
import { LinkPrompt } from './LinkPrompt';
import { selectLinked } from './permitsSlice';
import { submitApplication } from './permitThunks';
import { strings } from './strings';

interface ApplicationFormProps {
  vehicles: Vehicle[];
  firstPlate: string;
  offer: PermitOffer;
  onOfferChanged: () => void;
}

interface Choices {
  /** Not the vehicle's id, which an upload may change. */
  plate: string;
  permitType: PermitType;
  requestedStart?: string;
  days?: number;
  requestId: string;
}

export function ApplicationForm({ vehicles, firstPlate, offer, onOfferChanged }: ApplicationFormProps): ReactElement {
  const lang = useLanguage();
  const t = strings[lang];
  const navigation = useStackNavigation();
  const linked = useAppSelector(selectLinked);
  const resultsOn = useAppSelector(({ permits }) => permits.resultsOn);
  const permission = useNotificationPermission();
  const request = useRequest(submitApplication);
  const [choices, setChoices] = useState<Choices>(() => ({
    plate: firstPlate,
    permitType: 'withinSixRing',
    requestId: newId(),
  }));
  // Sending the same choices again is a retry. Other choices are another application.
  const choose = (change: Partial<Choices>): void => setChoices({ ...choices, ...change, requestId: newId() });

  const { permitType, requestId } = choices;
  const vehicle = vehicles.find(({ plate }) => plate === choices.plate) ?? vehicles[0];
  const requestedStart = offer.startDates.find((date) => date === choices.requestedStart) ?? offer.startDates[0];
  const days = offer.days.find((count) => count === choices.days) ?? offer.days[0];

  async function submit(): Promise<void> {
    const { value, error } = await request.run({ vehicleId: vehicle.id, permitType, requestedStart, days, requestId });
    if (error?.code === 'not_on_offer') onOfferChanged();
    if (!value || !navigation.isFocused()) return;
    navigation.replace('PermitDetail', { applicationId: value.id });
    if (resultsOn) await permission.request();
  }

  return (
    <>
      <Labelled label={t.vehicle} hint={vehicle.ownerId ? undefined : t.vehicleUploads}>
        <Rows role="radiogroup" aria-label={t.vehicle}>
          {vehicles.map(({ id, plate }) => (
            <ChoiceRow key={id} title={plate} selected={id === vehicle.id} onPress={() => choose({ plate })} />
          ))}
        </Rows>
      </Labelled>
      <PermitTypeChoice
        testID="application-type"
        value={permitType}
        onChange={(value) => choose({ permitType: value })}
      />
      <Surface>
        <DateField
          testID="application-start"
          label={t.startDate}
          value={requestedStart}
          min={offer.startDates[0]}
          max={offer.startDates.at(-1)}
          onChange={(value) => choose({ requestedStart: value })}
        />
        {offer.days.length > 1 ? (
          <Segmented
            testID="application-days"
            label={t.days}
            options={offer.days.map((value) => ({ value, label: t.dayCount(value) }))}
            value={days}
            onChange={(value) => choose({ days: value })}
          />
        ) : (
          <Labelled label={t.days}>
            <Text>{t.term(t.dayCount(days), formatDay(addDays(requestedStart, days - 1), lang))}</Text>
          </Labelled>
        )}
      </Surface>
      <LinkPrompt />
      <FailureNote error={request.error} words={t.refusals} onRetry={submit} />
      <Button testID="submit-application" label={t.submit} busy={request.busy} disabled={!linked} onPress={submit} />
    </>
  );
}
