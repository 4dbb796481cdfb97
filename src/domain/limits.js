export const MAX_ROUTINE_NAME_LENGTH = 60;
export const MAX_STEP_TITLE_LENGTH = 80;
export const MAX_INTENTION_LENGTH = 120;
export const MAX_MOOD_NOTE_LENGTH = 500;
export const MAX_LOG_NOTE_LENGTH = 1000;

export const MAX_STEP_COUNT = 20;
export const MAX_PHOTO_COUNT = 4;
export const MAX_ROUTINE_COUNT = 100;

export const MIN_POINTS = 1;
export const MAX_POINTS = 10;
export const MIN_SCALE_VALUE = 1;
export const MAX_SCALE_VALUE = 5;

export const MAX_PAST_DAY_COUNT = 7;

export const MAX_BACKUP_COUNT = 5;
export const MAX_BACKUP_MEGABYTES = 100;

/** Length limits count code points, so that an emoji does not count as two characters. */
export function countCodePoints(text) {
  return [...text].length;
}
