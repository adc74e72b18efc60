import type { MapStamp } from '@bjnav/core/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GlanceText } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/i18n';
import { corners, makeStyles, spacing } from '@/theme';
import { mapNote } from './mapNote';
import type { Insets } from './scene';
import { strings } from './strings';

export function MapCredit({ maps, insets }: { maps: MapStamp[]; insets: Insets }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const note = mapNote(maps, useNow(), t);
  return (
    <View style={[styles.corner, { left: insets.left, right: insets.right, bottom: insets.bottom }]}>
      {note && (
        <GlanceText testID="map-note" variant="fine" medium color="caution" style={[styles.tag, styles.note]}>
          {note}
        </GlanceText>
      )}
      <GlanceText testID="map-credit" variant="fine" color="soft" style={styles.tag}>
        {t.credit}
      </GlanceText>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  corner: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.hair,
    padding: spacing.xs,
    pointerEvents: 'none',
  },
  tag: {
    paddingHorizontal: spacing.xs,
    borderRadius: corners.small,
    overflow: 'hidden',
    backgroundColor: colors.map.veil,
  },
  note: { backgroundColor: colors.tone.caution.fill },
}));
