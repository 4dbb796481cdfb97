import { useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import { useActions, useAppStore } from './useAppStore';

/** Returns the record of each date, or null until all of them are loaded. */
export function useDayRecords(dateKeys) {
  const { loadDayRecords } = useActions();
  const dayRecords = useAppStore(
    useShallow((state) => dateKeys.map((dateKey) => state.dayRecords[dateKey])),
  );
  const isLoaded = dayRecords.every(Boolean);

  useEffect(() => {
    if (!isLoaded) loadDayRecords(dateKeys);
  }, [isLoaded, dateKeys, loadDayRecords]);

  return isLoaded ? dayRecords : null;
}

export function useDayRecord(dateKey) {
  return useDayRecords([dateKey])?.[0] ?? null;
}
