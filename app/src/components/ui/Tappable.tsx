import { type ReactElement, useState } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { opacities, timing } from '@/theme';
import { spaceKeyProps } from './spaceKey';

const FadingPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed. It dims at once under the finger and fades back. */
export function Tappable({ style, ...rest }: TappableProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const duration = useReducedMotion() ? 0 : timing.pressMs;
  return (
    <FadingPressable
      role="button"
      {...rest}
      {...spaceKeyProps(rest)}
      onPressIn={() => opacity.setValue(opacities.pressed)}
      onPressOut={() => Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: false }).start()}
      style={[style, { opacity: rest.disabled && !rest['aria-busy'] ? opacities.disabled : opacity }]}
    />
  );
}
