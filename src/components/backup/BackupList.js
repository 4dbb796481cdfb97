import { describeBackupSummary, getBackupError } from '../../copy/backupText';
import { MAX_BACKUP_COUNT } from '../../domain/limits';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useConfirmRestore } from '../../hooks/useConfirmRestore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { selectIsBackupJobRunning } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';
import { SectionTitle } from '../common/SectionTitle';

function BackupRow({ backup }) {
  const confirmRestore = useConfirmRestore();
  const isJobRunning = useAppStore(selectIsBackupJobRunning);
  const title = useDateFormatter().formatTimestamp(backup.createdAt);
  const restoreButton = (
    <Button
      label="Restore"
      accessibleLabel={`Restore backup from ${title}`}
      variant="link"
      isDisabled={isJobRunning}
      onPress={() => confirmRestore(backup)}
    />
  );
  return (
    <ListRow
      icon="time-outline"
      title={title}
      subtitle={describeBackupSummary(backup.summary)}
      trailing={restoreButton}
    />
  );
}

function ListErrorRow({ errorCode }) {
  const { connectDrive, loadBackupList } = useActions();
  const isShownByJob = useAppStore((state) => state.backupJob?.errorCode === errorCode);
  const { icon, title, recovery } = getBackupError(errorCode);
  const needsReconnect = recovery === 'reconnect';
  return (
    <ListRow
      icon={icon}
      title={isShownByJob ? 'The list isn’t up to date' : title}
      subtitle={needsReconnect ? 'Tap to sign in' : 'Tap to refresh'}
      onPress={needsReconnect ? connectDrive : loadBackupList}
    />
  );
}

export function BackupList() {
  const { status, backups, errorCode } = useAppStore((state) => state.backupList);
  const isEmpty = backups.length === 0;

  return (
    <>
      <SectionTitle>Your backups</SectionTitle>
      <ListCard>
        {status === 'error' && <ListErrorRow errorCode={errorCode} />}
        {status === 'loading' && isEmpty && <LoadingState label="Looking in your Drive" />}
        {status === 'ready' && isEmpty && (
          <ListRow
            icon="file-tray-outline"
            title="No backups yet"
            subtitle="None in this Google account"
          />
        )}
        {backups.map((backup) => (
          <BackupRow key={backup.id} backup={backup} />
        ))}
      </ListCard>
      <AppText variant="caption" tone="textMuted" isCentered>
        Backups happen only when you ask. The {MAX_BACKUP_COUNT} newest are kept.
      </AppText>
    </>
  );
}
