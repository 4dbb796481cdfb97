import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

export const systemUi = {
  hideSplashScreen: () => SplashScreen.hide(),

  /** Themes native dialogs and the root view that shows during screen transitions. */
  applyTheme({ colorScheme, backgroundColor }) {
    Appearance.setColorScheme(colorScheme);
    return setBackgroundColorAsync(backgroundColor);
  },

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },

  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),

  openAppSettings: () => Linking.openSettings(),

  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
