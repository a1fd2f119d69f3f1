import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import type {ThemeColors} from './colors';
import {useTheme} from './ThemeProvider';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Creates a hook that returns the styles for the active theme. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<ThemeColors, Styles>();

  return function useStyles() {
    const {colors} = useTheme();
    const styles =
      stylesByTheme.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByTheme.set(colors, styles);
    return styles;
  };
}
