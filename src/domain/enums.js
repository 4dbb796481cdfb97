export const VERSIONS = ['full', 'light', 'skipped'];
export const CATEGORIES = ['skincare', 'haircare', 'hydration', 'bodycare', 'mental', 'other'];
export const TIMES_OF_DAY = ['morning', 'evening', 'anytime'];
export const SCALES = ['energy', 'stress', 'sleep'];
export const EMOTIONS = ['calm', 'happy', 'tired', 'anxious', 'sad', 'irritated', 'hopeful'];
export const THEMES = ['softLight', 'dusk', 'sage', 'highContrast'];
export const LAYOUTS = ['cards', 'compact'];

/** 0 is Sunday, as in Date.prototype.getDay. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
