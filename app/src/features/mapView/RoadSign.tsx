import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { corners, makeStyles, sizes, spacing, strokes } from '@/theme';
import type { SceneSign } from './scene';

/** Like every marker it is centred on its place, so the name sits in one corner of a clear box. */
export function RoadSign({ sign: { text, side } }: { sign: SceneSign }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden collapsable={false} style={[styles.box, styles[side]]}>
      <View style={[styles.plate, side === 'left' ? styles.pointsRight : styles.pointsLeft]}>
        <Text testID="map-sign" variant="detail" medium color="onNavy" numberOfLines={1} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const HALF = 3 * sizes.control;

const useStyles = makeStyles((colors) => ({
  box: { width: 2 * HALF, height: 2 * sizes.target, pointerEvents: 'none' },
  left: { alignItems: 'flex-end', paddingRight: HALF + spacing.md },
  right: { alignItems: 'flex-start', paddingLeft: HALF + spacing.md },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: corners.surface,
    borderWidth: strokes.thin,
    borderColor: colors.navy.text,
    backgroundColor: colors.navy.fill,
  },
  pointsLeft: { borderBottomLeftRadius: 0 },
  pointsRight: { borderBottomRightRadius: 0 },
}));
