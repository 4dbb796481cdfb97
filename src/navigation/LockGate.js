import { StyleSheet, View } from 'react-native';
import { FeedbackProvider } from '../components/common/FeedbackProvider';
import { AnnouncementsMutedContext } from '../hooks/useAnnouncement';
import { useAppStore } from '../hooks/useAppStore';
import { LockScreen } from '../screens/lock/LockScreen';
import { PrivacyOverlay } from '../screens/lock/PrivacyOverlay';
import { selectIsLocked } from '../store/selectors';

/** Covers `children` while the app is locked. They stay mounted, so drafts survive the lock. */
export function LockGate({ children }) {
  const isLocked = useAppStore(selectIsLocked);
  const isInAppSwitcher = useAppStore((state) => state.settings.lockEnabled && !state.isAppActive);
  const isCovered = isLocked || isInAppSwitcher;

  const lockScreen = (
    <FeedbackProvider>
      <LockScreen />
    </FeedbackProvider>
  );

  return (
    <>
      <View
        style={[styles.content, isCovered && styles.hidden]}
        aria-hidden={isCovered}
        collapsable={false}
      >
        <AnnouncementsMutedContext value={isLocked}>{children}</AnnouncementsMutedContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? lockScreen : <PrivacyOverlay />}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
