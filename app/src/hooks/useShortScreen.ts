import { useWindowDimensions } from 'react-native';
import { sizes } from '@/theme';

/** True on a small phone, and on any phone whose text is set large enough to crowd the map. */
export function useShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < sizes.shortScreen;
}
