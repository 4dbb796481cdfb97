import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/usePalette';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { durationMs, radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const handleCancel = () => onAnswer(false);
  useAnnouncement(title);

  return (
    <Overlay onClose={handleCancel}>
      <View style={styles.container}>
        <Scrim onPress={handleCancel} />
        <Animated.View entering={FadeIn.duration(durationMs.short)} style={styles.dialog}>
          <ScrollView
            persistentScrollbar
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <AppText variant="heading" role="heading" isCentered>
              {title}
            </AppText>
            <AppText variant={isLargeText ? 'small' : 'body'} tone="textMuted" isCentered>
              {message}
            </AppText>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel}
            variant={isDestructive ? 'primary' : 'secondary'}
            onPress={handleCancel}
          />
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.page + spacing.xl,
  },
  dialog: {
    flexShrink: 1,
    borderRadius: radius.large,
    backgroundColor: palette.surface,
    gap: spacing.sm,
    padding: spacing.xl,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
