import type {ReactNode} from 'react';

import {type ThemeColors, useTheme} from '@sotto/lib/themes';

import LogoMark from '../../../assets/images/logo-mark.svg';

interface LogoProps {
  size: number;
  color?: keyof ThemeColors;
}

export function Logo({size, color = 'onAccent'}: LogoProps): ReactNode {
  const {colors} = useTheme();

  return (
    <LogoMark aria-hidden width={size} height={size} color={colors[color]} />
  );
}
