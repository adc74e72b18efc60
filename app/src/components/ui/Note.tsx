import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '@/i18n';
import { corners, spacing, type Tone, useColors } from '@/theme';
import { type Action, Button } from './Button';
import { Icon, type IconName, TONE_ICONS } from './Icon';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

export interface NoteProps {
  tone: Tone;
  title?: string;
  text?: string;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  testID?: string;
}

export function Note({ tone, title, text, icon, action, onDismiss, testID }: NoteProps): ReactElement {
  const { fill, mark } = useColors().tone[tone];
  const common = useStrings(commonStrings);
  return (
    <View testID={testID} role="status" aria-live="polite" style={[styles.note, { backgroundColor: fill }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={mark} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="detail" medium color={tone}>
            {title}
          </Text>
        )}
        {!!text && (
          <Text variant="detail" color={tone}>
            {text}
          </Text>
        )}
        {action && <Button {...action} kind="link" style={styles.action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <RoundButton kind="plain" icon="close" label={common.close} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

export function OfflineNote({
  testID = 'offline-note',
  ...rest
}: Pick<NoteProps, 'text' | 'action' | 'testID'>): ReactElement {
  const common = useStrings(commonStrings);
  return <Note {...rest} testID={testID} tone="caution" icon="cloud-offline" title={common.offline} />;
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: corners.surface,
  },
  words: { flex: 1, gap: spacing.hair },
  // Both keep a full-size target without making the note taller than its words need.
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 0,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm, marginVertical: -spacing.md - spacing.hair },
});
