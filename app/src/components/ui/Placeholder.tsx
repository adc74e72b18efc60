import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { commonStrings, useStrings } from '@/i18n';
import { corners, makeStyles, opacities, sizes, spacing, timing } from '@/theme';

interface PlaceholderProps {
  count?: number;
  height?: number;
  testID?: string;
}

/** Pulsing blocks that stand where data will be. */
export function Placeholder({ count = 3, height = sizes.row, testID = 'placeholder' }: PlaceholderProps): ReactElement {
  const styles = useStyles();
  const common = useStrings(commonStrings);
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const fades = [opacities.disabled, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: timing.pulseMs, useNativeDriver: false }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View
      testID={testID}
      accessible
      role="progressbar"
      aria-label={common.loading}
      style={[styles.stack, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  stack: { gap: spacing.sm },
  block: { borderRadius: corners.surface, backgroundColor: colors.border, opacity: opacities.pressed },
}));
