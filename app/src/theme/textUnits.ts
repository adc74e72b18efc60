import { PixelRatio } from 'react-native';

/** How much larger than usual the user has made text. */
export const textScale = (): number => PixelRatio.getFontScale();

/** Phones scale text by the system's setting themselves. */
export const scalable = (points: number): number => points;

/** Phones draw Chinese, which Inter lacks, in the system's font by themselves. */
export const withSystemFallback = (family: string): string => family;
