import type { PermitType } from '@bjnav/core/rules';
import { addDays, beijingDate } from '@bjnav/core/time';
import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Button, ChoiceRow, DateField, Note, Rows, StackPage, Surface, Text } from '@/components/ui';
import { StatementLine } from '@/features/statement/StatementLine';
import { PlateBadge } from '@/features/vehicles/PlateBadge';
import { strings } from '@/features/vehicles/strings';
import { permitRecorded, selectVehicle } from '@/features/vehicles/vehiclesSlice';
import { useNow } from '@/hooks/useNow';
import { commonStrings, useStrings } from '@/i18n';
import { newId } from '@/lib/newId';
import type { ScreenProps } from '@/navigation/routes';

const PERMIT_DAYS = 7;
const TYPES: PermitType[] = ['withinSixRing', 'sixRing'];

const fullTermFrom = (from: string): { from: string; to: string } => ({ from, to: addDays(from, PERMIT_DAYS - 1) });

export function RecordPermitScreen({ navigation, route: { params } }: ScreenProps<'RecordPermit'>): ReactElement {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const vehicle = useAppSelector((state) => selectVehicle(state, params.vehicleId));
  const today = beijingDate(useNow());
  const [type, setType] = useState(params.permitType ?? TYPES[0]);
  const [{ from, to }, setTerm] = useState(fullTermFrom(today));

  const save = (): void => {
    if (!navigation.isFocused()) return;
    dispatch(permitRecorded({ id: newId(), vehicleId: params.vehicleId, type, from, to }));
    navigation.goBack();
  };

  return (
    <StackPage
      title={t.holdPermit}
      footer={<Button testID="save-permit" label={common.save} disabled={!vehicle} onPress={save} />}
    >
      {vehicle && <PlateBadge vehicle={vehicle} />}
      <Rows role="radiogroup" aria-label={t.permitType}>
        {TYPES.map((option) => (
          <ChoiceRow
            key={option}
            testID={`held-${option}`}
            title={t.permitTypes[option]}
            subtitle={t.permitAreas[option]}
            selected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </Rows>
      <Surface>
        <DateField
          testID="permit-from"
          label={t.firstDay}
          value={from}
          onChange={(date) => setTerm(fullTermFrom(date))}
        />
        <DateField
          testID="permit-to"
          label={t.lastDay}
          hint={t.permitLength(PERMIT_DAYS)}
          value={to}
          min={from}
          max={fullTermFrom(from).to}
          onChange={(date) => setTerm({ from, to: date })}
        />
      </Surface>
      {to < today && <Note tone="caution" text={t.alreadyOver} />}
      <Text variant="detail" color="soft">
        {t.selfReportedText}
      </Text>
      <StatementLine />
    </StackPage>
  );
}
