import AsyncStorage from '@react-native-async-storage/async-storage';
import { applicationId } from 'expo-application';
import Constants from 'expo-constants';
import { AppState, Platform } from 'react-native';
import { biometrics } from './biometrics';
import { createClock } from './clock';
import { deviceInfo } from './deviceInfo';
import { createDriveAuth } from './drive/driveAuth';
import { createDriveClient } from './drive/driveClient';
import { haptics } from './haptics';
import { createNotifier } from './notifier';
import { photoFiles } from './photos/photoFiles';
import { photoSources } from './photos/photoSources';
import { secureStore } from './secureStore';
import { systemUi } from './systemUi';

export function createDeviceServices() {
  const clock = createClock();
  const clientId = Constants.expoConfig.extra?.googleClientIds?.[Platform.OS];
  const driveAuth = createDriveAuth({ clientId, applicationId, secureStore, clock });
  return {
    appState: AppState,
    biometrics,
    clock,
    deviceInfo,
    driveAuth,
    driveClient: createDriveClient({ auth: driveAuth }),
    haptics,
    notifier: createNotifier(clock),
    photoFiles,
    photoSources,
    secureStore,
    storage: AsyncStorage,
    systemUi,
  };
}
