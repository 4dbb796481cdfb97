import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

export const biometrics = {
  /** Returns 'faceId', 'touchId' or 'biometrics', or null without enrolled hardware. */
  async getEnrolledType() {
    const isEnrolled =
      (await LocalAuthentication.hasHardwareAsync()) &&
      (await LocalAuthentication.isEnrolledAsync());
    if (!isEnrolled) return null;
    // Android reports which sensors exist, not which one is enrolled.
    if (Platform.OS === 'android') return 'biometrics';
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const hasFaceId = types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
    return hasFaceId ? 'faceId' : 'touchId';
  },

  async authenticate() {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: 'Unlock Enoughly',
      cancelLabel: 'Use passcode',
      fallbackLabel: '',
      // Otherwise the phone's own PIN would unlock the app.
      disableDeviceFallback: true,
    });
    return result.success;
  },
};
