import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/theme';

/** Holds cards over the top of a map, clear of the status bar. Touches between them reach the map. */
export function MapOverlay(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View {...props} style={[styles.overlay, { paddingTop: top + spacing.sm }]} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
