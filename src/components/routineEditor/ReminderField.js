import { useCallback } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { joinDetails } from '../../copy/phrases';
import { createReminder, exceedsRequestLimit } from '../../domain/reminders';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { Card, Divider } from '../common/Card';
import { FieldError } from '../common/ErrorText';
import { Notice } from '../common/Notice';
import { ToggleRow } from '../common/ToggleRow';
import { NotificationsOffNotice } from '../settings/NotificationsOffNotice';
import { ReminderTime } from './ReminderTime';
import { WeekdayPicker } from './WeekdayPicker';

function RequestLimitNotice({ routineId, reminder }) {
  const { maxRequestCount } = useServices().notifier;
  const routines = useAppStore((state) => state.routines);
  if (!exceedsRequestLimit(routines, { id: routineId, reminder }, maxRequestCount)) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      title="No room for this reminder yet"
      message={`Your phone keeps ${maxRequestCount} reminders, and each chosen weekday uses one. All seven together use just one. Change the days or turn off another reminder. The routine still saves.`}
      isAnnounced
    />
  );
}

export function ReminderField({ form, routineId }) {
  const { control, getValues, setValue } = form;
  const { requestNotificationPermission } = useActions();
  const { formatSchedule, formatTime } = useDateFormatter();
  const { field, fieldState } = useController({ control, name: 'reminder' });
  const [runTask, isRequestingPermission] = useExclusiveTask();
  const reminder = field.value;
  const isEnabled = Boolean(reminder?.enabled);

  const changeTime = useCallback(
    (time) => setValue('reminder', { ...getValues('reminder'), ...time }, { shouldDirty: true }),
    [getValues, setValue],
  );

  function changeDays(days) {
    setValue('hasCustomReminderDays', true);
    field.onChange({ ...reminder, days });
  }

  function toggleReminder(enabled) {
    const { timeOfDay, days } = getValues();
    field.onChange({
      ...(reminder ?? createReminder({ id: createUuid(), timeOfDay, days })),
      enabled,
    });
    if (enabled) runTask(requestNotificationPermission);
  }

  return (
    <Card>
      <ToggleRow
        icon="notifications-outline"
        title="Reminder"
        subtitle={
          isEnabled
            ? joinDetails(formatTime(reminder), formatSchedule(reminder.days))
            : 'A gentle nudge, if you want one'
        }
        value={isEnabled}
        onChange={toggleReminder}
        style={styles.toggleRow}
      />
      {isEnabled && (
        <>
          {!isRequestingPermission && <NotificationsOffNotice />}
          <Divider />
          <ReminderTime hour={reminder.hour} minute={reminder.minute} onChange={changeTime} />
          <WeekdayPicker days={reminder.days} labelPrefix="Remind on " onChange={changeDays} />
          {fieldState.error && <FieldError message={fieldState.error.message} />}
          <RequestLimitNotice routineId={routineId} reminder={reminder} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggleRow: { paddingVertical: 0 },
});
