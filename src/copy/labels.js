import { MIN_SCALE_VALUE } from '../domain/limits';

export const VERSION_LABELS = { full: 'Full', light: 'Light', skipped: 'Rest' };

export const LOGGED_VERSION_LABELS = {
  full: 'Full done',
  light: 'Light done',
  skipped: 'Chose rest',
};

export const CATEGORY_LABELS = {
  skincare: 'Skincare',
  haircare: 'Haircare',
  hydration: 'Hydration',
  bodycare: 'Body care',
  mental: 'Mental wellness',
  other: 'Other',
};

export const CATEGORY_ICONS = {
  skincare: 'sparkles-outline',
  haircare: 'cut-outline',
  hydration: 'water-outline',
  bodycare: 'body-outline',
  mental: 'flower-outline',
  other: 'heart-outline',
};

export const TIME_OF_DAY_LABELS = { morning: 'Morning', evening: 'Evening', anytime: 'Anytime' };

export const THEME_LABELS = {
  softLight: 'Soft Light',
  dusk: 'Dusk',
  sage: 'Sage',
  highContrast: 'High Contrast',
};

export const LAYOUT_LABELS = { cards: 'Cards', compact: 'Compact' };

export const BIOMETRIC_LABELS = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  biometrics: 'fingerprint or face',
};

export const SCALE_LABELS = { energy: 'Energy', stress: 'Stress', sleep: 'Sleep' };

const SCALE_WORDS = {
  energy: ['Drained', 'Low', 'Steady', 'Good', 'Bright'],
  stress: ['At ease', 'A little', 'Some', 'High', 'Overwhelmed'],
  sleep: ['Rough', 'Poor', 'Okay', 'Good', 'Restful'],
};

export function getScaleWord(scale, value) {
  return SCALE_WORDS[scale][value - MIN_SCALE_VALUE];
}

export const NOTIFICATIONS_OFF_TEXT = 'Notifications off in system settings';

export const NOTIFICATION_STATUS_LABELS = {
  granted: 'Allowed',
  denied: NOTIFICATIONS_OFF_TEXT,
  undetermined: 'Not turned on yet',
};

export const NON_MEDICAL_NOTICE =
  'Enoughly is not a medical tool and gives no medical advice. When things feel heavy, a doctor or someone you trust can help.';
