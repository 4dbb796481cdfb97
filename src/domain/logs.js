import { calculatePoints } from './points';
import { getDoneStepIds } from './steps';

const EMPTY_FORM_VALUES = { checkedStepIds: [], note: '', photos: [] };

/** `log` is undefined for a routine that has not been logged. */
export function getLogFormValues(log) {
  if (!log) return EMPTY_FORM_VALUES;
  return { checkedStepIds: log.stepsDone, note: log.note, photos: log.photos };
}

/** Applies a draft and scores it from the log's own snapshot, never from the current routine. */
export function applyLogDraft(log, { version, checkedStepIds, note, photos }) {
  return {
    ...log,
    version,
    stepsDone: getDoneStepIds(log.steps, version, checkedStepIds),
    pointsEarned: calculatePoints(log.routinePoints, version),
    note,
    photos,
  };
}

/** Snapshots the routine, so that editing or deleting it does not change history. */
export function createLog({ id, routine, dateKey, createdAt, draft }) {
  const snapshot = {
    id,
    routineId: routine.id,
    routineName: routine.name,
    category: routine.category,
    routinePoints: routine.points,
    steps: routine.steps,
    date: dateKey,
    createdAt,
  };
  return applyLogDraft(snapshot, { ...EMPTY_FORM_VALUES, ...draft });
}
