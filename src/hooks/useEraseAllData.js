import { useActions } from './useAppStore';
import { useFeedback } from './useFeedback';

const ERASE_DIALOG = {
  title: 'Erase all data?',
  message:
    'Your routines, check-ins, logs, photos, reminders and passcode will be removed from this phone. This can’t be undone. Backups in your Google Drive stay there.',
  confirmLabel: 'Erase everything',
  cancelLabel: 'Keep my data',
  isDestructive: true,
};

/** Returns a function that erases all data after confirmation. */
export function useEraseAllData() {
  const { eraseAllData } = useActions();
  const { requestConfirmation, showToast } = useFeedback();

  return async function confirmErase() {
    if (!(await requestConfirmation(ERASE_DIALOG))) return;
    await eraseAllData().catch(() =>
      showToast('Erasing didn’t finish, so some data may remain. Please try again.'),
    );
  };
}
