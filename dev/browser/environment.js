import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { createClock } from '../../src/services/clock';
import { photoSources } from '../../src/services/photos/photoSources';
import { createFakeServices } from '../fakes/services';
import { createFakeDeviceInfo } from '../fakes/system';
import { ScrollPager } from '../ScrollPager';
import { CameraPreview } from './CameraPreview';
import { createBrowserPhotoFiles } from './photoFiles';
import { TimeInput } from './TimeInput';
import './preview.css';

const query = new URLSearchParams(window.location.search);

export const scenario = { name: query.get('scenario'), theme: query.get('theme') ?? undefined };

export const nativeViews = { CameraView: CameraPreview, Pager: ScrollPager, TimePicker: TimeInput };

export async function createServices() {
  return {
    ...createFakeServices(),
    appState: AppState,
    clock: createClock(),
    deviceInfo: createFakeDeviceInfo({
      appVersion: Constants.expoConfig.version,
      fontScale: Number(query.get('fontScale') ?? 1),
    }),
    photoFiles: await createBrowserPhotoFiles(),
    photoSources: { ...photoSources, requestCameraPermission: async () => true },
    secureStore: AsyncStorage,
    storage: AsyncStorage,
  };
}
