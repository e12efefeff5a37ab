import React from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../styles/metrics';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** What every control is built on: big enough for a thumb, and dims when pressed. */
export const Touchable: React.FC<TouchableProps> = ({ style, ...props }) => (
  <Pressable
    role="button"
    {...props}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
