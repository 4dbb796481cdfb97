import { createStore } from 'zustand';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { createBackupActions, INITIAL_BACKUP_STATE } from './backup/backupActions';
import { createDayActions } from './dayActions';
import { createLifecycleActions } from './lifecycleActions';
import { createLoadActions } from './loadActions';
import { createLockActions } from './lockActions';
import { createLogActions } from './logActions';
import { createPhotoActions } from './photoActions';
import { createReminderActions } from './reminderActions';
import { createRoutineActions } from './routineActions';
import { createSerialQueue } from './serialQueue';
import { createSettingsActions } from './settingsActions';

/**
 * Each write goes through `enqueueWrite` and changes state only after storage accepts it. An
 * action rejects on failure, and its caller shows the message.
 */
export function createAppStore(services) {
  return createStore((set, get) => {
    const context = { services, set, get, enqueueWrite: createSerialQueue() };
    return {
      /** 'loading', 'ready' or 'error'. */
      loadStatus: 'loading',
      loadErrorCode: null,
      repository: null,
      settings: DEFAULT_SETTINGS,
      areSettingsReadable: true,
      routines: [],
      deletedRoutines: [],
      /** The day records loaded so far, by dateKey. */
      dayRecords: {},
      /** The date that Home shows; null follows today. */
      homeDateKey: null,

      localTime: services.clock.getLocalTime(),
      locale: services.deviceInfo.getLocale(),
      fontScale: services.deviceInfo.getFontScale(),
      isAppActive: true,

      isAuthenticated: false,
      /** 'available', 'missing' or 'unreadable'. */
      passcodeStatus: 'missing',
      passcodeLength: null,
      biometricType: null,

      /** 'granted', 'denied' or 'undetermined'; null until it has been read. */
      notificationPermission: null,
      unscheduledRoutineIds: [],
      tappedReminderRoutineId: null,

      ...INITIAL_BACKUP_STATE,

      actions: {
        ...createLoadActions(context),
        ...createLifecycleActions(context),
        ...createSettingsActions(context),
        ...createRoutineActions(context),
        ...createDayActions(context),
        ...createLogActions(context),
        ...createPhotoActions(context),
        ...createReminderActions(context),
        ...createLockActions(context),
        ...createBackupActions(context),
      },
    };
  });
}
