import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useColors } from '@/theme';

/** The platform's switch, as a picture: the whole row round it takes the tap. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} thumbColor={colors.onFill} trackColor={{ true: colors.accentFill, false: colors.control }} />
    </View>
  );
}
