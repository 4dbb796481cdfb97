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

/** A log keeps these fields, so that editing or deleting its routine does not change history. */
export function createRoutineSnapshot({ id, name, category, points, steps }) {
  return { routineId: id, routineName: name, category, routinePoints: points, steps };
}

export function createLog({ id, routine, dateKey, createdAt, draft }) {
  const log = { id, ...createRoutineSnapshot(routine), date: dateKey, createdAt };
  return applyLogDraft(log, { ...EMPTY_FORM_VALUES, ...draft });
}
