import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { usePalette } from '../../hooks/usePalette';
import { durationMs } from '../../styles/spacing';

/** Hidden from screen readers, because each sheet and dialog has its own closing button. */
export function Scrim({ onPress }) {
  const { scrim } = usePalette();
  return (
    <Animated.View
      entering={FadeIn.duration(durationMs.short)}
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Pressable onPress={onPress} tabIndex={-1} style={{ flex: 1, backgroundColor: scrim }} />
    </Animated.View>
  );
}
