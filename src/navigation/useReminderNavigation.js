import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useHasOverlay } from '../components/common/Overlay';
import { useActions, useAppStore } from '../hooks/useAppStore';
import { selectIsBackupJobRunning, selectIsLocked } from '../store/selectors';

function selectCanOpenReminder(state) {
  return (
    state.tappedReminderRoutineId !== null &&
    // A tap can be reported before the foreground event that decides whether to lock.
    state.isAppActive &&
    !selectIsLocked(state) &&
    !selectIsBackupJobRunning(state)
  );
}

/** Pushes the routine of a tapped reminder above the current screen, which keeps its draft. */
export function useReminderNavigation(navigation) {
  const { consumeTappedReminder } = useActions();
  const canOpenReminder = useAppStore(selectCanOpenReminder);
  const hasOverlay = useHasOverlay();

  useEffect(() => {
    if (!canOpenReminder || hasOverlay) return;
    consumeTappedReminder().then((params) => {
      // Two open forms for one log would overwrite each other's note and photos.
      const { routes } = navigation.getState();
      const isAlreadyOpen = routes.some((route) => shallow(route.params, params));
      if (params && !isAlreadyOpen) navigation.push('RunRoutine', params);
    });
  }, [canOpenReminder, hasOverlay, consumeTappedReminder, navigation]);
}
