export {brandColors, type ThemeColors} from './colors';
export {createThemedStyles} from './createThemedStyles';
export {durationsMs, radii, sizes, spacing} from './metrics';
export {type ThemePreference, ThemeProvider, useTheme} from './ThemeProvider';
export {fonts, type TextVariant, typography} from './typography';
