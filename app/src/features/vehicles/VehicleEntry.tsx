import type { Vehicle } from '@bjnav/core/api';
import type { Rulebook } from '@bjnav/core/rules';
import { addDays, beijingDate } from '@bjnav/core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Button, Pill, Placeholder, RoundButton, Row, Rows, Text } from '@/components/ui';
import { PermitCard } from '@/features/permits/PermitCard';
import { StatementLine } from '@/features/statement/StatementLine';
import { useNow } from '@/hooks/useNow';
import { useLanguage, useStrings } from '@/i18n';
import { spacing, textIsLarge } from '@/theme';
import { PlateBadge } from './PlateBadge';
import { RecordedPermitRow } from './RecordedPermitRow';
import { strings } from './strings';
import { todayFor } from './today';
import { TodayNotices } from './TodayNotices';
import { selectStandingPermits, selectTraits } from './traits';
import { selectChosenVehicle, selectVehicles, vehicleChosen } from './vehiclesSlice';

const DAYS_SHOWN_EXPIRED = 3;

interface VehicleEntryProps {
  vehicle: Vehicle;
  rulebook: Rulebook | null;
  loading: boolean;
}

export function VehicleEntry({ vehicle, rulebook, loading }: VehicleEntryProps): ReactElement {
  const t = useStrings(strings);
  const lang = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const { id: vehicleId, nonlocal } = vehicle;
  const traits = useAppSelector((state) => selectTraits(state, vehicleId));
  const today = beijingDate(nowMs);
  const recorded = useAppSelector((state) => selectStandingPermits(state, vehicleId)).filter(
    ({ to }) => addDays(to, DAYS_SHOWN_EXPIRED) >= today,
  );
  const inUse = useAppSelector((state) => selectChosenVehicle(state)?.id === vehicleId);
  const oneOfSeveral = useAppSelector((state) => selectVehicles(state).length > 1);
  const kinds = [nonlocal ? t.visitor : t.local, t.energies[vehicle.energy], ...(vehicle.truck ? [t.truck] : [])];

  return (
    <View testID="vehicle" style={styles.entry}>
      <Rows>
        <View style={styles.summary}>
          <View style={styles.header}>
            <View style={styles.identity}>
              <PlateBadge vehicle={vehicle} small={textIsLarge()} />
              {oneOfSeveral && inUse && <Pill tone="info" label={t.inUse} />}
              <Text variant="detail" color="soft" style={styles.kinds}>
                {kinds.join(' · ')}
              </Text>
            </View>
            <RoundButton
              testID="edit-vehicle"
              kind="tinted"
              icon="create-outline"
              label={t.edit(vehicle.plate)}
              onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
            />
          </View>
          {rulebook && traits && <TodayNotices today={todayFor(rulebook, traits, nowMs, lang)} />}
          {!rulebook && loading && <Placeholder count={2} />}
          <StatementLine />
        </View>
        {!inUse && (
          <Button testID="use-vehicle" kind="link" label={t.use} onPress={() => dispatch(vehicleChosen(vehicleId))} />
        )}
        {recorded.map((permit) => (
          <RecordedPermitRow key={permit.id} permit={permit} today={today} />
        ))}
        {nonlocal && (
          <Row
            testID="hold-permit"
            icon="add"
            title={recorded.length > 0 ? t.holdAnother : t.holdPermit}
            subtitle={recorded.length > 0 ? undefined : t.holdPermitHint}
            onPress={() => navigation.navigate('RecordPermit', { vehicleId })}
          />
        )}
      </Rows>
      <PermitCard vehicle={vehicle} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm, marginBottom: spacing.sm },
  summary: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', gap: spacing.sm },
  identity: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  kinds: { width: '100%' },
});
