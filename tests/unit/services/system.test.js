import { launchImageLibraryAsync } from 'expo-image-picker';
import { getCalendars } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import { setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { createClock } from '../../../src/services/clock';
import { deviceInfo } from '../../../src/services/deviceInfo';
import { photoSources } from '../../../src/services/photos/photoSources';
import { secureStore } from '../../../src/services/secureStore';
import { systemUi } from '../../../src/services/systemUi';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US' }],
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

describe('clock', () => {
  it('follows a time zone change that Date has not seen', () => {
    jest.useFakeTimers({ now: new Date('2027-01-08T15:30:00Z') });
    getCalendars.mockReturnValue([{ timeZone: 'UTC' }]);
    const clock = createClock();
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
    expect(clock.getLocalTime()).toEqual({
      dateKey: '2027-01-09',
      hour: 0,
      timeZone: 'Asia/Tokyo',
    });
  });
});

describe('deviceInfo', () => {
  it('numbers Sunday as weekday 0', () => {
    getCalendars.mockReturnValue([{ firstWeekday: 1 }]);
    expect(deviceInfo.getLocale().firstWeekday).toBe(0);
  });
});

describe('secureStore', () => {
  it('writes values that stay on this device', async () => {
    await secureStore.setItem('key', 'value');
    expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'this-device-only',
    });
  });
});

describe('systemUi', () => {
  it('protects the app switcher with the call of the platform', async () => {
    await systemUi.setAppSwitcherProtection(true);
    const expectedFunction = Platform.select({
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
      android: ScreenCapture.preventScreenCaptureAsync,
    });
    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});

describe('photoSources', () => {
  it('limits the picker to images and to selectionLimit', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [] });
    await photoSources.pickImageUris(3);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
  });

  it('returns no URIs for a cancelled picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoSources.pickImageUris(1)).toEqual([]);
  });
});
