import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { DateBanner } from '../../components/home/DateBanner';
import { HomeDay } from '../../components/home/HomeDay';
import { HomeHeader } from '../../components/home/HomeHeader';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useDayRecord } from '../../hooks/useDayRecords';
import { selectTodayDateKey } from '../../store/selectors';

export function HomeScreen() {
  const { setHomeDate } = useActions();
  const todayDateKey = useAppStore(selectTodayDateKey);
  const dateKey = useAppStore((state) => state.homeDateKey) ?? todayDateKey;
  const dayRecord = useDayRecord(dateKey);

  return (
    <Screen>
      <HomeHeader dateKey={dateKey} onSelectDate={setHomeDate} />
      <DateBanner dateKey={dateKey} onSelectDate={setHomeDate} />
      {dayRecord ? (
        <HomeDay key={dateKey} dayRecord={dayRecord} isToday={dateKey === todayDateKey} />
      ) : (
        <LoadingState label="Opening your day" />
      )}
    </Screen>
  );
}
