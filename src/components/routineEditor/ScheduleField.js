import { useController, useWatch } from 'react-hook-form';
import { TIME_OF_DAY_LABELS } from '../../copy/labels';
import { Card } from '../common/Card';
import { FieldError } from '../common/ErrorText';
import { SegmentedControl } from '../common/SegmentedControl';
import { WeekdayPicker } from './WeekdayPicker';

export function ScheduleField({ control }) {
  const { field: timeOfDayField } = useController({ control, name: 'timeOfDay' });
  const { field: daysField, fieldState } = useController({ control, name: 'days' });
  const { field: reminderField } = useController({ control, name: 'reminder' });
  const hasCustomReminderDays = useWatch({ control, name: 'hasCustomReminderDays' });

  function changeDays(days) {
    const reminder = reminderField.value;
    if (reminder && !hasCustomReminderDays) reminderField.onChange({ ...reminder, days });
    daysField.onChange(days);
  }

  return (
    <Card title="When">
      <SegmentedControl
        label="Time of day"
        optionLabels={TIME_OF_DAY_LABELS}
        value={timeOfDayField.value}
        onChange={timeOfDayField.onChange}
      />
      <WeekdayPicker days={daysField.value} onChange={changeDays} />
      {fieldState.error && <FieldError message={fieldState.error.message} />}
    </Card>
  );
}
