import type { TextInputProps } from 'react-native';

export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_INPUT: TextInputProps = { ...VERBATIM, testID: 'email', inputMode: 'email', autoComplete: 'email' };
