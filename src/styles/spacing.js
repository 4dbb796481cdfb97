export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
};

export const radius = { input: 14, button: 18, card: 22, large: 28, pill: 999 };

export const MIN_TARGET_SIZE = 44;

export const roundTargetStyle = {
  width: MIN_TARGET_SIZE,
  height: MIN_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
};

export const durationMs = { short: 160, medium: 240, long: 320 };
