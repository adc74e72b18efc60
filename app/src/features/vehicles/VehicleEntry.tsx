import type { Vehicle } from '@bjnav/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Button, Pill, Placeholder, RoundButton, Row, Rows, Text } from '@/components/ui';
import { PermitCard } from '@/features/permits/PermitCard';
import { useToday } from '@/hooks/useToday';
import { useStrings } from '@/i18n';
import { spacing, textIsLarge } from '@/theme';
import { PlateBadge } from './PlateBadge';
import { strings } from './strings';
import { TodayNotices } from './TodayNotices';
import { selectChosenVehicle, selectVehicles, vehicleChosen } from './vehiclesSlice';

interface VehicleEntryProps {
  vehicle: Vehicle;
  loading: boolean;
}

export function VehicleEntry({ vehicle, loading }: VehicleEntryProps): ReactElement {
  const t = useStrings(strings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { id: vehicleId, nonlocal } = vehicle;
  const today = useToday(vehicleId);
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
          {today && <TodayNotices today={today} />}
          {!today && loading && <Placeholder count={2} />}
        </View>
        {today?.tailDay && (
          <Row testID="tail-day" icon="calendar" title={today.tailDay.title} subtitle={today.tailDay.text} />
        )}
        {!inUse && (
          <Button testID="use-vehicle" kind="link" label={t.use} onPress={() => dispatch(vehicleChosen(vehicleId))} />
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
