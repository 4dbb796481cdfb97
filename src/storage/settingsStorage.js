import { settingsSchema } from '../domain/schemas/records';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { SETTINGS_KEY } from './keys';
import { readValue, writeValue } from './values';

export async function loadSettings(storage) {
  return (await readValue(storage, SETTINGS_KEY, settingsSchema)) ?? DEFAULT_SETTINGS;
}

export function saveSettings(storage, settings) {
  return writeValue(storage, SETTINGS_KEY, settingsSchema, settings);
}
