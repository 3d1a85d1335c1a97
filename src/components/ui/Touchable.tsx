import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PRESSED_SCALE } from '@/theme/tokens';

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: a button role, and pressed and disabled looks. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const prefersReducedMotion = useReducedMotion();
  const pressedStyle = {
    opacity: PRESSED_OPACITY,
    transform: [{ scale: prefersReducedMotion ? 1 : PRESSED_SCALE }],
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle, disabled && { opacity: DISABLED_OPACITY }]}
      {...pressableProps}
    />
  );
}
