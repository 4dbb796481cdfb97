import { getBackupError } from '../../copy/backupText';
import { formatCount } from '../../copy/phrases';
import { MAX_BACKUP_COUNT } from '../../domain/limits';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useConfirmRestore } from '../../hooks/useConfirmRestore';
import { usePalette } from '../../hooks/usePalette';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

function AttentionCard({ dismissLabel = 'Not now', children, ...text }) {
  const { dismissBackupJob } = useActions();
  return (
    <EmptyState {...text} colors={usePalette().full} isAnnounced>
      {children}
      <Button label={dismissLabel} variant="secondary" onPress={dismissBackupJob} />
    </EmptyState>
  );
}

function ExistingBackupsCard() {
  const { createBackup } = useActions();
  const confirmRestore = useConfirmRestore();
  const latestBackup = useAppStore((state) => state.backupList.backups[0]);
  return (
    <AttentionCard
      icon="cloud-outline"
      title="Your Drive already has backups"
      message={`If this is a new phone or a fresh start, you may want to restore first. Only the ${MAX_BACKUP_COUNT} newest backups are kept.`}
    >
      {latestBackup && (
        <Button label="Restore the latest backup" onPress={() => confirmRestore(latestBackup)} />
      )}
      <Button
        label="Back up anyway"
        variant="secondary"
        onPress={() => createBackup({ allowExistingBackups: true })}
      />
    </AttentionCard>
  );
}

function MissingPhotosCard({ job }) {
  const { restoreBackup } = useActions();
  return (
    <AttentionCard
      icon="images-outline"
      title={`${formatCount(job.errorDetails.missingPhotoCount, 'photo')} couldn’t be found in Drive`}
      message="Nothing on this phone has changed yet. The rest of this backup can be restored."
    >
      <Button
        label="Restore the rest"
        onPress={() => restoreBackup({ ...job.request, allowMissingPhotos: true })}
      />
    </AttentionCard>
  );
}

export function JobErrorCard({ job }) {
  const { connectDrive, createBackup, restoreBackup } = useActions();
  if (job.errorCode === 'existingBackups') return <ExistingBackupsCard />;
  if (job.errorCode === 'missingPhotos') return <MissingPhotosCard job={job} />;

  const { recovery, ...text } = getBackupError(job.errorCode);
  const startJob = { connect: connectDrive, backup: createBackup, restore: restoreBackup }[
    job.kind
  ];
  return (
    <AttentionCard {...text} dismissLabel={recovery ? undefined : 'OK'}>
      {recovery === 'retry' && <Button label="Try again" onPress={() => startJob(job.request)} />}
      {recovery === 'reconnect' && <Button label="Reconnect" onPress={connectDrive} />}
    </AttentionCard>
  );
}
