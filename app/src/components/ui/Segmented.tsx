import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, makeStyles, sizes, spacing, strokes } from '@/theme';
import { Labelled, type Labelling } from './Labelled';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentedProps<T> extends Labelling {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  /** Each option gets this, a hyphen and its value. */
  testID?: string;
}

export function Segmented<T extends string | number | null>({
  options,
  value,
  onChange,
  testID,
  ...labelling
}: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <Labelled {...labelling}>
      <View testID={testID} role="radiogroup" aria-label={labelling.label} style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              testID={testID && `${testID}-${option.value}`}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, chosen && styles.chosen]}
            >
              <Text variant="detail" medium center color={chosen ? 'accent' : 'soft'}>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  // With large text the options wrap onto more lines, and no word is cut.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.hair,
    borderRadius: corners.control,
    backgroundColor: colors.field,
  },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: sizes.target,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: corners.control,
    borderWidth: strokes.thin,
    borderColor: colors.none,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.surface },
}));
