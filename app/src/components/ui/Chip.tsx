import type { ReactElement } from 'react';
import { corners, floating, makeStyles, sizes, spacing, strokes, useColors } from '@/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Action {
  icon?: IconName;
  /** Given, true or false, it makes the chip one choice among several. */
  selected?: boolean;
  floats?: boolean;
}

export function Chip({ label, icon, selected, floats, onPress, testID }: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      testID={testID}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, floats && floating]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={colors.accent} />}
      <Text variant="detail" medium color={selected ? 'accent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: corners.navy,
    borderWidth: strokes.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
