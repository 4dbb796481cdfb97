import { createStylesHook } from '../../hooks/usePalette';
import { MIN_TARGET_SIZE, radius } from '../../styles/spacing';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'surface', 'muted' or 'plain'. */
export function IconButton({ icon, variant = 'surface', tone, size, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderColor: palette.border,
  },
  surface: { backgroundColor: palette.surface, borderWidth: palette.outlineWidth },
  muted: { backgroundColor: palette.surfaceMuted, borderWidth: palette.outlineWidth },
}));
