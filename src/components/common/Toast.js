import { useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/usePalette';
import { durationMs, MIN_TARGET_SIZE, radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TIMEOUT_MS = 7000;
const SCREEN_READER_TIMEOUT_MS = 30_000;
const TAB_BAR_OFFSET = 72;

/** `action` is `{ label, onPress }`. */
export function Toast({ message, action, onDismiss }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { deviceInfo } = useServices();
  useAnnouncement(message);

  useEffect(() => {
    const timerPromise = deviceInfo
      .isScreenReaderEnabled()
      .then((isEnabled) =>
        setTimeout(onDismiss, isEnabled ? SCREEN_READER_TIMEOUT_MS : TIMEOUT_MS),
      );
    return () => timerPromise.then(clearTimeout);
  }, [deviceInfo, onDismiss]);

  function handleAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(durationMs.medium)}
      style={[styles.toast, { bottom: insets.bottom + TAB_BAR_OFFSET }, !action && styles.passive]}
    >
      <AppText variant="small" tone="surface" role="alert" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={handleAction} style={styles.action}>
          <AppText variant="bodyStrong" tone="surface">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.large,
    backgroundColor: palette.text,
    boxShadow: palette.raisedShadow,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
