import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../styles/spacing';
import { AccentFill } from './AccentFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function RoundAccentButton({ icon, size, style, ...touchableProps }) {
  const { raisedShadow } = usePalette();
  return (
    <Touchable style={[styles.button, { boxShadow: raisedShadow }, style]} {...touchableProps}>
      <View style={[styles.circle, { width: size, height: size }]}>
        <AccentFill />
        <Icon name={icon} size={28} tone="onAccent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
