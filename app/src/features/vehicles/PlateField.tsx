import { PROVINCES } from '@bjnav/core/plates';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Field, type FieldProps, Icon, Sheet, Tappable, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing, strokes } from '@/theme';
import { strings } from './strings';
import { joinPlate } from './vehicleForm';

interface PlateFieldProps extends Pick<FieldProps, 'error' | 'hint' | 'ref'> {
  value: string;
  onChange: (plate: string) => void;
}

/** The province comes from a grid, so that no Chinese keyboard is needed. */
export function PlateField({ value, onChange, ...field }: PlateFieldProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const [choosing, setChoosing] = useState(false);
  const [province, rest] = [value[0], value.slice(1)];

  const open = (): void => {
    Keyboard.dismiss();
    setChoosing(true);
  };
  const choose = (chosen: string): void => {
    setChoosing(false);
    onChange(chosen + rest);
  };

  return (
    <View>
      <Field
        {...field}
        testID="plate-input"
        label={t.plate}
        placeholder={t.plateExample}
        value={rest}
        onChangeText={(typed) => onChange(joinPlate(province, typed))}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={20}
        leading={
          <Tappable testID="province" aria-label={t.provinceIs(province)} onPress={open} style={styles.province}>
            <Text variant="heading">{province}</Text>
            <Icon name="chevron-down" size={sizes.iconSmall} />
          </Tappable>
        }
      />
      <Sheet visible={choosing} title={t.province} onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label={t.province} style={styles.grid}>
          {[...PROVINCES].map((option) => (
            <Tappable
              key={option}
              role="radio"
              aria-checked={option === province}
              onPress={() => choose(option)}
              style={[styles.key, option === province && styles.chosen]}
            >
              <Text variant="heading" color={option === province ? 'onFill' : 'text'}>
                {option}
              </Text>
            </Tappable>
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  province: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.xs,
    paddingRight: spacing.md,
    borderRightWidth: strokes.thin,
    borderColor: colors.border,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  key: {
    width: '16.66%',
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.surface,
    borderWidth: strokes.thick,
    borderColor: colors.surface,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.accentFill },
}));
