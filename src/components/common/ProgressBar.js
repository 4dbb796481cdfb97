import { View } from 'react-native';
import { createStylesHook } from '../../hooks/usePalette';
import { radius } from '../../styles/spacing';
import { AccentFill } from './AccentFill';

export function ProgressBar({ fraction, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%` }]}>
        <AccentFill />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: palette.track },
  fill: { height: '100%', borderRadius: radius.pill, overflow: 'hidden' },
}));
