import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role as AccessibilityRole,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useGuardedPress } from '../hooks/useGuardedPress';
import { TOUCH_TARGET } from '../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: AccessibilityRole;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that requires a role and a label, meets the touch target, and shows each press. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const handlePress = useGuardedPress(onPress);

  return (
    <Pressable
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET.standard,
    minWidth: TOUCH_TARGET.standard,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
