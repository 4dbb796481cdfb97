import { StyleSheet } from 'react-native';
import { VERSION_LABELS } from '../../copy/labels';
import { VERSIONS } from '../../domain/enums';
import { usePalette } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { VersionIcon } from './VersionIcon';

export function VersionBadge({ version, label = VERSION_LABELS[version] }) {
  const colors = usePalette()[version];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.tint }]}>
      <VersionIcon version={version} size={15} />
      <AppText variant="captionStrong" color={colors.text}>
        {label}
      </AppText>
    </Row>
  );
}

export function VersionLegend() {
  return (
    <Row isCentered isWrapping>
      {VERSIONS.map((version) => (
        <VersionBadge key={version} version={version} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.sm + 2,
    borderRadius: radius.card,
  },
});
