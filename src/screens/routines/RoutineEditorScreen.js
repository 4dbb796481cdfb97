import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TextField } from '../../components/common/TextField';
import { CategoryField } from '../../components/routineEditor/CategoryField';
import { PointsField } from '../../components/routineEditor/PointsField';
import { ReminderField } from '../../components/routineEditor/ReminderField';
import { ScheduleField } from '../../components/routineEditor/ScheduleField';
import { StepsField } from '../../components/routineEditor/StepsField';
import { REMINDER_UNSCHEDULED_MESSAGE } from '../../copy/errorText';
import { WEEKDAYS } from '../../domain/enums';
import { MAX_ROUTINE_NAME_LENGTH } from '../../domain/limits';
import { sortByOrder } from '../../domain/lists';
import { hasCustomReminderDays } from '../../domain/reminders';
import { routineFormSchema } from '../../domain/schemas/forms';
import { useActions, useRoutine } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { useScreenForm } from '../../hooks/useScreenForm';
import { createDraftStep } from '../../hooks/useStepEditor';

function getDefaultValues(routine) {
  if (routine) {
    return {
      ...routine,
      steps: sortByOrder(routine.steps),
      hasCustomReminderDays: hasCustomReminderDays(routine),
    };
  }
  return {
    name: '',
    category: 'skincare',
    timeOfDay: 'morning',
    days: WEEKDAYS,
    points: 3,
    steps: [createDraftStep()],
    reminder: null,
    hasCustomReminderDays: false,
  };
}

export function RoutineEditorScreen({ navigation, route }) {
  const { routineId } = route.params;
  const { createRoutine, updateRoutine } = useActions();
  const { showToast } = useFeedback();
  const routine = useRoutine(routineId);
  const [defaultValues] = useState(() => getDefaultValues(routine));
  const { form, submitForm, submitCount, isSaving, saveError, closeScreen } = useScreenForm({
    schema: routineFormSchema,
    defaultValues,
  });
  const { control } = form;

  async function saveRoutine(fields) {
    const result = await (routine ? updateRoutine(routineId, fields) : createRoutine(fields));
    showToast(result.isReminderUnscheduled ? REMINDER_UNSCHEDULED_MESSAGE : 'Routine saved');
    closeScreen();
  }

  const title = routine ? 'Edit routine' : 'New routine';
  const footer = (
    <Button label="Save routine" isBusy={isSaving} onPress={() => submitForm(saveRoutine)} />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} isModal onClose={navigation.goBack} />}
      footer={footer}
      footerError={saveError}
      submitCount={submitCount}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="What would you call it?"
        maxLength={MAX_ROUTINE_NAME_LENGTH}
      />
      <CategoryField control={control} />
      <ScheduleField control={control} />
      <StepsField control={control} />
      <PointsField control={control} />
      <ReminderField form={form} routineId={routineId} />
    </Screen>
  );
}
