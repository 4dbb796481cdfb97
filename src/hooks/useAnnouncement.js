import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True for content under the lock screen, which a screen reader must not speak. */
export const AnnouncementsMutedContext = createContext(false);

/** Speaks `message` through the screen reader whenever it changes. */
export function useAnnouncement(message) {
  const isMuted = useContext(AnnouncementsMutedContext);
  useEffect(() => {
    if (message && !isMuted) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isMuted]);
}
