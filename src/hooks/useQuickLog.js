import { useCallback } from 'react';
import { getQuickLogConfirmation } from '../copy/logText';
import { useActions, useServices } from './useAppStore';
import { useFeedback } from './useFeedback';

/** Returns `logRoutines(routines, version)`, which logs them in one write and offers Undo. */
export function useQuickLog(dateKey) {
  const { addLogs, deleteLogs } = useActions();
  const { haptics } = useServices();
  const { showToast, showSaveError } = useFeedback();

  return useCallback(
    (routines, version) => {
      function confirmLogs(logs) {
        // Empty after the second tap of a double tap.
        if (logs.length === 0) return;
        const logIds = logs.map((log) => log.id);
        haptics.playSuccess();
        showToast(getQuickLogConfirmation(logs), {
          label: 'Undo',
          onPress: () => deleteLogs(dateKey, logIds).catch(showSaveError),
        });
      }
      addLogs({ routines, dateKey, version }).then(confirmLogs, showSaveError);
    },
    [dateKey, addLogs, deleteLogs, haptics, showToast, showSaveError],
  );
}
