import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { makeStyles, type TextVariant, typography, weights } from '@/theme';

const useInks = makeStyles((colors) => ({
  text: { color: colors.text },
  soft: { color: colors.textSoft },
  accent: { color: colors.accentText },
  onFill: { color: colors.onFill },
  onNavy: { color: colors.navy.text },
  softOnNavy: { color: colors.navy.textSoft },
  clear: { color: colors.tone.clear.text },
  caution: { color: colors.tone.caution.text },
  restricted: { color: colors.tone.restricted.text },
  info: { color: colors.tone.info.text },
  neutral: { color: colors.tone.neutral.text },
}));

const styles = StyleSheet.create({ ...typography, medium: weights.medium, center: { textAlign: 'center' } });

export type TextColor = keyof ReturnType<typeof useInks>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  medium?: boolean;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'text', medium, center, style, ...rest }: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      style={[styles[variant], inks[color], medium && styles.medium, center && styles.center, style]}
    />
  );
}

export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" aria-level={props.variant === 'title' ? 1 : 2} variant="heading" {...props} />;
}
