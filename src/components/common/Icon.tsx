import type {ReactNode} from 'react';

import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import {brandColors, type ThemeColors, useTheme} from '@sotto/lib/themes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors | keyof typeof brandColors;
}

export function Icon({name, size = 24, color = 'text'}: IconProps): ReactNode {
  const {colors} = useTheme();
  const palette = {...colors, ...brandColors};

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
    />
  );
}
