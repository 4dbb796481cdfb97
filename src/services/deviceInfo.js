import { nativeApplicationVersion } from 'expo-application';
import { modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, PixelRatio } from 'react-native';

export const deviceInfo = {
  appVersion: nativeApplicationVersion,
  // The model, because the device name often contains its owner's name.
  deviceLabel: modelName ?? 'Phone',

  getFontScale: () => PixelRatio.getFontScale(),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

  getLocale() {
    const { firstWeekday, uses24hourClock } = getCalendars()[0];
    return {
      languageTag: getLocales()[0].languageTag,
      // expo-localization numbers weekdays 1-7; the app uses 0-6.
      firstWeekday: firstWeekday - 1,
      uses24HourClock: uses24hourClock,
    };
  },
};
