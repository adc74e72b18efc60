import type { TextInputProps } from 'react-native';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_INPUT: TextInputProps = { ...VERBATIM, testID: 'email', inputMode: 'email', autoComplete: 'email' };

export const PASSWORD_INPUT: TextInputProps = {
  ...VERBATIM,
  testID: 'password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  enterKeyHint: 'done',
};

export const NEW_PASSWORD_INPUT: TextInputProps = { ...PASSWORD_INPUT, autoComplete: 'new-password' };
