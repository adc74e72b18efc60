import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Tappable, Text } from '@/components/ui';
import { corners, floating, makeStyles, sizes, spacing, type Tone, useColors } from '@/theme';

interface MapBannerProps {
  icon: IconName;
  /** Plain white when left out. */
  tone?: Tone;
  text: string;
  lines?: number;
  trailing?: ReactElement | null;
  onPress: () => void;
  testID: string;
}

/** One tappable line that floats on the map. */
export function MapBanner({ icon, tone, text, lines, trailing, ...rest }: MapBannerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable {...rest} style={styles.target}>
      <View style={[styles.banner, tone && { backgroundColor: colors.tone[tone].fill }]}>
        <Icon name={icon} size={sizes.iconSmall} color={tone ? colors.tone[tone].mark : colors.accent} />
        <Text variant="detail" color={tone} numberOfLines={lines} style={styles.text}>
          {text}
        </Text>
        {trailing && <View>{trailing}</View>}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  // Taller than it looks, reaching into the gaps above and below.
  target: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: spacing.xs, marginVertical: -spacing.xs },
  banner: {
    ...floating,
    minHeight: sizes.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.hair,
    paddingHorizontal: spacing.sm + spacing.hair,
    paddingVertical: spacing.sm,
    borderRadius: corners.surface,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
