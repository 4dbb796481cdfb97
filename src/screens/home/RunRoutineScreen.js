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
import { createRoutineSnapshot } from '../../domain/logs';
import { calculatePoints } from '../../domain/points';
import { useActions, useRoutine, useServices } from '../../hooks/useAppStore';
import { useDayRecord } from '../../hooks/useDayRecords';
import { useFeedback } from '../../hooks/useFeedback';
import { useLogForm } from '../../hooks/useLogForm';

function getUpdateDialog(log, version) {
  return {
    title: 'Update this day’s log?',
    message: `It’s logged as ${VERSION_LABELS[log.version]} now. The note and photos shown here stay with it.`,
    confirmLabel: `Save as ${VERSION_LABELS[version]}`,
  };
}

export function RunRoutineScreen({ navigation, route }) {
  const { routineId, dateKey } = route.params;
  const { saveLog, updateLog, setHomeDate } = useActions();
  const { haptics } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const dayRecord = useDayRecord(dateKey);
  const guidance = getGuidance(dayRecord.checkIn);
  // Fixed at mount, so that the screen does not change while it closes after a save.
  const [routine] = useState(useRoutine(routineId));
  const [log] = useState(findRoutineLog(dayRecord, routineId));
  const { routineName, category, routinePoints, steps } = log ?? createRoutineSnapshot(routine);
  const logForm = useLogForm({ log, suggestedVersion: guidance.version });
  const { control } = logForm.form;

  async function saveDraft(draft) {
    if (log) {
      if (!(await requestConfirmation(getUpdateDialog(log, draft.version)))) return;
      await updateLog({ dateKey, logId: log.id, draft });
    } else {
      await saveLog({ routine, dateKey, draft });
    }
    haptics.playSuccess();
    showToast(getLogConfirmation(draft.version, calculatePoints(routinePoints, draft.version)));
    setHomeDate(dateKey);
    // A reminder can open this screen above another form, whose draft must stay.
    const isAboveTabs = navigation.getState().index === 1;
    logForm.closeScreen(isAboveTabs ? StackActions.popTo('Tabs', { screen: 'Home' }) : undefined);
  }

  const footer = (
    <FinishButtons
      selectedVersion={logForm.version}
      routinePoints={routinePoints}
      isBusy={logForm.isSaving}
      onFinish={(version) => logForm.submitLog(version, saveDraft)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={routineName} onClose={navigation.goBack} />}
      footer={footer}
      footerError={logForm.saveError}
      submitCount={logForm.submitCount}
    >
      <LogSubtitle dateKey={dateKey} category={category} />
      <VersionTiles
        steps={steps}
        routinePoints={routinePoints}
        value={logForm.version}
        suggestedVersion={log ? null : guidance.version}
        onChange={logForm.selectVersion}
      />
      <AppText variant="small" tone="textMuted" isCentered>
        {log
          ? `You logged this as ${VERSION_LABELS[log.version]}. You can change it here.`
          : getSuggestionReason(guidance)}
      </AppText>
      <VersionSteps control={control} steps={steps} version={logForm.version} />
      <LogNoteField control={control}>
        <PhotoField draft={logForm.draftPhotos} dateKey={dateKey} />
      </LogNoteField>
    </Screen>
  );
}
