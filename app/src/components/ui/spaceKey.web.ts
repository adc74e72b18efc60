import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  event.currentTarget.click();
}

/** react-native-web gives the space bar to buttons only, and people expect it of radios and switches too. */
export const spaceKeyProps = ({ role }: PressableProps): object =>
  role && role !== 'button' ? { onKeyDown: clickOnSpace } : {};
