import { MAX_VEHICLES } from '@bjnav/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Button, Empty, Note, OfflineNote, Retry, Surface, TabPage } from '@/components/ui';
import { StatementLine } from '@/features/statement/StatementLine';
import { strings } from '@/features/vehicles/strings';
import { VehicleEntry } from '@/features/vehicles/VehicleEntry';
import { selectVehicles } from '@/features/vehicles/vehiclesSlice';
import { useRulebook } from '@/hooks/useRulebook';
import { useStrings } from '@/i18n';

export function VehiclesScreen(): ReactElement {
  const t = useStrings(strings);
  const navigation = useNavigation();
  const vehicles = useAppSelector(selectVehicles);
  const { rulebook, loading, error, retry } = useRulebook();
  const add = { testID: 'add-vehicle', label: t.add, onPress: () => navigation.navigate('VehicleForm') };

  return (
    <TabPage testID="vehicles" title={t.title} subtitle={t.subtitle}>
      {vehicles.length === 0 ? (
        <Surface>
          <Empty icon="car-outline" title={t.emptyTitle} text={t.emptyText} action={add} />
        </Surface>
      ) : (
        <>
          {!rulebook && !loading && <Retry error={error} text={t.rulesMissing} onRetry={retry} />}
          {rulebook && !!error && <OfflineNote text={t.savedRules} />}
          {vehicles.map((vehicle) => (
            <VehicleEntry key={vehicle.id} vehicle={vehicle} loading={loading} />
          ))}
          <StatementLine />
          {vehicles.length < MAX_VEHICLES ? (
            <Button {...add} icon="add" />
          ) : (
            <Note tone="neutral" text={t.full(MAX_VEHICLES)} />
          )}
        </>
      )}
    </TabPage>
  );
}
