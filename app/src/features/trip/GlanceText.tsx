import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/ui';
import { GLANCE_TEXT_GROWTH } from '@/theme';

/** Text that is large already. It follows the system's size only so far, or the panels would cover the road. */
export function GlanceText(props: TextProps): ReactElement {
  return <Text {...props} maxFontSizeMultiplier={GLANCE_TEXT_GROWTH} />;
}
