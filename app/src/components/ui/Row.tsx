import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, textIsLarge, type Tone, useColors } from '@/theme';
import { Icon, type IconName, IconTile } from './Icon';
import { SwitchMark } from './SwitchMark';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  testID?: string;
}

function RowBody({ title, subtitle, icon, tone, value }: RowContent & { value?: string }): ReactElement {
  return (
    <>
      {icon && !textIsLarge() && <IconTile name={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={styles.shrinks}>
          <Text>{title}</Text>
          {!!subtitle && (
            <Text variant="detail" color="soft">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text color="soft" style={styles.shrinks}>
            {value}
          </Text>
        )}
      </View>
    </>
  );
}

export interface RowProps extends RowContent {
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({ trailing, onPress, disabled, testID, ...content }: RowProps): ReactElement {
  const colors = useColors();
  return onPress ? (
    <Tappable testID={testID} disabled={disabled} onPress={() => onPress()} style={styles.row}>
      <RowBody {...content} />
      {trailing ?? <Icon name="chevron-forward" color={colors.decoration} />}
    </Tappable>
  ) : (
    <View testID={testID} style={styles.row}>
      <RowBody {...content} />
      {trailing}
    </View>
  );
}

interface ToggleRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleRow({ value, onChange, disabled, testID, ...content }: ToggleRowProps): ReactElement {
  return (
    <Tappable
      testID={testID}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowBody {...content} />
      <SwitchMark on={value} />
    </Tappable>
  );
}

interface ChoiceRowProps extends RowContent {
  selected: boolean;
  onPress: () => void;
  /** It stands beside the choice, so it may be a button of its own. */
  trailing?: ReactNode;
}

export function ChoiceRow({ selected, onPress, trailing, testID, ...content }: ChoiceRowProps): ReactElement {
  const colors = useColors();
  return (
    <View testID={testID} style={styles.pair}>
      <Tappable role="radio" aria-checked={selected} onPress={() => onPress()} style={[styles.row, styles.choice]}>
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          size={sizes.iconLarge}
          color={selected ? colors.accent : colors.control}
        />
        <RowBody {...content} />
      </Tappable>
      {!!trailing && <View style={styles.beside}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The value drops under the title when both do not fit.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
  pair: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
  beside: { paddingRight: spacing.md },
});
