import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet for light and one for dark, and returns the hook that picks between them. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useColors().dark ? dark : light;
  };
}
