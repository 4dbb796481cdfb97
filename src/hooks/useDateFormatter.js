import { useMemo } from 'react';
import { createDateFormatter } from '../copy/dateFormatter';
import { selectTodayDateKey } from '../store/selectors';
import { useAppStore } from './useAppStore';

export function useDateFormatter() {
  const locale = useAppStore((state) => state.locale);
  const todayDateKey = useAppStore(selectTodayDateKey);
  return useMemo(() => createDateFormatter(locale, todayDateKey), [locale, todayDateKey]);
}
