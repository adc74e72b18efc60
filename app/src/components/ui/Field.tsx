import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '@/theme';
import { useFieldStyles } from './fieldStyles';
import { Labelled, type Labelling } from './Labelled';

export interface FieldProps extends Labelling, TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.textSoft}
          {...input}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Labelled>
  );
}
