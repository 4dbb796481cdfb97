import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { LOGGED_VERSION_LABELS, VERSION_LABELS } from '../../copy/labels';
import { formatEarnedPoints } from '../../copy/logText';
import { formatCount } from '../../copy/phrases';
import { getVersionSteps } from '../../domain/steps';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { RoutineRow } from '../routines/RoutineRow';
import { VersionBadge } from '../version/VersionBadge';
import { QuickLogButton } from './QuickLogButton';

function describeSuggestion(routine, version) {
  const stepCount = getVersionSteps(routine.steps, version).length;
  return {
    version,
    status: VERSION_LABELS[version],
    detail: stepCount > 0 ? formatCount(stepCount, 'step') : 'No steps',
    buttonLabel: `Log ${routine.name} as ${VERSION_LABELS[version]}`,
  };
}

function describeExistingLog(routine, log) {
  return {
    version: log.version,
    status: LOGGED_VERSION_LABELS[log.version],
    detail: formatEarnedPoints(log.pointsEarned),
    buttonLabel: `Open log for ${routine.name}`,
  };
}

export const HomeRoutineRow = memo(function HomeRoutineRow({
  routine,
  log,
  dateKey,
  suggestedVersion,
  onQuickLog,
}) {
  const navigation = useNavigation();
  const { version, status, detail, buttonLabel } = log
    ? describeExistingLog(routine, log)
    : describeSuggestion(routine, suggestedVersion);

  function handleButtonPress() {
    if (log) navigation.navigate('LogDetail', { routineId: routine.id, dateKey });
    else onQuickLog([routine], suggestedVersion);
  }

  const button = (
    <QuickLogButton
      label={buttonLabel}
      version={version}
      isLogged={Boolean(log)}
      onPress={handleButtonPress}
    />
  );

  return (
    <RoutineRow
      routine={routine}
      label={`${routine.name}, ${status}, ${detail}`}
      trailing={button}
      onPress={() => navigation.navigate('RunRoutine', { routineId: routine.id, dateKey })}
    >
      <Row isWrapping>
        <VersionBadge version={version} label={status} />
        <AppText variant="small" tone="textMuted">
          {detail}
        </AppText>
      </Row>
    </RoutineRow>
  );
});
