export const METADATA_KEY = 'storageMetadata';
export const SETTINGS_KEY = 'settings';

export function getRoutinesKey(generation) {
  return `${generation}:routines`;
}

export function getRestoredSettingsKey(generation) {
  return `${generation}:restoredSettings`;
}

export function getDayKeyPrefix(generation) {
  return `${generation}:day:`;
}

/** Returns null for a key that belongs to no generation. */
export function getKeyGeneration(key) {
  return key.includes(':') ? key.split(':')[0] : null;
}
