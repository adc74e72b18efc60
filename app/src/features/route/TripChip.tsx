import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Tappable, Text } from '@/components/ui';
import { sizes, spacing, useColors } from '@/theme';

interface TripChipProps {
  icon?: IconName;
  label?: string;
  /** For screen readers, where the label alone does not say what the chip sets. */
  name?: string;
  onPress: () => void;
  children?: ReactNode;
  testID: string;
}

export function TripChip({ icon, label, name, children, ...rest }: TripChipProps): ReactElement {
  const colors = useColors();
  return (
    <Tappable {...rest} aria-label={name} style={styles.chip}>
      {icon && <Icon name={icon} color={colors.accent} />}
      {children ? (
        <View>{children}</View>
      ) : (
        <Text variant="detail" medium style={styles.label}>
          {label}
        </Text>
      )}
      <Icon name="chevron-down" size={sizes.iconSmall} color={colors.textSoft} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: sizes.tightTarget, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
