import type { Closure, Period } from '@bjnav/core/rules';
import { beijingClock, startOfDay } from '@bjnav/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TONE_ICONS } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { spacing, useColors } from '@/theme';
import { strings } from './strings';
import type { DayBan } from './week';

const hoursOf = ({ fromMs, toMs }: Period): string =>
  `${beijingClock(fromMs)}-${toMs === startOfDay(toMs) ? '24:00' : beijingClock(toMs)}`;

interface DayBansProps {
  bans: readonly DayBan[];
  constant: readonly Closure[];
}

/** Says in words what the marked hours stand for, and what binds the car whatever the hour. */
export function DayBans({ bans, constant }: DayBansProps): ReactElement {
  const t = useStrings(strings);
  return (
    <View testID="day-bans" style={styles.list}>
      {bans.map(({ closure, periods }) => (
        <BanLine
          key={closure.ruleId}
          closure={closure}
          hours={periods.map(hoursOf).join(', ')}
          certain={periods.every(({ certain }) => certain)}
        />
      ))}
      {constant.map((closure) => (
        <BanLine key={closure.ruleId} closure={closure} hours={t.anyTime} certain={closure.periods[0].certain} />
      ))}
      {bans.length + constant.length === 0 && (
        <Text variant="detail" color="soft">
          {t.noTimedBan}
        </Text>
      )}
    </View>
  );
}

function BanLine({ closure, hours, certain }: { closure: Closure; hours: string; certain: boolean }): ReactElement {
  const t = useStrings(strings);
  const lang = useLanguage();
  const tone = certain ? 'restricted' : 'caution';
  return (
    <View style={styles.line}>
      <Icon name={TONE_ICONS[tone]} color={useColors().tone[tone].mark} />
      <Text variant="detail" color="soft" style={styles.words}>
        <Text variant="detail" medium color={tone}>
          {hours}
        </Text>
        {['', closure.title[lang], certain ? closure.zoneName[lang] : t.marks.caution].join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  words: { flex: 1 },
});
