import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface HintProps {
  icon: IconName;
  text: string;
}

export function Hint({icon, text}: HintProps): ReactNode {
  return (
    <View style={styles.hint}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color="textMuted" />
      </View>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
  },
  icon: {marginTop: 1},
  text: {flexShrink: 1},
});
