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

  async setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // The package skips a repeated prevent call, but a recreated Activity needs the flag again.
    await ScreenCapture.allowScreenCaptureAsync();
    if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
  },

  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),

  openAppSettings: () => Linking.openSettings(),

  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
