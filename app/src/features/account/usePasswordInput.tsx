import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type FieldProps, RoundButton } from '@/components/ui';
import { useStrings } from '@/i18n';
import { spacing } from '@/theme';
import { VERBATIM } from './inputKinds';
import { strings } from './strings';

/** The password can be shown, because a slip in a new one locks its owner out of a server that sends no mail. */
export function usePasswordInput(isNew: boolean): Partial<FieldProps> {
  const t = useStrings(strings);
  const [shown, setShown] = useState(false);
  return {
    ...VERBATIM,
    testID: 'password',
    secureTextEntry: !shown,
    autoComplete: isNew ? 'new-password' : 'current-password',
    enterKeyHint: 'done',
    trailing: (
      <View style={styles.flush}>
        <RoundButton
          kind="plain"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? t.hidePassword : t.showPassword}
          onPress={() => setShown(!shown)}
        />
      </View>
    ),
  };
}

const styles = StyleSheet.create({ flush: { marginRight: -spacing.md } });
