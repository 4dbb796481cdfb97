import { memo, useState } from 'react';
import { getWeekDateKeys, shiftDateKey } from '../../domain/dates';
import { WEEKDAYS } from '../../domain/enums';
import { sortForDisplay } from '../../domain/routines';
import { getRoutineGridRows, summarizeWeek } from '../../domain/weekSummary';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useDayRecords } from '../../hooks/useDayRecords';
import { selectTodayDateKey } from '../../store/selectors';
import { LoadingState } from '../common/LoadingState';
import { CategoryBreakdown } from './CategoryBreakdown';
import { RoutineGrid } from './RoutineGrid';
import { WeekRhythmCard } from './WeekRhythmCard';

export const WeekOverview = memo(function WeekOverview({ onSelectDay }) {
  const { loadDayRecords } = useActions();
  const todayDateKey = useAppStore(selectTodayDateKey);
  const firstWeekday = useAppStore((state) => state.locale.firstWeekday);
  const routines = useAppStore((state) => state.routines);
  const [weekOffset, setWeekOffset] = useState(0);

  function getDateKeys(offset) {
    return getWeekDateKeys(shiftDateKey(todayDateKey, offset * WEEKDAYS.length), firstWeekday);
  }

  // Loading first keeps the cards on screen, so the scroll position does not jump.
  async function changeWeekOffset(offset) {
    await loadDayRecords(getDateKeys(offset));
    setWeekOffset(offset);
  }

  const dayRecords = useDayRecords(getDateKeys(weekOffset));
  if (!dayRecords) return <LoadingState label="Opening your week" />;

  const summary = summarizeWeek(dayRecords);
  const routineIds = sortForDisplay(routines).map((routine) => routine.id);
  return (
    <>
      <WeekRhythmCard
        summary={summary}
        weekOffset={weekOffset}
        onChangeWeekOffset={changeWeekOffset}
        onSelectDay={onSelectDay}
      />
      {summary.loggedDayCount > 0 && (
        <>
          <RoutineGrid rows={getRoutineGridRows(dayRecords, routineIds)} />
          <CategoryBreakdown totals={summary.categoryTotals} />
        </>
      )}
    </>
  );
});
