import { addDays, beijingDate } from '@bjnav/core/time';
import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Button, DateField, Note, StackPage, Surface, Text } from '@/components/ui';
import { selectOfficialPermits } from '@/features/permits/permitsSlice';
import { StatementLine } from '@/features/statement/StatementLine';
import { PermitTypeChoice } from '@/features/vehicles/PermitTypeChoice';
import { PlateBadge } from '@/features/vehicles/PlateBadge';
import { strings } from '@/features/vehicles/strings';
import { replaces } from '@/features/vehicles/traits';
import { permitRecorded, selectVehicle } from '@/features/vehicles/vehiclesSlice';
import { useNow } from '@/hooks/useNow';
import { commonStrings, useStrings } from '@/i18n';
import { newId } from '@/lib/newId';
import type { ScreenProps } from '@/navigation/routes';

const PERMIT_DAYS = 7;

const fullTermFrom = (from: string): { from: string; to: string } => ({ from, to: addDays(from, PERMIT_DAYS - 1) });

export function RecordPermitScreen({ navigation, route: { params } }: ScreenProps<'RecordPermit'>): ReactElement {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const vehicle = useAppSelector((state) => selectVehicle(state, params.vehicleId));
  const today = beijingDate(useNow());
  const [type, setType] = useState(params.permitType ?? 'withinSixRing');
  const [{ from, to }, setTerm] = useState(fullTermFrom(today));

  const covered = useAppSelector((state) =>
    selectOfficialPermits(state, params.vehicleId).some((official) => replaces(official, { from, to })),
  );

  const save = (): void => {
    if (!navigation.isFocused()) return;
    dispatch(permitRecorded({ id: newId(), vehicleId: params.vehicleId, type, from, to }));
    navigation.goBack();
  };

  return (
    <StackPage
      title={t.holdPermit}
      footer={<Button testID="save-permit" label={common.save} disabled={!vehicle || covered} onPress={save} />}
    >
      {vehicle && <PlateBadge vehicle={vehicle} />}
      <PermitTypeChoice testID="held" value={type} onChange={setType} />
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
      {covered && <Note tone="caution" text={t.officialCovers} />}
      {to < today && <Note tone="caution" text={t.alreadyOver} />}
      <Text variant="detail" color="soft">
        {t.selfReportedText}
      </Text>
      <StatementLine />
    </StackPage>
  );
}
