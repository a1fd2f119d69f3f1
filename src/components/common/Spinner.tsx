import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {type ThemeColors, useTheme} from '@sotto/lib/themes';

interface SpinnerProps {
  color: keyof ThemeColors;
}

/** Hidden from screen readers, since the control that contains it sets `aria-busy`. */
export function Spinner({color}: SpinnerProps): ReactNode {
  const {colors} = useTheme();

  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
