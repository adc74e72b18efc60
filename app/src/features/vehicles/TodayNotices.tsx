import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Note, Text, TONE_ICONS } from '@/components/ui';
import { useStrings } from '@/i18n';
import { corners, spacing, type Tone, useColors } from '@/theme';
import type { Notice, Today } from './today';
import { todayStrings } from './todayStrings';

interface Group {
  binds: Notice['binds'];
  tone: Tone;
  icon: IconName;
}

/** Red is kept for what would be fined at this minute. */
const GROUPS: Group[] = [
  { binds: 'now', tone: 'restricted', icon: TONE_ICONS.restricted },
  { binds: 'perhaps', tone: 'caution', icon: TONE_ICONS.caution },
  { binds: 'later', tone: 'neutral', icon: 'time' },
];

function NoticeGroup({ binds, tone, icon, notices }: Group & { notices: Notice[] }): ReactElement | null {
  const t = useStrings(todayStrings);
  const { fill, mark } = useColors().tone[tone];
  if (notices.length === 0) return null;
  return (
    <View testID={`notices-${binds}`} style={[styles.group, { backgroundColor: fill }]}>
      <View style={styles.heading}>
        <Icon name={icon} color={mark} />
        <Text medium color={tone} style={styles.shrinks}>
          {t.binds[binds]}
        </Text>
      </View>
      {notices.map(({ id, title, text }) => (
        <View key={id + title} accessible>
          <Text variant="detail" medium>
            {title}
          </Text>
          <Text variant="detail" color="soft">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TodayNotices({ today: { headline, notices } }: { today: Today }): ReactElement {
  if (notices.length === 0) return <Note tone={headline.tone} title={headline.text} />;
  return (
    <View style={styles.groups}>
      {GROUPS.map((group) => (
        <NoticeGroup key={group.binds} {...group} notices={notices.filter(({ binds }) => binds === group.binds)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.sm },
  group: { gap: spacing.sm, padding: spacing.md, borderRadius: corners.surface },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinks: { flexShrink: 1 },
});
