import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';

export function SectionTitle({ children }) {
  return (
    <AppText variant="largeStrong" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
