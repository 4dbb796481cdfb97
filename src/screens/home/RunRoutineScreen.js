import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { FinishButtons } from '../../components/logs/FinishButtons';
import { LogNoteField, LogSubtitle, VersionSteps } from '../../components/logs/LogFields';
import { VersionTiles } from '../../components/logs/VersionTiles';
import { PhotoField } from '../../components/photos/PhotoField';
import { getSuggestionReason } from '../../copy/guidanceText';
import { VERSION_LABELS } from '../../copy/labels';
import { getLogConfirmation } from '../../copy/logText';
import { findRoutineLog } from '../../domain/dayRecords';
import { getGuidance } from '../../domain/guidance';
import { getLogFormValues } from '../../domain/logs';
import { calculatePoints } from '../../domain/points';
import { logFormSchema } from '../../domain/schemas/forms';
import { useActions, useRoutine, useServices } from '../../hooks/useAppStore';
import { useDayRecord } from '../../hooks/useDayRecords';
import { useFeedback } from '../../hooks/useFeedback';
import { useScreenForm } from '../../hooks/useScreenForm';

function getReplaceDialog(existingLog, version) {
  return {
    title: 'Update this day’s log?',
    message: `It’s logged as ${VERSION_LABELS[existingLog.version]} now. The note and photos shown here stay with it.`,
    confirmLabel: `Save as ${VERSION_LABELS[version]}`,
  };
}

export function RunRoutineScreen({ navigation, route }) {
  const { routineId, dateKey } = route.params;
  const { saveLog } = useActions();
  const { haptics } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const routine = useRoutine(routineId);
  const dayRecord = useDayRecord(dateKey);
  const guidance = getGuidance(dayRecord.checkIn);
  // Fixed at mount: only the log whose note and photos fill this form may be replaced.
  const [existingLog] = useState(() => findRoutineLog(dayRecord, routineId));
  const [selectedVersion, setSelectedVersion] = useState(existingLog?.version ?? guidance.version);
  const { form, submitForm, submitCount, isSaving, saveError, closeScreen } = useScreenForm({
    schema: logFormSchema,
    defaultValues: getLogFormValues(existingLog),
  });

  function finishRoutine(version) {
    return submitForm(async (values) => {
      if (existingLog && !(await requestConfirmation(getReplaceDialog(existingLog, version))))
        return;
      const draft = { ...values, version };
      await saveLog({ routine, dateKey, draft, replacedLogId: existingLog?.id });
      haptics.playSuccess();
      showToast(getLogConfirmation(version, calculatePoints(routine.points, version)));
      // A reminder can open this screen above another form, whose draft must stay.
      const isAboveTabs = navigation.getState().index === 1;
      closeScreen(isAboveTabs ? StackActions.popTo('Tabs', { screen: 'Home' }) : undefined);
    });
  }

  const footer = (
    <FinishButtons
      selectedVersion={selectedVersion}
      routinePoints={routine.points}
      isBusy={isSaving}
      onFinish={finishRoutine}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={routine.name} onClose={navigation.goBack} />}
      footer={footer}
      footerError={saveError}
      submitCount={submitCount}
    >
      <LogSubtitle dateKey={dateKey} category={routine.category} />
      <VersionTiles
        steps={routine.steps}
        routinePoints={routine.points}
        value={selectedVersion}
        suggestedVersion={existingLog ? null : guidance.version}
        onChange={setSelectedVersion}
      />
      <AppText variant="small" tone="textMuted" isCentered>
        {existingLog
          ? `You logged this as ${VERSION_LABELS[existingLog.version]}. You can change it here.`
          : getSuggestionReason(guidance)}
      </AppText>
      <VersionSteps control={form.control} steps={routine.steps} version={selectedVersion} />
      <LogNoteField control={form.control}>
        <PhotoField form={form} dateKey={dateKey} />
      </LogNoteField>
    </Screen>
  );
}
