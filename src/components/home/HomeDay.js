import { useNavigation } from '@react-navigation/native';
import { getGuidance } from '../../domain/guidance';
import { getDayRoutines } from '../../domain/routines';
import { useAppStore } from '../../hooks/useAppStore';
import { CheckInSnapshot } from '../checkIn/CheckInSnapshot';
import { UnreadableDayCard } from '../checkIn/UnreadableDayCard';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { NoRoutinesCard } from '../routines/NoRoutinesCard';
import { DayRoutines } from './DayRoutines';
import { CheckInPromptCard, GuidanceCard } from './GuidanceCard';

export function HomeDay({ dayRecord, isToday }) {
  const navigation = useNavigation();
  const routines = useAppStore((state) => state.routines);
  if (dayRecord.isUnreadable) return <UnreadableDayCard dateKey={dayRecord.date} />;

  const { checkIn } = dayRecord;
  const guidance = getGuidance(checkIn);
  const dayRoutines = getDayRoutines(routines, dayRecord);
  const openCheckIn = () => navigation.navigate('CheckIn', { dateKey: dayRecord.date });

  function renderRoutines() {
    if (routines.length === 0) return <NoRoutinesCard />;
    if (dayRoutines.length === 0) {
      return (
        <EmptyState
          icon="cafe-outline"
          title={isToday ? 'Nothing scheduled today' : 'Nothing was scheduled'}
          message="An open day. Any routine is there if you feel like it."
        >
          <Button
            label="See your routines"
            variant="secondary"
            onPress={() => navigation.navigate('Routines')}
          />
        </EmptyState>
      );
    }
    return (
      <DayRoutines
        routines={dayRoutines}
        dayRecord={dayRecord}
        suggestedVersion={guidance.version}
      />
    );
  }

  return (
    <>
      {checkIn ? (
        <>
          <GuidanceCard checkIn={checkIn} guidance={guidance} />
          <CheckInSnapshot checkIn={checkIn} onEdit={openCheckIn} />
        </>
      ) : (
        <CheckInPromptCard isToday={isToday} onCheckIn={openCheckIn} />
      )}
      {renderRoutines()}
    </>
  );
}
