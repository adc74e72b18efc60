import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, makeStyles, sizes, spacing } from '@/theme';

/** Drawn, because the web's `Switch` is an input, and a control may not hold another. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: sizes.target, padding: spacing.hair, borderRadius: corners.round, backgroundColor: colors.control },
  on: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    borderRadius: corners.round,
    backgroundColor: colors.onFill,
  },
}));
