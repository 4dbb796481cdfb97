import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';

const GRADIENT_LOCATIONS = [0, 0.55];

export function ScreenBackground({ children }) {
  const { backgroundGradient } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={backgroundGradient}
      locations={GRADIENT_LOCATIONS}
      style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View style={styles.column}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  // Keeps a phone's line length on a foldable or a tablet.
  column: { flex: 1, width: '100%', maxWidth: 520, alignSelf: 'center' },
});
