import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useAppStore';

/** The base of every control: a role, an accessible name, a pressed state and a light haptic. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playTap();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
