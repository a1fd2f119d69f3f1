import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radii} from '@sotto/lib/themes';

import {Icon} from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
}

/** The indicator of a radio button or checkbox. Its parent is the control. */
export function CheckMark({isChecked}: CheckMarkProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      style={[styles.circle, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Icon name="check-bold" size={15} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  checked: {backgroundColor: colors.accent},
  unchecked: {borderWidth: 2, borderColor: colors.textMuted},
}));
