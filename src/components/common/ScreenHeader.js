import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { MIN_TARGET_SIZE, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

// A longer title, such as a 60-character routine name, uses smaller text.
const MAX_HEADING_LENGTH = 28;

/** The header of a stack screen or a full-screen overlay. */
export function ScreenHeader({ title, isModal = false, onClose, action }) {
  const isLargeText = useIsLargeText();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onClose}
      />
      <Column isFlexible>
        {title && (
          <AppText
            variant={title.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'}
            isScaleLimited
            role="heading"
            isCentered
            numberOfLines={3}
          >
            {title}
          </AppText>
        )}
      </Column>
      {action ?? (!isLargeText && <View style={styles.spacer} />)}
    </Row>
  );
}

export function TabTitle({ children }) {
  return (
    <AppText variant="title" role="heading" style={styles.tabTitle}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  spacer: { width: MIN_TARGET_SIZE },
  tabTitle: { marginTop: spacing.sm },
});
