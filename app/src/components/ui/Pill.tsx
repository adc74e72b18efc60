import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing, type Tone, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  tone: Tone;
  label: string;
  icon?: IconName;
  testID?: string;
}

export function Pill({ tone, label, icon, testID }: PillProps): ReactElement {
  const { fill, mark } = useColors().tone[tone];
  return (
    <View style={styles.hug}>
      <View testID={testID} style={[styles.pill, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={mark} />}
        <Text variant="fine" medium color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its words in a column, and centred in a row.
  hug: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: corners.sheet,
  },
  label: { flexShrink: 1 },
});
