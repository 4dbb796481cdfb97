import { countCodePoints, MAX_PAST_DAY_COUNT, MAX_ROUTINE_COUNT } from '../domain/limits';
import { formatCount } from './phrases';

const SAVE_ERROR_MESSAGES = {
  dateNotLoggable: `You can save for today and the ${MAX_PAST_DAY_COUNT} days before it. Nothing was saved; choose another day on Home.`,
  dayUnreadable: 'This day’s entries couldn’t be read, so nothing was saved over them.',
  logExists: 'This routine is already logged for this day. Open it again to change that log.',
  routineLimit: `Enoughly has room for ${MAX_ROUTINE_COUNT} routines. Delete one you no longer use to add another.`,
  valueTooLarge: 'There is no room for more on this day, so nothing was saved. Try a shorter note.',
};

export const REMINDER_UNSCHEDULED_MESSAGE =
  'Your routine is saved, but your phone couldn’t set its reminder.';

/** Returns null while `text` is within `maxLength`. */
export function getExcessLengthMessage(text, maxLength) {
  const excessCount = countCodePoints(text.trim()) - maxLength;
  if (excessCount <= 0) return null;
  return `${formatCount(excessCount, 'character')} over. Shorten it a little to save.`;
}

export function getSaveErrorMessage(errorCode) {
  return (
    SAVE_ERROR_MESSAGES[errorCode] ??
    'That couldn’t be saved, and nothing has changed. Check that your phone has free space, then try again.'
  );
}
