import type { PressableProps } from 'react-native';

/** A phone's keyboard presses any focused control already. */
export const spaceKeyProps = (_props: PressableProps): object => ({});
