import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {brandColors} from '@sotto/lib/themes';

/** A view on the brand gradient. Text on it has the color `onAccent`. */
export function GradientView({style, ...props}: ViewProps): ReactNode {
  return <View style={[styles.gradient, style]} {...props} />;
}

const styles = StyleSheet.create({
  gradient: {
    backgroundImage: `linear-gradient(135deg, ${brandColors.teal}, ${brandColors.blue} 55%, ${brandColors.violet})`,
  },
});
