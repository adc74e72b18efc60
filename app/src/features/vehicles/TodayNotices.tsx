import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Note, Text, TONE_ICONS } from '@/components/ui';
import { spacing, useColors } from '@/theme';
import type { Notice, Today } from './today';

function NoticeLine({
  tone,
  title,
  text,
  icon,
  testID,
}: Omit<Notice, 'id'> & { icon: IconName; testID: string }): ReactElement {
  const { mark } = useColors().tone[tone];
  return (
    <View testID={testID} accessible style={styles.line}>
      <Icon name={icon} color={mark} />
      <View style={styles.words}>
        <Text variant="detail" medium>
          {title}
        </Text>
        <Text variant="detail" color="soft">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function TodayNotices({ today: { headline, notices, tailDay } }: { today: Today }): ReactElement {
  const lead = headline.tone === 'clear' ? undefined : notices.at(0);
  return (
    <>
      <Note
        testID="today-lead"
        tone={lead?.tone ?? headline.tone}
        title={lead?.title ?? headline.text}
        text={lead?.text}
      />
      {notices.slice(lead ? 1 : 0).map(({ id, ...notice }) => (
        <NoticeLine key={id} {...notice} testID={`notice-${id}`} icon={TONE_ICONS[notice.tone]} />
      ))}
      <NoticeLine {...tailDay} testID="tail-day" tone="info" icon="calendar" />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  words: { flex: 1 },
});
