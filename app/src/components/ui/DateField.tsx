import { formatDate, weekdayName } from '@bjnav/core/phrases';
import { weekdayOf } from '@bjnav/core/time';
import { type ReactElement, useState } from 'react';
import { useLanguage, useStrings } from '@/i18n';
import { useColors } from '@/theme';
import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { Labelled, type Labelling } from './Labelled';
import { type DateChoice, MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';
import { strings } from './strings';
import { Tappable } from './Tappable';
import { Text } from './Text';

type DateFieldProps = Labelling & DateChoice & { testID?: string };

/** Chooses a Beijing date, whatever the device's time zone. */
export function DateField({ label, error, hint, testID, onChange, ...choice }: DateFieldProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const t = useStrings(strings);
  const lang = useLanguage();
  const [open, setOpen] = useState(false);
  const shown = `${formatDate(choice.value, lang)} · ${weekdayName(weekdayOf(choice.value), lang)}`;

  const choose = (date: string): void => {
    setOpen(false);
    onChange(date);
  };

  return (
    <Labelled label={label} error={error} hint={hint}>
      <Tappable
        testID={testID}
        aria-label={`${label}, ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, !!error && styles.invalid]}
      >
        <Text style={styles.input}>{shown}</Text>
        <Icon name="calendar-outline" color={colors.accent} />
      </Tappable>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <MonthGrid {...choice} onChange={choose} />
        <Text variant="fine" color="soft">
          {t.beijingTime}
        </Text>
      </Sheet>
    </Labelled>
  );
}
