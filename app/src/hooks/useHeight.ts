import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height and the `onLayout` that measures it. A covered screen measures 0 in the browser, which is ignored. */
export function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(Math.round(layout.height))];
}
