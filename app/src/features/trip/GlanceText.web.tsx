import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { Text, type TextProps } from '@/components/ui';
import { GLANCE_TEXT_GROWTH, textScale } from '@/theme';

const limit = { zoom: Math.min(1, GLANCE_TEXT_GROWTH / textScale()) } as TextStyle;

export function GlanceText({ style, ...props }: TextProps): ReactElement {
  return <Text {...props} style={[style, limit]} />;
}
