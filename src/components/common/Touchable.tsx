import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, and pressed and disabled states. */
export function Touchable({label, style, ...props}: TouchableProps): ReactNode {
  const isDimmed = props.disabled && !props['aria-busy'];

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});
