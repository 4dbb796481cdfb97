import { View } from 'react-native';
import { VERSION_LABELS } from '../../copy/labels';
import { formatCount, joinDetails } from '../../copy/phrases';
import { VERSIONS } from '../../domain/enums';
import { calculatePoints } from '../../domain/points';
import { getVersionSteps } from '../../domain/steps';
import { createStylesHook, usePalette } from '../../hooks/usePalette';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { VersionIcon } from '../version/VersionIcon';

function VersionTile({ version, stepCount, points, isSelected, isSuggested, onPress, style }) {
  const styles = useStyles();
  const colors = usePalette()[version];
  const stepText = stepCount > 0 && formatCount(stepCount, 'step');
  const label = [
    VERSION_LABELS[version],
    stepText,
    formatCount(points, 'point'),
    isSuggested && 'suggested',
  ];
  const selectedStyle = { backgroundColor: colors.tint, borderColor: colors.text };

  return (
    <Touchable
      role="radio"
      label={label.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && [styles.selectedTile, selectedStyle], style]}
    >
      <VersionIcon version={version} size={28} />
      <AppText variant="bodyStrong" color={isSelected ? colors.text : undefined}>
        {VERSION_LABELS[version]}
      </AppText>
      <AppText variant="caption" tone={isSelected ? 'text' : 'textMuted'} isCentered>
        {/* The no-break space keeps a number with its unit when the line wraps. */}
        {joinDetails(stepText, formatCount(points, 'pt').replace(' ', '\u00A0'))}
      </AppText>
      {isSuggested && (
        <View style={[styles.suggestedTag, { backgroundColor: colors.text }]}>
          <AppText variant="captionStrong" tone="surface" isScaleLimited>
            Suggested
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function VersionTiles({ steps, routinePoints, value, suggestedVersion, onChange }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Version" style={isLargeText ? styles.column : styles.row}>
      {VERSIONS.map((version) => (
        <VersionTile
          key={version}
          version={version}
          stepCount={getVersionSteps(steps, version).length}
          points={calculatePoints(routinePoints, version)}
          isSelected={version === value}
          isSuggested={version === suggestedVersion}
          onPress={() => onChange(version)}
          style={!isLargeText && styles.rowTile}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  column: { gap: spacing.xl, marginTop: spacing.sm },
  rowTile: { flex: 1 },
  tile: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.frame,
    backgroundColor: palette.surface,
    boxShadow: palette.cardShadow,
  },
  // High Contrast outlines every tile, so the selected one needs a thicker outline.
  selectedTile: { boxShadow: `0 0 0 ${palette.outlineWidth}px ${palette.border}` },
  suggestedTag: {
    position: 'absolute',
    top: -spacing.md,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
}));
