import { formatDay, formatMoment, weekdayName } from '@bjnav/core/phrases';
import type { VehicleTraits } from '@bjnav/core/rules';
import { beijingClock, beijingDate, HOUR_MS, startOfDay, weekdayOf } from '@bjnav/core/time';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '@/components/ui';
import { useHeight } from '@/hooks/useHeight';
import { useNow } from '@/hooks/useNow';
import { useRulebook } from '@/hooks/useRulebook';
import { useLanguage, useStrings } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { DayBans } from './DayBans';
import { strings } from './strings';
import { TimeCell } from './TimeCell';
import { markBetween, notBefore, STEP_MS, weekFor } from './week';

const STEPS_AN_HOUR = HOUR_MS / STEP_MS;

interface DepartureSheetProps {
  vehicle: VehicleTraits | null;
  /** Null is now. */
  departMs: number | null;
  onChoose: (departMs: number | null) => void;
  onClose: () => void;
}

export function DepartureSheet({ vehicle, departMs, onChoose, onClose }: DepartureSheetProps): ReactElement {
  const t = useStrings(strings);
  const lang = useLanguage();
  const nowMs = useNow();
  const { rulebook } = useRulebook();
  const { days, constant } = useMemo(() => weekFor(rulebook, vehicle, nowMs), [rulebook, vehicle, nowMs]);
  const [wantedMs, setWantedMs] = useState(departMs ?? nowMs);
  // The sheet never shrinks, which would move the grid from under the finger.
  const [minHeight, measureNotes] = useHeight();

  const earliestMs = notBefore(nowMs, nowMs);
  const pickedMs = notBefore(nowMs, wantedMs);
  const day = days.find(({ startMs }) => startMs === startOfDay(pickedMs)) ?? days[0];
  const hourMs = pickedMs - (pickedMs % HOUR_MS);
  const stepsMs = Array.from({ length: STEPS_AN_HOUR }, (_, step) => hourMs + step * STEP_MS);

  const footer = (
    <View style={styles.answers}>
      <Button testID="depart-now" kind="quiet" label={t.leaveNow} onPress={() => onChoose(null)} />
      <Button
        testID="depart-confirm"
        label={t.leaveAt(formatMoment(pickedMs, nowMs, lang))}
        onPress={() => onChoose(pickedMs)}
        style={styles.confirm}
      />
    </View>
  );
  return (
    <Sheet visible title={t.title} onClose={onClose} footer={footer} testID="departure-sheet">
      <View style={styles.pickers}>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t.day}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.days}
        >
          {days.map(({ startMs, mark }, index) => {
            const date = beijingDate(startMs);
            const weekday = index === 0 ? t.today : weekdayName(weekdayOf(date), lang);
            return (
              <TimeCell
                key={startMs}
                caption={weekday}
                label={String(Number(date.slice(8)))}
                name={`${weekday} ${formatDay(date, lang)}`}
                mark={mark}
                selected={startMs === day.startMs}
                onPress={() => setWantedMs(startMs + pickedMs - day.startMs)}
                style={styles.day}
              />
            );
          })}
        </ScrollView>
        <Text variant="fine" color="soft">
          {t.hour}
        </Text>
        <View role="radiogroup" aria-label={t.hour} style={styles.grid}>
          {day.hours.map(({ startMs, mark }) => (
            <TimeCell
              key={startMs}
              label={beijingClock(startMs).slice(0, 2)}
              name={beijingClock(startMs)}
              mark={mark}
              selected={startMs === hourMs}
              disabled={startMs + HOUR_MS <= earliestMs}
              onPress={() => setWantedMs(startMs)}
              style={styles.sixth}
            />
          ))}
        </View>
        <Text variant="fine" color="soft">
          {t.minute}
        </Text>
        <View role="radiogroup" aria-label={t.minute} style={styles.grid}>
          {stepsMs.map((stepMs) => (
            <TimeCell
              key={stepMs}
              label={beijingClock(stepMs).slice(2)}
              name={beijingClock(stepMs)}
              mark={markBetween(day.bans, stepMs, stepMs + STEP_MS)}
              selected={stepMs === pickedMs}
              disabled={stepMs < earliestMs}
              onPress={() => setWantedMs(stepMs)}
              style={styles.sixth}
            />
          ))}
        </View>
      </View>
      <View onLayout={measureNotes} style={[styles.notes, { minHeight }]}>
        {vehicle && rulebook && <DayBans bans={day.bans} constant={constant} />}
        {vehicle?.permits.some(({ simulated, to }) => simulated && to >= beijingDate(nowMs)) && (
          <Text variant="detail" color="caution">
            {t.simulated}
          </Text>
        )}
        {!(vehicle && rulebook?.unreadableRules === 0) && (
          <Text variant="detail" color="caution">
            {vehicle ? t.noRules : t.noVehicle}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: spacing.xs },
  days: { flexGrow: 1 },
  day: { flexGrow: 1, minWidth: sizes.tightTarget, minHeight: sizes.row },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  sixth: { width: '16.66%' },
  notes: { gap: spacing.sm },
  answers: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  confirm: { flex: 1 },
});
