import { MAX_QUERY_LENGTH } from '@bjnav/core/api';
import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { BackButton, Icon, RoundButton } from '@/components/ui';
import { useFieldStyles } from '@/components/ui/fieldStyles';
import { useStrings } from '@/i18n';
import { spacing, useColors } from '@/theme';
import { strings } from './strings';

interface SearchBarProps {
  prompt: string;
  text: string;
  busy: boolean;
  onChange: (text: string) => void;
}

export function SearchBar({ prompt, text, busy, onChange }: SearchBarProps): ReactElement {
  const t = useStrings(strings);
  const field = useFieldStyles();
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };
  return (
    <View style={styles.bar}>
      <BackButton />
      <View style={[field.box, styles.box]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="search" color={colors.textSoft} />
        )}
        <TextInput
          ref={input}
          testID="search-input"
          aria-label={prompt}
          placeholder={prompt}
          placeholderTextColor={colors.textSoft}
          value={text}
          onChangeText={onChange}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          style={field.input}
        />
        {!!text && <RoundButton kind="plain" icon="close" label={t.clearText} onPress={clear} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingRight: spacing.lg },
  box: { flex: 1, paddingRight: 0 },
});
