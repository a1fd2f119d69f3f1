import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@sotto/lib/themes';

import type {IconName} from './Icon';
import {IconButton} from './IconButton';

interface FieldButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** An icon button for the `suffix` of a `TextField`. */
export function FieldButton(props: FieldButtonProps): ReactNode {
  return (
    <View style={styles.button}>
      <IconButton color="textMuted" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -spacing.md},
});
