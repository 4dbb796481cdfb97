import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

/** Paints the accent gradient behind its siblings. The parent clips it with `overflow: hidden`. */
export function AccentFill() {
  const { accentGradient } = usePalette();
  return (
    <LinearGradient
      colors={accentGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
