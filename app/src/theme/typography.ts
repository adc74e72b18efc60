import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import type { TextStyle } from 'react-native';
import { scalable, textScale, withSystemFallback } from './textUnits';

export const fontFiles = { Inter_400Regular, Inter_500Medium };

export const weights = {
  regular: { fontFamily: withSystemFallback('Inter_400Regular'), fontWeight: '400' },
  medium: { fontFamily: withSystemFallback('Inter_500Medium'), fontWeight: '500' },
} as const;

const face = (size: number, line: number, weight: keyof typeof weights): TextStyle => ({
  ...weights[weight],
  fontSize: scalable(size),
  lineHeight: scalable(line),
});

export const typography = {
  hero: face(34, 42, 'medium'),
  title: face(22, 30, 'medium'),
  heading: face(18, 25, 'medium'),
  body: face(16, 23, 'regular'),
  detail: face(14, 20, 'regular'),
  fine: face(12, 17, 'regular'),
};

/** At this size, decoration gives up its room to the words. */
export const textIsLarge = (): boolean => textScale() >= 1.5;

export type TextVariant = keyof typeof typography;
