import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useHasOverlay } from '../components/common/Overlay';
import { useActions, useAppStore } from '../hooks/useAppStore';
import { selectCanOpenReminder } from '../store/selectors';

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
