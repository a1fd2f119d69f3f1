import type {ReactNode} from 'react';

import {Icon} from '@sotto/components/common/Icon';

interface StreakFlameProps {
  dayCount: number;
  size: number;
}

export function StreakFlame({dayCount, size}: StreakFlameProps): ReactNode {
  return (
    <Icon
      name="fire"
      size={size}
      color={dayCount > 0 ? 'streak' : 'textMuted'}
    />
  );
}
