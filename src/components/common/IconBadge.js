import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../styles/spacing';
import { Icon } from './Icon';

/** `colors` is a version's `{ tint, text }`; the default is the accent on a muted surface. */
export function IconBadge({ icon, size = 40, isSquare = false, colors }) {
  const palette = usePalette();
  const badgeStyle = {
    width: size,
    height: size,
    borderRadius: isSquare ? radius.input : radius.pill,
    backgroundColor: colors?.tint ?? palette.surfaceMuted,
  };
  return (
    <View style={[styles.badge, badgeStyle]}>
      <Icon name={icon} size={size / 2} color={colors?.text ?? palette.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
