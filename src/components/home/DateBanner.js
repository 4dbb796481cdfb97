import { getWeekday, shiftDateKey } from '../../domain/dates';
import { getLateNightRoutines } from '../../domain/routines';
import { useAppStore } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDayRecord } from '../../hooks/useDayRecords';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** Marks a past day, or offers yesterday shortly after midnight. */
export function DateBanner({ dateKey, onSelectDate }) {
  const { dateKey: todayDateKey, hour } = useAppStore((state) => state.localTime);
  const routines = useAppStore((state) => state.routines);
  const { formatWeekday } = useDateFormatter();
  const yesterdayDateKey = shiftDateKey(todayDateKey, -1);
  const yesterdayRecord = useDayRecord(yesterdayDateKey);

  if (dateKey !== todayDateKey) {
    return (
      <ListCard>
        <ListRow
          icon="time-outline"
          title="You’re looking at a past day"
          subtitle="Back to today"
          onPress={() => onSelectDate(todayDateKey)}
        />
      </ListCard>
    );
  }

  if (!yesterdayRecord || getLateNightRoutines(routines, yesterdayRecord, hour).length === 0) {
    return null;
  }
  const weekdayName = formatWeekday(getWeekday(yesterdayDateKey), 'long');
  return (
    <ListCard>
      <ListRow
        icon="cloudy-night-outline"
        title={`Still ${weekdayName} for you?`}
        subtitle="Open its evening routines"
        onPress={() => onSelectDate(yesterdayDateKey)}
      />
    </ListCard>
  );
}
