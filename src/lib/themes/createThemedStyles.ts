import {useMemo} from 'react';
import type {ImageStyle, TextStyle, ViewStyle} from 'react-native';

import type {ThemeColors} from './colors';
import {useTheme} from './ThemeProvider';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Creates a hook that returns the styles for the active theme. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  return function useStyles() {
    const {colors} = useTheme();
    return useMemo(() => buildStyles(colors), [colors]);
  };
}
