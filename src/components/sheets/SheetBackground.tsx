import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';

import {createThemedStyles, radii} from '@sotto/lib/themes';

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
    boxShadow: `0 -1px 0 ${colors.border}`,
    pointerEvents: 'none',
  },
}));
