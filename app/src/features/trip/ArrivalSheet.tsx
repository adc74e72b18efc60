import { formatDistance, formatDuration } from '@bjnav/core/phrases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Button, IconTile, Sheet, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { spacing } from '@/theme';
import { strings } from './strings';
import { arrivalSeen, selectArrival } from './tripSlice';

export function ArrivalSheet(): ReactElement | null {
  const t = useStrings(strings);
  const lang = useLanguage();
  const dispatch = useAppDispatch();
  const arrival = useAppSelector(selectArrival);
  if (!arrival) return null;
  const close = (): void => void dispatch(arrivalSeen());
  return (
    <Sheet
      visible
      testID="trip-arrived"
      title={arrival.simulated ? t.simulationOver : t.arrived}
      onClose={close}
      footer={<Button testID="trip-done" label={t.done} onPress={close} />}
    >
      <View style={styles.row}>
        <IconTile name="flag" />
        <View style={styles.words}>
          <Text variant="title">{arrival.label}</Text>
          <Text color="soft">
            {t.driven(formatDistance(arrival.distanceM, lang), formatDuration(arrival.durationS, lang))}
          </Text>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
