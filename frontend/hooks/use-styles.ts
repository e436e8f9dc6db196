import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import { themes, type Colors } from '@/styles/themes';

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const styleSheets = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
