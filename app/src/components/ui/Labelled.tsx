import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Text } from './Text';

export interface Labelling {
  label: string;
  error?: string;
  hint?: string;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, error, hint, children }: Labelling & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.stack}>
      <Text variant="detail" medium>
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="detail" color="restricted">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="detail" color="soft">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
