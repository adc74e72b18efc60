import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { corners, makeStyles, sizes, spacing, strokes } from '@/theme';
import type { SceneSign } from './scene';

export const SIGN_WIDTH = 3 * sizes.target;

/** Which corner of the sign points at its junction, and from how far. */
export const SIGN_PLACES = {
  left: { anchor: 'bottom-right', offset: [-spacing.md, -spacing.lg] },
  right: { anchor: 'bottom-left', offset: [spacing.md, -spacing.lg] },
} satisfies Record<SceneSign['side'], { anchor: `bottom-${SceneSign['side']}`; offset: [number, number] }>;

export function RoadSign({ sign: { text, side } }: { sign: SceneSign }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.plate, styles[side]]}>
      <Text testID="map-sign" variant="detail" medium color="onNavy" numberOfLines={2} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: {
    maxWidth: SIGN_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: corners.surface,
    borderWidth: strokes.thin,
    borderColor: colors.navy.text,
    backgroundColor: colors.navy.fill,
  },
  left: { borderBottomRightRadius: 0 },
  right: { borderBottomLeftRadius: 0 },
}));
