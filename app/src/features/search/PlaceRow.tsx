import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type IconName, IconTile, Tappable, Text } from '@/components/ui';
import { makeStyles, sizes, spacing, strokes, type Tone } from '@/theme';

interface PlaceRowProps {
  icon: IconName;
  tone?: Tone;
  name: string;
  /** What was typed, which is marked where the name holds it. */
  query?: string;
  address?: string;
  distance?: string;
  onPress: () => void;
  testID: string;
}

export function PlaceRow({ icon, tone, name, query = '', address, distance, ...rest }: PlaceRowProps): ReactElement {
  const styles = useStyles();
  const from = name.toLowerCase().indexOf(query.toLowerCase());
  const [start, end] = from < 0 ? [0, 0] : [from, from + query.length];
  return (
    <Tappable {...rest} style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text numberOfLines={2} style={styles.name}>
            {name.slice(0, start)}
            <Text medium color="accent">
              {name.slice(start, end)}
            </Text>
            {name.slice(end)}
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
