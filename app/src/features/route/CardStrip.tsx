import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { spacing } from '@/theme';

/** Cards side by side. They fill the width, and scroll sideways when they need more. */
export function CardStrip(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView {...props} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip} />
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg } });
