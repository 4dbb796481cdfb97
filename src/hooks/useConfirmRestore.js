import { useActions } from './useAppStore';
import { useDateFormatter } from './useDateFormatter';
import { useFeedback } from './useFeedback';

/** Returns a function that restores `backup` after confirmation. */
export function useConfirmRestore() {
  const { restoreBackup } = useActions();
  const { formatTimestamp } = useDateFormatter();
  const { requestConfirmation } = useFeedback();

  return async function confirmRestore(backup) {
    const isConfirmed = await requestConfirmation({
      title: 'Restore this backup?',
      message: `All routines, check-ins, logs, photos and reminders on this phone will be replaced by this backup (${formatTimestamp(backup.createdAt)}). Your app lock stays as it is.`,
      confirmLabel: 'Replace and restore',
      isDestructive: true,
    });
    if (isConfirmed) await restoreBackup({ backup });
  };
}
