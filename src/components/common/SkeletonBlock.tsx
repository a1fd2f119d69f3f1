import type {ReactNode} from 'react';
import {type DimensionValue, View} from 'react-native';

import {radii, useTheme} from '@sotto/lib/themes';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width,
  height,
  borderRadius = radii.round,
}: SkeletonBlockProps): ReactNode {
  const {colors} = useTheme();

  return (
    <View
      style={{
        width,
        height,
        borderRadius,
        backgroundColor: colors.surfaceRaised,
      }}
    />
  );
}
