import * as Haptics from 'expo-haptics';
import { ignoreError } from '../domain/errors';

export const haptics = {
  playTap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError),
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
};
