import { createFakeDriveAuth, createFakeDriveClient } from './drive';
import { createFakeNotifier } from './notifier';
import { createFakePhotoFiles, createFakePhotoSources } from './photoFiles';
import { createFakeStorage } from './storage';
import {
  createCallRecorder,
  createFakeAppState,
  createFakeBiometrics,
  createFakeClock,
  createFakeDeviceInfo,
} from './system';

export function createFakeServices({ clock = createFakeClock(), ...overrides } = {}) {
  return {
    appState: createFakeAppState(),
    biometrics: createFakeBiometrics(),
    clock,
    deviceInfo: createFakeDeviceInfo(),
    driveAuth: createFakeDriveAuth(),
    driveClient: createFakeDriveClient(),
    haptics: createCallRecorder(['playTap', 'playSuccess']),
    notifier: createFakeNotifier(clock),
    photoFiles: createFakePhotoFiles(),
    photoSources: createFakePhotoSources(),
    secureStore: createFakeStorage(),
    storage: createFakeStorage(),
    systemUi: createCallRecorder([
      'applyTheme',
      'hideSplashScreen',
      'openAppSettings',
      'openExactAlarmSettings',
      'setAppSwitcherProtection',
      'setKeepAwake',
    ]),
    ...overrides,
  };
}
