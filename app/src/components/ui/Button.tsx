import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { corners, makeStyles, sizes, spacing, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

export interface ButtonProps extends Action {
  kind?: 'filled' | 'quiet' | 'link' | 'danger';
  /** The screen's one large action. */
  main?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  main,
  icon,
  busy,
  disabled,
  style,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = { filled: colors.onFill, danger: colors.onFill, quiet: colors.text, link: colors.accentText }[kind];
  return (
    <Tappable
      testID={testID}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], main && styles.main, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} color={color} size={main ? sizes.iconLarge : sizes.icon} />}
      <Text variant={main ? 'title' : 'body'} medium center style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: corners.control,
  },
  main: { minHeight: sizes.mainAction, borderRadius: corners.surface },
  filled: { backgroundColor: colors.accentFill },
  danger: { backgroundColor: colors.dangerFill },
  quiet: { backgroundColor: colors.field },
  link: { minHeight: sizes.target, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
