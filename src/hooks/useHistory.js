import { useCallback, useEffect, useMemo, useState } from 'react';
import { matchesHistoryFilter } from '../domain/history';
import { useActions, useAppStore } from './useAppStore';

function createQuery(filter) {
  return { filter, cursor: null, status: 'loading' };
}

/**
 * Pages through the day records that match `filter` (which must be memoized), newest first.
 * `status` is 'loading', 'idle', 'complete' or 'error'. The list is derived from the store's
 * cache, so it reflects later edits without another read.
 */
export function useHistory(filter) {
  const { loadHistoryPage } = useActions();
  const cachedRecords = useAppStore((state) => state.dayRecords);
  const [query, setQuery] = useState(() => createQuery(filter));
  if (query.filter !== filter) setQuery(createQuery(filter));

  useEffect(() => {
    if (query.status !== 'loading') return;
    const finishQuery = (changes) =>
      setQuery((current) => (current === query ? { ...query, ...changes } : current));
    loadHistoryPage(query.filter, query.cursor).then(
      (cursor) => finishQuery({ cursor, status: cursor ? 'idle' : 'complete' }),
      () => finishQuery({ status: 'error' }),
    );
  }, [query, loadHistoryPage]);

  const loadMore = useCallback(() => {
    setQuery((current) =>
      ['idle', 'error'].includes(current.status) ? { ...current, status: 'loading' } : current,
    );
  }, []);

  const { cursor, status } = query;
  const isComplete = status === 'complete';
  const dayRecords = useMemo(
    () =>
      Object.values(cachedRecords)
        .filter(({ date }) => isComplete || (cursor !== null && date >= cursor))
        .filter((dayRecord) => matchesHistoryFilter(dayRecord, filter))
        .sort((first, second) => (first.date < second.date ? 1 : -1)),
    [cachedRecords, cursor, isComplete, filter],
  );

  return { dayRecords, status, loadMore };
}
