import { View } from 'react-native';
import { createStylesHook, usePalette } from '../../hooks/usePalette';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { radius, spacing } from '../../styles/spacing';
import { VersionIllustration } from '../artwork/VersionIllustration';
import { AppText } from '../common/AppText';

export function IllustratedCard({ version, headline, line, children }) {
  const styles = useStyles();
  const colors = usePalette()[version];
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.card, { backgroundColor: colors.tint }]}>
      <VersionIllustration version={version} />
      <View style={styles.minHeightSpacer} />
      <View style={[styles.content, isLargeText ? styles.aboveArtwork : styles.besideArtwork]}>
        <AppText variant="heading" role="heading" color={colors.text}>
          {headline}
        </AppText>
        <AppText variant="small" style={styles.line}>
          {line}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flexDirection: 'row',
    borderRadius: radius.large,
    borderWidth: 2,
    borderColor: palette.frame,
    boxShadow: palette.cardShadow,
    overflow: 'hidden',
  },
  content: { alignItems: 'flex-start', gap: spacing.xs, padding: spacing.xl },
  besideArtwork: { width: '70%', paddingRight: 0, paddingBottom: spacing.page },
  aboveArtwork: { width: '100%', paddingBottom: '48%' },
  // Percentage padding is relative to the width, so the card is never shorter than its artwork.
  minHeightSpacer: { paddingTop: '53%' },
  line: { marginRight: spacing.md, marginBottom: spacing.sm },
}));
