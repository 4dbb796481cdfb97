import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/usePalette';
import { selectCanOpenReminder } from '../../store/selectors';
import { durationMs, radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const canOpenReminder = useAppStore(selectCanOpenReminder);

  // A tapped reminder waits until no overlay is open, and a sheet holds no input to lose.
  useEffect(() => {
    if (canOpenReminder) onClose();
  }, [canOpenReminder, onClose]);

  return (
    <Overlay onClose={onClose}>
      <View style={[styles.container, { paddingTop: insets.top + spacing.lg }]}>
        <Scrim onPress={onClose} />
        <Animated.View entering={FadeInDown.duration(durationMs.medium)} style={styles.sheet}>
          <Row isSpread style={styles.header}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
          </Row>
          <ScrollView
            style={styles.scrollView}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: palette.backgroundGradient[1],
    boxShadow: palette.cardShadow,
  },
  header: { padding: spacing.lg, paddingLeft: spacing.xl, paddingBottom: spacing.xs },
  // A ScrollView grows by default, which would make every sheet full height.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
