import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePalette } from '../../hooks/usePalette';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { JobErrorCard } from './JobErrorCard';
import { JobProgressCard } from './JobProgressCard';
import { BackupResultCard, RestoreResultCard } from './JobResultCard';

function ConnectCard({ isConnecting }) {
  const { connectDrive } = useActions();
  return (
    <EmptyState
      icon="cloud-outline"
      colors={usePalette().light}
      title="A copy in your own Drive"
      message="Connect to back up, or to restore after a lost or new phone."
    >
      {isConnecting ? (
        <LoadingState label="Waiting for Google" />
      ) : (
        <Button label="Connect Google Drive" onPress={connectDrive} />
      )}
    </EmptyState>
  );
}

function ConnectedCard() {
  const { light } = usePalette();
  const { createBackup } = useActions();
  const { formatTimestamp } = useDateFormatter();
  const lastBackupAt = useAppStore((state) => state.settings.lastBackupAt);
  const isDriveEmpty = useAppStore(
    ({ backupList }) => backupList.status === 'ready' && backupList.backups.length === 0,
  );
  // Onboarding and the load-error screen have no data to back up.
  const canBackUp = useAppStore(
    (state) => state.loadStatus === 'ready' && state.settings.onboarded,
  );

  if (!canBackUp) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        colors={light}
        title="Connected to Google Drive"
        message={
          isDriveEmpty
            ? 'There is nothing to restore here. To try another Google account, disconnect first.'
            : 'Choose a backup below to restore it.'
        }
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-upload-outline"
      colors={light}
      title="Connected to Google Drive"
      message={
        lastBackupAt && !isDriveEmpty
          ? `Last backup: ${formatTimestamp(lastBackupAt)}`
          : 'This phone hasn’t been backed up here yet.'
      }
    >
      <Button label="Back up now" onPress={createBackup} />
    </EmptyState>
  );
}

export function BackupStatusCard() {
  const job = useAppStore((state) => state.backupJob);
  const driveConnected = useAppStore((state) => state.settings.driveConnected);

  if (job?.status === 'error') return <JobErrorCard job={job} />;
  if (job?.status === 'running') {
    return job.kind === 'connect' ? <ConnectCard isConnecting /> : <JobProgressCard job={job} />;
  }
  if (job?.kind === 'backup') return <BackupResultCard result={job.result} />;
  if (job?.kind === 'restore') return <RestoreResultCard result={job.result} />;
  return driveConnected ? <ConnectedCard /> : <ConnectCard />;
}
