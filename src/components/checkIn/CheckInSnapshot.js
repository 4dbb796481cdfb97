import { View } from 'react-native';
import { getScaleWord, SCALE_LABELS } from '../../copy/labels';
import { capitalize } from '../../copy/phrases';
import { SCALES } from '../../domain/enums';
import { MAX_SCALE_VALUE } from '../../domain/limits';
import { createStylesHook } from '../../hooks/usePalette';
import { useIsNarrow } from '../../hooks/useWindowLayout';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';

function ScaleMeter({ scale, value }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const word = getScaleWord(scale, value);
  return (
    <View accessible aria-label={`${SCALE_LABELS[scale]}: ${word}`} style={styles.meter}>
      <AppText variant="caption" tone="textMuted">
        {SCALE_LABELS[scale]}
      </AppText>
      <AppText variant="bodyStrong">{word}</AppText>
      <View style={[styles.segments, { width: isNarrow ? 64 : 84 }]}>
        {Array.from({ length: MAX_SCALE_VALUE }, (_, index) => (
          <View key={index} style={[styles.segment, index < value && styles.filledSegment]} />
        ))}
      </View>
    </View>
  );
}

/** Shows the start of a long note unless `isExpanded`. */
export function CheckInSnapshot({ checkIn, isExpanded = false, onEdit }) {
  const styles = useStyles();
  const { intention, note } = checkIn;
  const emotions = capitalize(checkIn.emotions.join(', '));
  return (
    <Card>
      <Row isWrapping>
        {SCALES.map((scale) => (
          <ScaleMeter key={scale} scale={scale} value={checkIn[scale]} />
        ))}
      </Row>
      <Row>
        <Column gap="xs" isFlexible>
          <AppText variant="small" tone="textMuted">
            <AppText variant="smallStrong">{emotions || 'Checked in'}</AppText>
            {intention !== '' && ` · “${intention}”`}
          </AppText>
          {note !== '' && (
            <AppText variant="small" tone="textMuted" numberOfLines={isExpanded ? undefined : 3}>
              {note}
            </AppText>
          )}
        </Column>
        {onEdit && (
          <Button
            label="Edit"
            accessibleLabel="Edit check-in"
            variant="link"
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  meter: { flexGrow: 1, gap: 2 },
  segments: { flexDirection: 'row', gap: 3, marginTop: 2 },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: palette.track },
  filledSegment: { backgroundColor: palette.accentGradient[1] },
  editButton: { alignSelf: 'flex-start', justifyContent: 'flex-end', marginVertical: -spacing.md },
}));
