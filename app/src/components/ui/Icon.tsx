import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, sizes, type Tone, useColors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = sizes.icon, color }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}

export function IconTile({ name, tone = 'info' }: { name: IconName; tone?: Tone }): ReactElement {
  const { fill, mark } = useColors().tone[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={name} color={mark} />
    </View>
  );
}

export const TONE_ICONS: Record<Tone, IconName> = {
  clear: 'checkmark-circle',
  caution: 'alert-circle',
  restricted: 'remove-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: corners.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
