import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { VERSION_LABELS } from '../../copy/labels';
import { formatCount } from '../../copy/phrases';
import { VERSIONS } from '../../domain/enums';
import { MAX_POINTS, MIN_POINTS } from '../../domain/limits';
import { calculatePoints } from '../../domain/points';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { VersionBadge } from '../version/VersionBadge';

export function PointsField({ control }) {
  const { field } = useController({ control, name: 'points' });
  const points = field.value;

  const stepper = (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label="Fewer points"
        variant="muted"
        tone="accentText"
        isDisabled={points === MIN_POINTS}
        onPress={() => field.onChange(points - 1)}
      />
      <AppText
        variant="heading"
        isCentered
        aria-label={formatCount(points, 'point')}
        aria-live="polite"
        style={styles.value}
      >
        {points}
      </AppText>
      <IconButton
        icon="add"
        label="More points"
        variant="muted"
        tone="accentText"
        isDisabled={points === MAX_POINTS}
        onPress={() => field.onChange(points + 1)}
      />
    </Row>
  );

  return (
    <Card title="Points" accessory={stepper}>
      <Row isWrapping>
        {VERSIONS.map((version) => (
          <VersionBadge
            key={version}
            version={version}
            label={`${VERSION_LABELS[version]} ${calculatePoints(points, version)}`}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 36 },
});
