import { LinearGradient } from 'expo-linear-gradient';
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
      {children}
    </LinearGradient>
  );
}
