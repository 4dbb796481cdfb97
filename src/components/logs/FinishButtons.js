import { StyleSheet } from 'react-native';
import { formatEarnedPoints } from '../../copy/logText';
import { joinDetails } from '../../copy/phrases';
import { VERSIONS } from '../../domain/enums';
import { calculatePoints } from '../../domain/points';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

const FINISH_LABELS = { full: 'Complete Full', light: 'Finish Light', skipped: 'Skip and rest' };

export function FinishButtons({ selectedVersion, routinePoints, isBusy, onFinish }) {
  const points = calculatePoints(routinePoints, selectedVersion);
  return (
    <>
      <Button
        label={joinDetails(FINISH_LABELS[selectedVersion], formatEarnedPoints(points))}
        isBusy={isBusy}
        onPress={() => onFinish(selectedVersion)}
      />
      <Row isWrapping>
        {VERSIONS.filter((version) => version !== selectedVersion).map((version) => (
          <Button
            key={version}
            label={FINISH_LABELS[version]}
            variant="secondary"
            onPress={() => onFinish(version)}
            style={styles.alternative}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  alternative: { flexGrow: 1, minWidth: '45%', minHeight: 46 },
});
