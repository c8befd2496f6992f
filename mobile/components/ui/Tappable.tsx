import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_PT } from '../../lib/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export function Tappable({ style, ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_PT, minWidth: TOUCH_PT },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
