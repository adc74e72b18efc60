import type { VehicleFields } from '@bjnav/core/api';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '@/components/ui';
import { corners, spacing, strokes, useColors } from '@/theme';

interface PlateBadgeProps {
  vehicle: Pick<VehicleFields, 'plate' | 'plateType'>;
  small?: boolean;
}

/** A plate in its real colours: white on blue, black on yellow, or black on white fading to green. */
export function PlateBadge({ vehicle: { plate, plateType }, small }: PlateBadgeProps): ReactElement {
  const { top, bottom, text: color } = useColors().plate[plateType];
  const paint = useId();
  return (
    <View testID="plate" style={styles.plate}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={paint} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={top} />
            <Stop offset="0.8" stopColor={bottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${paint})`} />
      </Svg>
      <View style={[styles.rim, !small && styles.roomy, { borderColor: color }]}>
        <Text variant={small ? 'detail' : 'heading'} medium style={[styles.letters, { color }]}>
          {plate[0]}
          <Text variant={small ? 'detail' : 'heading'} medium style={[styles.beforeGap, { color }]}>
            {plate[1]}
          </Text>
          {plate.slice(2)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignSelf: 'flex-start', borderRadius: corners.small, overflow: 'hidden' },
  rim: { margin: spacing.hair, paddingHorizontal: spacing.xs, borderWidth: strokes.thin, borderRadius: corners.small },
  roomy: { paddingHorizontal: spacing.sm, paddingVertical: spacing.hair },
  letters: { letterSpacing: strokes.thin },
  beforeGap: { letterSpacing: spacing.sm },
});
