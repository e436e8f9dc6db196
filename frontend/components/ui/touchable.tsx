import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Touchable({ style, onPress, disabled, ...props }: TouchableProps) {
  // react-native-web activates only the "button" role with Space.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.role === undefined) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
