import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Row } from './Layout';

export function LoadingState({ label }) {
  const palette = usePalette();
  return (
    <Row gap="md" isCentered style={styles.row}>
      <ActivityIndicator color={palette.accentText} aria-hidden />
      <AppText variant="small" tone="textMuted">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
});
