import { saveSettings } from '../storage/settingsStorage';

export function createSettingsActions({ services, set, get, enqueueWrite }) {
  function updateSettings(changes) {
    return enqueueWrite(async () => {
      const settings = { ...get().settings, ...changes };
      // An unreadable value is never overwritten; changes then last until the next load.
      if (get().areSettingsReadable) await saveSettings(services.storage, settings);
      set({ settings });
    });
  }

  return { updateSettings };
}
