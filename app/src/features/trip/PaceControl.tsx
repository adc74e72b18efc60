import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GlanceText, Tappable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing } from '@/theme';
import { strings } from './strings';

const PACES = [1, 4, 20];

/** Labels the simulated drive, and sets how fast it runs. */
export function PaceControl({ pace, onChange }: { pace: number; onChange: (pace: number) => void }): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <GlanceText testID="trip-simulated" variant="detail" medium color="onNavy" style={styles.label}>
        {t.simulated}
      </GlanceText>
      <View role="radiogroup" aria-label={t.simulated} style={styles.options}>
        {PACES.map((option) => (
          <Tappable
            key={option}
            testID={`trip-pace-${option}`}
            role="radio"
            aria-checked={option === pace}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.option, option === pace && styles.chosen]}>
              <GlanceText variant="detail" medium center color={option === pace ? 'onFill' : 'softOnNavy'}>
                {t.pace(option)}
              </GlanceText>
            </View>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.navy.raised,
  },
  label: { flexGrow: 1 },
  options: { flexDirection: 'row' },
  target: { minWidth: sizes.target, minHeight: sizes.target, justifyContent: 'center' },
  option: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm, borderRadius: corners.round },
  chosen: { backgroundColor: colors.accentFill },
}));
