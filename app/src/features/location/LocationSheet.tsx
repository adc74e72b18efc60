import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconTile, Sheet, Text } from '@/components/ui';
import { useLocationSheet } from '@/hooks/useLocationSheet';
import { commonStrings, useStrings } from '@/i18n';
import { makeStyles, spacing } from '@/theme';
import { strings } from './strings';

const USES = [
  ['locate-outline', 'onMap'],
  ['navigate-outline', 'onRoute'],
  ['lock-closed-outline', 'inBackground'],
] as const;

/** Says why location is needed before the system asks, and what to do when it will not. */
export function LocationSheet(): ReactElement {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const styles = useStyles();
  const { visible, access, canOpenSettings, proceed, dismiss } = useLocationSheet();
  const need = access === 'granted' ? 'undetermined' : access;
  const firstTime = need === 'undetermined';
  const fixLabel = canOpenSettings ? common.openSettings : t.checkAgain;
  return (
    <Sheet
      testID="location-sheet"
      visible={visible && access !== 'granted'}
      onClose={dismiss}
      title={t.titles[need]}
      footer={
        <>
          <Button testID="location-proceed" label={firstTime ? t.proceed : fixLabel} onPress={proceed} />
          <Button kind="link" label={t.notNow} onPress={dismiss} />
        </>
      }
    >
      <Text>{firstTime || canOpenSettings ? t.remedies[need] : t.browserRemedy}</Text>
      {USES.map(([icon, use]) => (
        <View key={use} style={styles.use}>
          <IconTile name={icon} />
          <Text variant="detail" style={styles.useText}>
            {t[use]}
          </Text>
        </View>
      ))}
      <Text variant="fine" color="soft">
        {t.privacy}
      </Text>
    </Sheet>
  );
}

const useStyles = makeStyles(() => ({
  use: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  useText: { flex: 1 },
}));
