import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon, Tappable, Text, TONE_ICONS } from '@/components/ui';
import { useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing, strokes, useColors } from '@/theme';
import { strings } from './strings';
import type { Mark } from './week';

interface TimeCellProps {
  label: string;
  caption?: string;
  /** For screen readers. */
  name: string;
  mark: Mark;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function TimeCell({ label, caption, name, mark, selected, style, ...rest }: TimeCellProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const t = useStrings(strings);
  const color = mark ?? (selected ? 'accent' : 'text');
  return (
    <Tappable
      {...rest}
      role="radio"
      aria-checked={selected}
      aria-label={mark ? `${name}, ${t.marks[mark]}` : name}
      style={[styles.target, style]}
    >
      <View style={[styles.cell, selected && styles.selected, mark && { backgroundColor: colors.tone[mark].fill }]}>
        {!!caption && (
          <Text variant="fine" color={color}>
            {caption}
          </Text>
        )}
        <Text variant="detail" medium color={color}>
          {label}
        </Text>
        {mark && (
          <View style={styles.mark}>
            <Icon name={TONE_ICONS[mark]} size={spacing.md} color={colors.tone[mark].mark} />
          </View>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: sizes.tightTarget, padding: spacing.hair },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.hair,
    borderRadius: corners.control,
    borderWidth: strokes.thick,
    borderColor: colors.none,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  mark: { position: 'absolute', bottom: 0, right: 0 },
}));
