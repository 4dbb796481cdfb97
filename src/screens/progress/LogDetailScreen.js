import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LogNoteField, LogSubtitle, VersionSteps } from '../../components/logs/LogFields';
import { VersionTiles } from '../../components/logs/VersionTiles';
import { PhotoField } from '../../components/photos/PhotoField';
import { findRoutineLog } from '../../domain/dayRecords';
import { useActions, useRoutine } from '../../hooks/useAppStore';
import { useDayRecord } from '../../hooks/useDayRecords';
import { useFeedback } from '../../hooks/useFeedback';
import { useLogForm } from '../../hooks/useLogForm';
import { spacing } from '../../styles/spacing';

const DELETE_DIALOG = {
  title: 'Delete this log?',
  message: 'Its note and photos will be removed from this phone too.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

export function LogDetailScreen({ navigation, route }) {
  const { routineId, dateKey } = route.params;
  const { updateLog, deleteLogs } = useActions();
  const { requestConfirmation, showToast } = useFeedback();
  const dayRecord = useDayRecord(dateKey);
  // Fixed at mount, so that the screen still renders while it closes after a delete.
  const [log] = useState(() => findRoutineLog(dayRecord, routineId));
  const isRoutineDeleted = !useRoutine(routineId);
  const {
    form,
    version,
    draftPhotos,
    selectVersion,
    submitLog,
    runSave,
    submitCount,
    isSaving,
    saveError,
    closeScreen,
  } = useLogForm({ log });
  const { photos } = draftPhotos;

  async function saveChanges(draft) {
    await updateLog({ dateKey, logId: log.id, draft });
    showToast('Changes saved');
    closeScreen();
  }

  async function confirmDelete() {
    if (!(await requestConfirmation(DELETE_DIALOG))) return;
    await deleteLogs(dateKey, [log.id]);
    showToast('Log deleted');
    closeScreen();
  }

  const deleteButton = (
    <IconButton icon="trash-outline" label="Delete log" onPress={() => runSave(confirmDelete)} />
  );

  const compareButton = photos.length > 0 && (
    <Button
      label="Compare"
      variant="link"
      style={{ marginVertical: -spacing.md }}
      onPress={() => navigation.navigate('Compare', { routineId, dateKey, photos })}
    />
  );

  const footer = (
    <Button
      label="Save changes"
      isBusy={isSaving}
      onPress={() => submitLog(version, saveChanges)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={log.routineName} onClose={navigation.goBack} action={deleteButton} />
      }
      footer={footer}
      footerError={saveError}
      submitCount={submitCount}
    >
      <LogSubtitle dateKey={dateKey} category={log.category} isRoutineDeleted={isRoutineDeleted} />
      <VersionTiles
        steps={log.steps}
        routinePoints={log.routinePoints}
        value={version}
        onChange={selectVersion}
      />
      <VersionSteps control={form.control} steps={log.steps} version={version} />
      <Card title="Photos" accessory={compareButton}>
        <PhotoField draft={draftPhotos} dateKey={dateKey} />
      </Card>
      <LogNoteField control={form.control} />
    </Screen>
  );
}
