import { createStylesHook } from '../../hooks/usePalette';
import { MIN_TARGET_SIZE, radius } from '../../styles/spacing';
import { AccentFill } from './AccentFill';
import { Touchable } from './Touchable';

/** A radio or checkbox filled with the accent when selected. `children` receives the text tone. */
export function Selectable({ isSelected, style, children, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-checked={isSelected} style={[styles.option, style]} {...touchableProps}>
      {isSelected && <AccentFill />}
      {children(isSelected ? 'onAccent' : 'text')}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  option: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: palette.outlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.surfaceMuted,
    overflow: 'hidden',
  },
}));
