import type { ReactElement } from 'react';
import { GLANCE_TEXT_GROWTH } from '@/theme';
import { Text, type TextProps } from './Text';

/** Text over the map. It follows the system's size only so far, or it would cover the road. */
export function GlanceText(props: TextProps): ReactElement {
  return <Text {...props} maxFontSizeMultiplier={GLANCE_TEXT_GROWTH} />;
}
