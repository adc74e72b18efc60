import { useWindowDimensions } from 'react-native';
import { sizes, textScale } from '@/theme';

/** True on a small phone, and on any phone whose text is set large enough to crowd the map. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height / textScale() < sizes.shortScreen;
}
