import type { ReactElement } from 'react';
import { corners, floating, makeStyles, sizes, strokes, useColors } from '@/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface RoundButtonProps extends Action {
  icon: IconName;
  /** `surface` floats on the map. */
  kind?: 'surface' | 'plain' | 'tinted' | 'navy' | 'danger';
  /** Only a look: the label must say the state too. */
  selected?: boolean;
  busy?: boolean;
  large?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  kind = 'surface',
  selected,
  busy,
  large,
  ...rest
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const { text, accentText, onFill } = useColors();
  const color = selected
    ? onFill
    : { surface: text, plain: text, tinted: accentText, navy: onFill, danger: onFill }[kind];
  return (
    <Tappable
      {...rest}
      aria-label={label}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], selected && styles.selected, large && styles.large]}
    >
      <Icon name={icon} color={color} size={sizes.iconLarge} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: corners.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.mainAction, height: sizes.mainAction },
  surface: { ...floating, backgroundColor: colors.surface, borderWidth: strokes.thin, borderColor: colors.border },
  plain: {},
  tinted: { backgroundColor: colors.tint },
  navy: { backgroundColor: colors.navy.raised },
  danger: { backgroundColor: colors.dangerFill },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
}));
