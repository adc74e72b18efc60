import type { LatLng } from '@bjnav/core/geo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '@/components/ui';
import type { EndField } from '@/features/route/routeSlice';
import type { ChooseEnd } from '@/hooks/useChooseEnd';
import { usePlaceAt } from '@/hooks/usePlaceAt';
import { useStrings } from '@/i18n';
import { spacing } from '@/theme';
import { strings } from './strings';

interface PinSheetProps {
  at: LatLng;
  onChoose: ChooseEnd;
  onClose: () => void;
}

/** Follows a long press on a map, and makes that spot the start or the end. */
export function PinSheet({ at, onChoose, onClose }: PinSheetProps): ReactElement {
  const t = useStrings(strings);
  const place = usePlaceAt(at);
  const choose = (field: EndField) => () => {
    onClose();
    onChoose(field, place);
  };
  return (
    <Sheet visible title={place.name} onClose={onClose} testID="pin-sheet">
      {!!place.address && (
        <Text variant="detail" color="soft">
          {place.address}
        </Text>
      )}
      <View style={styles.choices}>
        <Button kind="quiet" label={t.startHere} onPress={choose('start')} style={styles.choice} />
        <Button icon="navigate" label={t.goHere} onPress={choose('end')} style={styles.choice} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1 },
});
