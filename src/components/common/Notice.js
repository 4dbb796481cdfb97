import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/** A tinted explanation. `colors` is a version's colors; `action` is `{ label, onPress }`. */
export function Notice({ icon, leading, title, message, colors, action, isAnnounced = false }) {
  const styles = useStyles();
  useAnnouncement(isAnnounced && title);
  return (
    <Row gap="md" style={[styles.notice, colors && { backgroundColor: colors.tint }]}>
      {leading ?? <Icon name={icon} size={20} tone="accentText" color={colors?.text} />}
      <Column isFlexible>
        <AppText variant="smallStrong" color={colors?.text}>
          {title}
        </AppText>
        {Boolean(message) && <AppText variant="small">{message}</AppText>}
        {action && <Button variant="link" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: {
    alignItems: 'flex-start',
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: palette.outlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.surfaceMuted,
  },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
}));
