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
  const detail = [distance, address].filter(Boolean).join(' · ');
  return (
    <Tappable {...rest} style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <View style={styles.words}>
        <Text numberOfLines={2}>{name}</Text>
        {!!detail && (
          <Text variant="detail" color="soft" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: spacing.sm + spacing.hair,
    borderBottomWidth: strokes.thin,
    borderColor: colors.border,
  },
}));
