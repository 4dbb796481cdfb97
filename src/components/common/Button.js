import { createStylesHook } from '../../hooks/usePalette';
import { MIN_TARGET_SIZE, radius, spacing } from '../../styles/spacing';
import { AccentFill } from './AccentFill';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  surface: 'text',
  muted: 'text',
  rest: 'surface',
  danger: 'danger',
  link: 'accentText',
};

/** `variant` is a key of TONES. `isCompact` gives a pill for use inside a card or a row. */
export function Button({
  label,
  accessibleLabel = label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = variant === 'link',
  isBusy = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const tone = TONES[variant];
  return (
    <Touchable
      label={accessibleLabel}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...touchableProps}
    >
      {variant === 'primary' && <AccentFill />}
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} tone={tone} />}
      <AppText variant={isCompact ? 'smallStrong' : 'bodyStrong'} tone={tone} isCentered>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => {
  const outlined = {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1.5,
  };
  const filled = { borderColor: palette.border, borderWidth: palette.outlineWidth };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: 52,
      minWidth: MIN_TARGET_SIZE,
      maxWidth: '100%',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
      overflow: 'hidden',
    },
    compact: { minHeight: MIN_TARGET_SIZE, borderRadius: radius.card },
    secondary: outlined,
    danger: outlined,
    surface: { ...filled, backgroundColor: palette.surface },
    muted: { ...filled, backgroundColor: palette.surfaceMuted },
    rest: { backgroundColor: palette.skipped.text },
    link: { paddingHorizontal: 0, borderRadius: 0 },
  };
});
