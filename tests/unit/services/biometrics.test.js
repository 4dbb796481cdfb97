import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import { biometrics } from '../../../src/services/biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  authenticateAsync: jest.fn(async () => ({ success: false, error: 'user_cancel' })),
  hasHardwareAsync: jest.fn(async () => true),
  isEnrolledAsync: jest.fn(async () => true),
  supportedAuthenticationTypesAsync: jest.fn(async () => [2]),
}));

describe('biometrics', () => {
  it('prompts without the device PIN fallback', async () => {
    await biometrics.authenticate();
    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock Enoughly',
      cancelLabel: 'Use passcode',
      fallbackLabel: '',
      disableDeviceFallback: true,
    });
  });

  it('resolves to false for a cancelled prompt', async () => {
    expect(await biometrics.authenticate()).toBe(false);
  });

  it('names the enrolled type', async () => {
    expect(await biometrics.getEnrolledType()).toBe(
      Platform.select({ ios: 'faceId', android: 'biometrics' }),
    );
  });

  it.each(['hasHardwareAsync', 'isEnrolledAsync'])('has no type when %s is false', async (name) => {
    jest.mocked(LocalAuthentication)[name].mockResolvedValueOnce(false);
    expect(await biometrics.getEnrolledType()).toBeNull();
  });
});
