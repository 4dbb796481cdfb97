import { getReasonAnswers, getSuggestionReason } from '../../copy/guidanceText';
import { createStylesHook, usePalette } from '../../hooks/usePalette';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { VersionGuide } from '../version/VersionGuide';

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
      <VersionGuide />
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
