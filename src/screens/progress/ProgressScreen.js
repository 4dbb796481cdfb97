import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Column } from '../../components/common/Layout';
import { ScreenBackground } from '../../components/common/ScreenBackground';
import { TabTitle } from '../../components/common/ScreenHeader';
import { SectionTitle } from '../../components/common/SectionTitle';
import { DaySheet } from '../../components/progress/DaySheet';
import { HistoryFilters } from '../../components/progress/HistoryFilters';
import { createHistoryItems, HistoryItem } from '../../components/progress/HistoryItem';
import { HistoryStatus } from '../../components/progress/HistoryStatus';
import { TodayCheckIn } from '../../components/progress/TodayCheckIn';
import { WeekOverview } from '../../components/progress/WeekOverview';
import { VersionCircleRow } from '../../components/version/VersionIcon';
import { EMPTY_HISTORY_FILTER, isFilterActive } from '../../domain/history';
import { useAppStore } from '../../hooks/useAppStore';
import { useHistory } from '../../hooks/useHistory';
import { selectHasLoadedLogs } from '../../store/selectors';
import { spacing } from '../../styles/spacing';

export function ProgressScreen({ navigation }) {
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const [selectedDateKey, setSelectedDateKey] = useState(null);
  const { dayRecords, status, loadMore } = useHistory(filter);
  const items = useMemo(() => createHistoryItems(dayRecords, filter), [dayRecords, filter]);

  const hasLoadedLogs = useAppStore(selectHasLoadedLogs);
  const isFiltered = isFilterActive(filter);
  const hasNoMatch = status === 'complete' && !items.some((item) => item.log);
  // While more pages remain, logs may exist behind a page of days that have only check-ins.
  const showsOverview = hasLoadedLogs || isFiltered || (items.length > 0 && !hasNoMatch);

  const openLog = useCallback(
    (log) => {
      setSelectedDateKey(null);
      navigation.navigate('LogDetail', { routineId: log.routineId, dateKey: log.date });
    },
    [navigation],
  );

  const header = (
    <Column gap="md">
      <TabTitle>Progress</TabTitle>
      <TodayCheckIn />
      {hasNoMatch && !isFiltered && (
        <EmptyState
          artwork={<VersionCircleRow />}
          title="Your rhythm will appear here"
          message="Full, Light and Rest all add to it. Log a routine whenever you’re ready."
        />
      )}
      {showsOverview && (
        <>
          <WeekOverview onSelectDay={setSelectedDateKey} />
          <SectionTitle>History</SectionTitle>
          <HistoryFilters filter={filter} onChange={setFilter} />
        </>
      )}
    </Column>
  );

  const footer = (
    <Column style={styles.footer}>
      <HistoryStatus status={status} onRetry={loadMore} />
      {hasNoMatch && isFiltered && (
        <EmptyState
          icon="search-outline"
          title="No logs match"
          message="Try another routine or category."
        >
          <Button
            label="Show everything"
            variant="secondary"
            onPress={() => setFilter(EMPTY_HISTORY_FILTER)}
          />
        </EmptyState>
      )}
    </Column>
  );

  return (
    <ScreenBackground>
      <FlatList
        testID="history-list"
        data={items}
        renderItem={({ item }) => (
          <HistoryItem {...item} onSelectDay={setSelectedDateKey} onOpenLog={openLog} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={status === 'idle' ? loadMore : undefined}
        onEndReachedThreshold={1}
        windowSize={7}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {selectedDateKey && (
        <DaySheet
          dateKey={selectedDateKey}
          onOpenLog={openLog}
          onClose={() => setSelectedDateKey(null)}
        />
      )}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.page },
  footer: { marginTop: spacing.md },
});
