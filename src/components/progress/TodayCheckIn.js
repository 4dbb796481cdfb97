import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useDayRecord } from '../../hooks/useDayRecords';
import { selectTodayDateKey } from '../../store/selectors';
import { CheckInSnapshot } from '../checkIn/CheckInSnapshot';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function TodayCheckIn() {
  const navigation = useNavigation();
  const dateKey = useAppStore(selectTodayDateKey);
  const dayRecord = useDayRecord(dateKey);
  if (!dayRecord || dayRecord.isUnreadable) return null;

  const openCheckIn = () => navigation.navigate('CheckIn', { dateKey });
  if (dayRecord.checkIn)
    return <CheckInSnapshot checkIn={dayRecord.checkIn} onEdit={openCheckIn} />;
  return (
    <ListCard>
      <ListRow
        icon="partly-sunny-outline"
        title="How are you today?"
        subtitle="Check in to tailor today"
        onPress={openCheckIn}
      />
    </ListCard>
  );
}
