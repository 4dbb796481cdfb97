import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';

/** A centered card for an empty, error or status state. `children` are its actions. */
export function EmptyState({ icon, colors, artwork, title, message, isAnnounced, children }) {
  useAnnouncement(isAnnounced && title);
  return (
    <Card style={styles.card}>
      <Column gap="md" isCentered>
        {artwork ?? <IconBadge icon={icon} size={72} colors={colors} />}
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" tone="textMuted" isCentered style={styles.message}>
          {message}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.xl },
  message: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
