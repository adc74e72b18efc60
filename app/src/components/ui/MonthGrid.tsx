import { formatDate, weekdayName } from '@bjnav/core/phrases';
import { beijingDate, weekdayOf } from '@bjnav/core/time';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { firstOfMonth, monthAfter, monthBefore, weeksAround } from '@/helpers/months';
import { useNow } from '@/hooks/useNow';
import { useLanguage, useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing } from '@/theme';
import { RoundButton } from './RoundButton';
import { strings } from './strings';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Dates are Beijing dates, as `2027-01-07`. */
export interface DateChoice {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
}

export function MonthGrid({ value, onChange, min = '0000-01-01', max = '9999-12-31' }: DateChoice): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const lang = useLanguage();
  const today = beijingDate(useNow());
  const [month, setMonth] = useState(firstOfMonth(value));
  const weeks = weeksAround(month);

  const renderDay = (date: string): ReactElement =>
    firstOfMonth(date) === month ? (
      <Tappable
        key={date}
        testID={`day-${date}`}
        role="radio"
        aria-checked={date === value}
        aria-label={formatDate(date, lang)}
        disabled={date < min || date > max}
        onPress={() => onChange(date)}
        style={[styles.day, date === today && styles.today, date === value && styles.chosen]}
      >
        <Text center medium={date === today || date === value} color={date === value ? 'onFill' : 'text'}>
          {Number(date.slice(8))}
        </Text>
      </Tappable>
    ) : (
      <View key={date} style={styles.day} />
    );

  return (
    <View style={styles.grid}>
      <View style={styles.line}>
        <RoundButton
          testID="month-before"
          kind="plain"
          icon="chevron-back"
          label={t.previousMonth}
          disabled={month <= min}
          onPress={() => setMonth(monthBefore(month))}
        />
        <Text medium center aria-live="polite" style={styles.share}>
          {t.month(Number(month.slice(0, 4)), Number(month.slice(5, 7)))}
        </Text>
        <RoundButton
          testID="month-after"
          kind="plain"
          icon="chevron-forward"
          label={t.nextMonth}
          disabled={monthAfter(month) > max}
          onPress={() => setMonth(monthAfter(month))}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {weeks[0].map((date) => (
          <Text key={date} variant="fine" color="soft" center style={styles.share}>
            {weekdayName(weekdayOf(date), lang)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.line}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // Reaches into the gutter, so that seven days are each 44 wide on the narrowest phone.
  grid: { gap: spacing.hair, marginHorizontal: -spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
  day: { flex: 1, minHeight: sizes.target, justifyContent: 'center', borderRadius: corners.control },
  today: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.accentFill },
}));
