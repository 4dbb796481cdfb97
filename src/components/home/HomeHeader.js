import { useState } from 'react';
import { getLoggableDateKeys, getWeekday } from '../../domain/dates';
import { isLateNight } from '../../domain/routines';
import { useAppStore } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { OptionSheet } from '../common/OptionSheet';

function getGreeting(hour) {
  if (isLateNight(hour) || hour >= 17) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function HomeHeader({ dateKey, onSelectDate }) {
  const { dateKey: todayDateKey, hour } = useAppStore((state) => state.localTime);
  const { formatLongDate, formatRelativeDate, formatWeekday } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Row>
      <Column isFlexible>
        <AppText variant="small" tone="textMuted">
          {formatLongDate(dateKey)}
        </AppText>
        <AppText variant="title" role="heading">
          {dateKey === todayDateKey
            ? getGreeting(hour)
            : formatWeekday(getWeekday(dateKey), 'long')}
        </AppText>
      </Column>
      <IconButton
        icon="calendar-clear-outline"
        label="Choose a day"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          title="Choose a day"
          options={getLoggableDateKeys(todayDateKey).map((value) => ({
            value,
            label: formatRelativeDate(value),
          }))}
          value={dateKey}
          onChange={onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
