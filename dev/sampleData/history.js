import { v4 as createUuid } from 'uuid';
import { shiftDateKey } from '../../src/domain/dates';
import { getGuidance } from '../../src/domain/guidance';
import * as limits from '../../src/domain/limits';
import { createLog } from '../../src/domain/logs';
import { getPhotoFileName } from '../../src/domain/schemas/records';
import { IMAGE_SIZE } from './images';
import { createLongText } from './routines';

// Repeats from today backwards.
const CHECK_IN_CYCLE = [
  { energy: 2, emotions: ['tired', 'hopeful'], intention: 'One thing at a time' },
  { energy: 3, stress: 2, sleep: 4, emotions: ['calm'] },
  {
    energy: 1,
    stress: 4,
    sleep: 2,
    emotions: ['anxious'],
    intention: 'Early night',
    note: 'A long day. Went to bed at nine and didn’t feel bad about it.',
  },
  { energy: 4, stress: 2, sleep: 4, emotions: ['calm', 'happy'], intention: 'Walk at lunch' },
  { energy: 5, stress: 1, sleep: 5, emotions: ['happy'] },
  { energy: 3, stress: 4, emotions: ['irritated'], note: 'Too many messages.' },
  { energy: 3, sleep: 2, emotions: ['sad'], intention: 'Call a friend' },
  { energy: 4, emotions: ['hopeful'] },
  { energy: 2, stress: 2, emotions: ['tired'] },
];

export function buildCheckIn(dateKey, answers) {
  const defaults = { energy: 3, stress: 3, sleep: 3, emotions: [], note: '', intention: '' };
  return { date: dateKey, ...defaults, savedAt: `${dateKey}T08:00:00.000Z`, ...answers };
}

export function buildPhoto(dateKey) {
  const id = createUuid();
  return { id, fileName: getPhotoFileName(id), ...IMAGE_SIZE, takenAt: `${dateKey}T20:00:00.000Z` };
}

export function buildLog(routine, dateKey, draft) {
  const createdAt = `${dateKey}T20:00:00.000Z`;
  return createLog({
    id: createUuid(),
    routine,
    dateKey,
    createdAt,
    draft: { version: 'full', ...draft },
  });
}

function buildSampleLog({ routine, routineIndex, dateKey, dayIndex, suggestedVersion }) {
  const version = (dayIndex + routineIndex) % 4 === 0 ? 'light' : suggestedVersion;
  const hasPhotos = routineIndex === 0 && dayIndex % 7 === 1;
  return buildLog(routine, dateKey, {
    version,
    note: hasPhotos ? 'Skin felt calmer than last week.' : '',
    photos: hasPhotos ? [buildPhoto(dateKey), buildPhoto(dateKey)] : [],
  });
}

/** Each past day has a check-in and a log of every routine. Today has logged only the second. */
export function buildHistory(routines, todayDateKey, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const dateKey = shiftDateKey(todayDateKey, -dayIndex);
    const checkIn = buildCheckIn(dateKey, CHECK_IN_CYCLE[dayIndex % CHECK_IN_CYCLE.length]);
    const suggestedVersion = getGuidance(checkIn).version;
    const logs = routines.map((routine, routineIndex) =>
      buildSampleLog({ routine, routineIndex, dateKey, dayIndex, suggestedVersion }),
    );
    return { date: dateKey, checkIn, logs: dayIndex === 0 ? logs.slice(1, 2) : logs };
  });
}

/** Fills every note and intention to its limit. */
export function fillNotes({ date, checkIn, logs }) {
  return {
    date,
    checkIn: {
      ...checkIn,
      intention: createLongText(limits.MAX_INTENTION_LENGTH),
      note: createLongText(limits.MAX_MOOD_NOTE_LENGTH),
    },
    logs: logs.map((log) => ({ ...log, note: createLongText(limits.MAX_LOG_NOTE_LENGTH) })),
  };
}
