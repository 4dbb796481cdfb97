import { getReasonAnswers, getSuggestionReason } from '../../copy/guidanceText';
import { VERSION_LABELS } from '../../copy/labels';
import { VERSIONS } from '../../domain/enums';
import { createStylesHook, usePalette } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Card, ListCard } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { VersionCircle } from '../version/VersionIcon';

const VERSION_DESCRIPTIONS = {
  full: 'Every step, for all of the routine’s points.',
  light: 'Only the steps you marked Light, for half the points, rounded up.',
  skipped: 'No steps. Choosing rest is care too, and earns 1 point.',
};

export function GuidanceSheet({ title, checkIn, guidance, onClose }) {
  const styles = useStyles();
  const colors = usePalette()[guidance.version];
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        <AppText>{getSuggestionReason(guidance)}</AppText>
        <Row isWrapping>
          {getReasonAnswers(checkIn, guidance).map(({ question, answer }) => (
            <Column
              key={`${question}: ${answer}`}
              accessible
              aria-label={`You answered ${question}: ${answer}`}
              style={[styles.answer, { backgroundColor: colors.tint }]}
            >
              <AppText variant="caption">{question}</AppText>
              <AppText variant="bodyStrong" color={colors.text}>
                {answer}
              </AppText>
            </Column>
          ))}
        </Row>
      </Card>
      <ListCard>
        {VERSIONS.map((version) => (
          <ListRow
            key={version}
            leading={<VersionCircle version={version} />}
            title={VERSION_LABELS[version]}
            subtitle={VERSION_DESCRIPTIONS[version]}
          />
        ))}
      </ListCard>
      <AppText variant="small" tone="textMuted" isCentered>
        It’s only a suggestion. The choice is always yours, and all three count.
      </AppText>
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  answer: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    borderWidth: palette.outlineWidth,
    borderColor: palette.border,
  },
}));
