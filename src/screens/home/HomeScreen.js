import { useState } from 'react';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { DateBanner } from '../../components/home/DateBanner';
import { HomeDay } from '../../components/home/HomeDay';
import { HomeHeader } from '../../components/home/HomeHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useDayRecord } from '../../hooks/useDayRecords';
import { selectTodayDateKey } from '../../store/selectors';

export function HomeScreen() {
  const todayDateKey = useAppStore(selectTodayDateKey);
  const [selection, setSelection] = useState(null);
  // A selection lasts until the date changes, so a new day always opens on today.
  const dateKey = selection?.selectedOn === todayDateKey ? selection.dateKey : todayDateKey;
  const dayRecord = useDayRecord(dateKey);

  function selectDate(selectedDateKey) {
    setSelection({ dateKey: selectedDateKey, selectedOn: todayDateKey });
  }

  return (
    <Screen>
      <HomeHeader dateKey={dateKey} onSelectDate={selectDate} />
      <DateBanner dateKey={dateKey} onSelectDate={selectDate} />
      {dayRecord ? (
        <HomeDay key={dateKey} dayRecord={dayRecord} isToday={dateKey === todayDateKey} />
      ) : (
        <LoadingState label="Opening your day" />
      )}
    </Screen>
  );
}
