import { createStylesHook } from '../../hooks/usePalette';
import { roundTargetStyle } from '../../styles/spacing';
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
  button: { ...roundTargetStyle, borderColor: palette.border },
  surface: { backgroundColor: palette.surface, borderWidth: palette.outlineWidth },
  muted: { backgroundColor: palette.surfaceMuted, borderWidth: palette.outlineWidth },
}));
