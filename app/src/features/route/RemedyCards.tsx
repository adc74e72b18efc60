import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useAppDispatch } from '@/app/hooks';
import { Icon, Tappable, Text } from '@/components/ui';
import { corners, makeStyles, sizes, spacing, useColors } from '@/theme';

import type { Remedy } from './remedies';
import { departureChosen, endChosen, stationChosen } from './routeSlice';

interface RemedyCardsProps {
  remedies: readonly Remedy[];
  vehicleId: string | undefined;
  style: ViewStyle;
}

export function RemedyCards({ remedies, vehicleId, style }: RemedyCardsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function take(remedy: Remedy): unknown {
    switch (remedy.kind) {
      case 'addVehicle':
        return navigation.navigate('VehicleForm');
      case 'permit':
        return vehicleId && navigation.navigate('RecordPermit', { vehicleId, permitType: remedy.permitType });
      case 'wait':
        return dispatch(departureChosen(remedy.departMs));
      case 'station':
        return dispatch(stationChosen(remedy.end));
      case 'wholeWay':
        return dispatch(endChosen({ field: 'end', end: remedy.end }));
    }
  }

  return (
    <View style={style}>
      {remedies.map((remedy) => (
        <Tappable
          key={remedy.kind}
          testID={`remedy-${remedy.kind}`}
          onPress={() => take(remedy)}
          style={[styles.card, remedy.kind !== 'wait' && styles.wraps]}
        >
          <Icon name={remedy.icon} color={colors.accent} />
          <View style={styles.words}>
            <Text variant="detail" medium color="accent">
              {remedy.title}
            </Text>
            <Text variant="fine" color="soft">
              {remedy.detail}
            </Text>
          </View>
          {remedies.length === 1 && <Icon name="chevron-forward" size={sizes.iconSmall} color={colors.textSoft} />}
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  wraps: { flexShrink: 1 },
  card: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: corners.surface,
    backgroundColor: colors.field,
  },
  words: { flexGrow: 1, flexShrink: 1 },
}));
