import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type IconName, IconTile, Tappable, Text } from '@/components/ui';
import { makeStyles, sizes, spacing, strokes, type Tone } from '@/theme';

interface PlaceRowProps {
  icon: IconName;
  tone?: Tone;
  name: string;
  address?: string;
  distance?: string;
  onPress: () => void;
  testID: string;
}

export function PlaceRow({ icon, tone, name, address, distance, ...rest }: PlaceRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Tappable {...rest} style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="fine" color="soft">
            {distance}
          </Text>
        </View>
        {!!address && (
          <Text variant="detail" color="soft" numberOfLines={2}>
            {address}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  words: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: spacing.sm + spacing.hair,
    borderBottomWidth: strokes.thin,
    borderColor: colors.border,
  },
}));
