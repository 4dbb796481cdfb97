import { isEmptyDayRecord } from '../../domain/dayRecords';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDayRecord } from '../../hooks/useDayRecords';
import { CheckInSnapshot } from '../checkIn/CheckInSnapshot';
import { UnreadableDayCard } from '../checkIn/UnreadableDayCard';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Sheet } from '../common/Sheet';
import { LogRow } from './LogRow';

export function DaySheet({ dateKey, onOpenLog, onClose }) {
  const { formatLongDate } = useDateFormatter();
  const dayRecord = useDayRecord(dateKey);
  if (!dayRecord) return null;

  const { checkIn, logs, isUnreadable } = dayRecord;
  return (
    <Sheet title={formatLongDate(dateKey)} onClose={onClose}>
      {isUnreadable && <UnreadableDayCard dateKey={dateKey} />}
      {isEmptyDayRecord(dayRecord) && (
        <EmptyState
          icon="cafe-outline"
          title="An open day"
          message="No check-in or logs on this day."
        />
      )}
      {checkIn && <CheckInSnapshot checkIn={checkIn} isExpanded />}
      {logs.length > 0 && (
        <ListCard>
          {logs.map((log) => (
            <LogRow key={log.id} log={log} onPress={onOpenLog} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
