import { sumPoints } from '../domain/points';
import { VERSION_LABELS } from './labels';
import { formatCount, joinDetails } from './phrases';

const CONFIRMATIONS = {
  full: 'Lovely. Full version done',
  light: 'Light is enough',
  skipped: 'You chose rest. It counts',
};

const ENERGY_SUMMARIES = {
  1: 'drained',
  2: 'low energy',
  3: 'steady energy',
  4: 'good energy',
  5: 'bright energy',
};

export function formatEarnedPoints(points) {
  return `+${formatCount(points, 'point')}`;
}

export function getLogConfirmation(version, points) {
  return joinDetails(CONFIRMATIONS[version], formatEarnedPoints(points));
}

/** More than one log is added at once only by "Rest for the remaining routines". */
export function getQuickLogConfirmation(logs) {
  if (logs.length === 1) return getLogConfirmation(logs[0].version, logs[0].pointsEarned);
  const routineCount = formatCount(logs.length, 'routine');
  return joinDetails(`You chose rest for ${routineCount}`, formatEarnedPoints(sumPoints(logs)));
}

export function describeLog(log, isRoutineDeleted) {
  const isRest = log.version === 'skipped';
  return joinDetails(
    isRest ? 'Chose rest' : VERSION_LABELS[log.version],
    !isRest && formatCount(log.stepsDone.length, 'step'),
    log.note && 'note',
    log.photos.length > 0 && formatCount(log.photos.length, 'photo'),
    isRoutineDeleted && 'deleted routine',
  );
}

export function summarizeCheckIn({ energy, emotions }) {
  return [ENERGY_SUMMARIES[energy], ...emotions].join(', ');
}
