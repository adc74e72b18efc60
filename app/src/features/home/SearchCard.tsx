import type { Vehicle } from '@bjnav/core/api';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { VehicleSheet } from '@/features/route/VehicleSheet';
import { PlateBadge } from '@/features/vehicles/PlateBadge';
import { useStrings } from '@/i18n';
import { corners, floating, makeStyles, sizes, spacing, strokes, textIsLarge, useColors } from '@/theme';
import { strings } from './strings';

export function SearchCard({ car, onSearch }: { car: Vehicle | null; onSearch: () => void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const t = useStrings(strings);
  const [picking, setPicking] = useState(false);
  return (
    <View style={styles.card}>
      <Tappable testID="map-search" onPress={onSearch} style={styles.search}>
        <Icon name="search" color={colors.accent} />
        <Text color="soft" numberOfLines={1} style={styles.prompt}>
          {t.search}
        </Text>
      </Tappable>
      {car && !textIsLarge() && (
        <Tappable
          testID="map-vehicle"
          aria-label={t.switchVehicle(car.plate)}
          onPress={() => setPicking(true)}
          style={styles.car}
        >
          <PlateBadge vehicle={car} small />
        </Tappable>
      )}
      <VehicleSheet visible={picking} chosenId={car?.id} onClose={() => setPicking(false)} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    ...floating,
    flexDirection: 'row',
    borderRadius: corners.sheet,
    borderWidth: strokes.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  search: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  prompt: { flex: 1 },
  car: { justifyContent: 'center', paddingHorizontal: spacing.md },
}));
