import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note, Sheet, Text } from '@/components/ui';
import { usePageNotices } from '@/hooks/usePageNotices';
import { useStrings } from '@/i18n';
import { corners, floating, sizes, spacing } from '@/theme';
import { strings } from './strings';

export function PageNotices(): ReactElement {
  const t = useStrings(strings);
  const { notice, open, dismiss, helpShown, closeHelp } = usePageNotices();
  return (
    <>
      {notice && (
        <View style={styles.top}>
          <View style={styles.raised}>
            <Note
              testID="page-notice"
              tone="info"
              icon="notifications"
              title={notice.title}
              text={notice.body}
              action={{ testID: 'open-notice', label: t.open, onPress: () => open(notice) }}
              onDismiss={() => dismiss(notice)}
            />
          </View>
        </View>
      )}
      <Sheet testID="notification-help" visible={helpShown} onClose={closeHelp} title={t.browserTitle}>
        <Text>{t.browserHow}</Text>
        <Text color="soft">{t.browserLimit}</Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    // Below the header, so that the way back stays in reach.
    top: sizes.row,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    padding: spacing.sm,
  },
  raised: { ...floating, borderRadius: corners.surface },
});
