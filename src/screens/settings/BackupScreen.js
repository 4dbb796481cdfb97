import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackupExplanation } from '../../components/backup/BackupExplanation';
import { BackupList } from '../../components/backup/BackupList';
import { BackupStatusCard } from '../../components/backup/BackupStatusCard';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { selectIsBackupJobRunning } from '../../store/selectors';

const STOP_DIALOG = {
  title: 'Stop and leave?',
  message: 'Your data and your earlier backups stay as they are.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

const DISCONNECT_DIALOG = {
  title: 'Disconnect Google Drive?',
  message: 'Your backups stay in your Drive. Connect again whenever you need them.',
  confirmLabel: 'Disconnect',
};

export function BackupScreen({ navigation }) {
  const { driveAuth } = useServices();
  const { cancelBackupJob, dismissBackupJob, disconnectDrive, loadBackupList } = useActions();
  const { requestConfirmation, showSaveError } = useFeedback();
  const driveConnected = useAppStore((state) => state.settings.driveConnected);
  const isJobRunning = useAppStore(selectIsBackupJobRunning);

  // A restore that continued unseen would replace whatever the user saved in the meantime.
  usePreventRemove(isJobRunning, async ({ data }) => {
    if (!(await requestConfirmation(STOP_DIALOG))) return;
    await cancelBackupJob();
    dismissBackupJob();
    navigation.dispatch(data.action);
  });

  useEffect(
    () => navigation.addListener('beforeRemove', dismissBackupJob),
    [navigation, dismissBackupJob],
  );

  useEffect(() => {
    loadBackupList();
  }, [loadBackupList]);

  async function confirmDisconnect() {
    if (await requestConfirmation(DISCONNECT_DIALOG)) await disconnectDrive().catch(showSaveError);
  }

  const header = <ScreenHeader title="Backup" onClose={navigation.goBack} />;

  if (!driveAuth.isConfigured) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cloud-offline-outline"
          title="Backup isn’t available in this build"
          message="This copy of Enoughly was built without Google Drive. Your data stays on this phone only."
        />
      </Screen>
    );
  }

  return (
    // The key returns the scroll position to the status card when a job starts or ends.
    <Screen key={isJobRunning} header={header}>
      <BackupStatusCard />
      {!driveConnected && <BackupExplanation />}
      {driveConnected && (
        <>
          <BackupList />
          <Button
            label="Disconnect Google Drive"
            variant="link"
            isDisabled={isJobRunning}
            onPress={confirmDisconnect}
          />
        </>
      )}
    </Screen>
  );
}
