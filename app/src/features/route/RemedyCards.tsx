import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '@/app/hooks';
import { Icon, Tappable, Text } from '@/components/ui';
import { corners, makeStyles, sizes, spacing, useColors } from '@/theme';
import { CardStrip } from './CardStrip';
import type { Remedy } from './remedies';
import { departureChosen, endChosen, stationChosen } from './routeSlice';

interface RemedyCardsProps {
  remedies: readonly Remedy[];
  vehicleId: string | undefined;
}

export function RemedyCards({ remedies, vehicleId }: RemedyCardsProps): ReactElement {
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
    <CardStrip>
      {remedies.map((remedy) => (
        <Tappable key={remedy.kind} testID={`remedy-${remedy.kind}`} onPress={() => take(remedy)} style={styles.card}>
          <Icon name={remedy.icon} color={colors.accent} />
          <View style={styles.words}>
            <Text variant="detail" medium color="accent">
              {remedy.title}
            </Text>
            <Text variant="fine" color="soft">
              {remedy.detail}
            </Text>
          </View>
          <Icon name="chevron-forward" size={sizes.iconSmall} color={colors.textSoft} />
        </Tappable>
      ))}
    </CardStrip>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexGrow: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: corners.surface,
    backgroundColor: colors.field,
  },
  words: { flexGrow: 1 },
}));
