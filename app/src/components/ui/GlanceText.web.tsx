import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { GLANCE_TEXT_GROWTH, textScale } from '@/theme';
import { Text, type TextProps } from './Text';

const limit = { zoom: Math.min(1, GLANCE_TEXT_GROWTH / textScale()) } as TextStyle;

export function GlanceText({ style, ...props }: TextProps): ReactElement {
  return <Text {...props} style={[style, limit]} />;
}
