import { createStylesHook } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Selectable } from './Selectable';

/** `optionLabels` maps each value to its label. */
export function SegmentedControl({ label, optionLabels, value, onChange }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" isWrapping style={styles.control}>
      {Object.entries(optionLabels).map(([optionValue, optionLabel]) => (
        <Selectable
          key={optionValue}
          role="radio"
          label={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          style={styles.segment}
        >
          {(tone) => (
            <AppText variant="smallStrong" tone={tone}>
              {optionLabel}
            </AppText>
          )}
        </Selectable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  control: {
    padding: spacing.xs,
    borderRadius: radius.button,
    borderWidth: palette.outlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 0,
  },
}));
