import { useNavigation } from '@react-navigation/native';
import { describeCounts } from '../../copy/backupText';
import { formatCount, joinDetails } from '../../copy/phrases';
import { hasActiveReminder } from '../../domain/reminders';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePalette } from '../../hooks/usePalette';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { NotificationsOffNotice } from '../settings/NotificationsOffNotice';

const MAX_LISTED_DATE_COUNT = 5;

function OmissionNotice({ title, dateKeys, advice }) {
  const { formatShortDate } = useDateFormatter();
  if (dateKeys.length === 0) return null;
  const dates = dateKeys.slice(0, MAX_LISTED_DATE_COUNT).map(formatShortDate);
  if (dateKeys.length > dates.length) dates.push(`${dateKeys.length - dates.length} more`);
  return (
    <Notice
      icon="alert-circle-outline"
      title={title}
      message={`${joinDetails(...dates)}\n${advice}`}
    />
  );
}

export function BackupResultCard({ result }) {
  const palette = usePalette();
  const { dismissBackupJob } = useActions();
  const { counts, isComplete, unreadableDateKeys, missingPhotoCount, missingPhotoDateKeys } =
    result;
  return (
    <EmptyState
      icon="cloud-done-outline"
      colors={isComplete ? palette.light : palette.full}
      title={isComplete ? 'Backed up' : 'Backed up, with gaps'}
      message={
        isComplete
          ? `${describeCounts(counts)} are in your Google Drive.`
          : 'Everything else is in your Google Drive, and all your older backups were kept.'
      }
      isAnnounced
    >
      <OmissionNotice
        title={`${formatCount(unreadableDateKeys.length, 'day')} couldn’t be read`}
        dateKeys={unreadableDateKeys}
        advice="You can try again from Progress."
      />
      <OmissionNotice
        title={`${formatCount(missingPhotoCount, 'photo')} couldn’t be found`}
        dateKeys={missingPhotoDateKeys}
        advice="The logs themselves were backed up."
      />
      <Button label="Done" onPress={dismissBackupJob} />
    </EmptyState>
  );
}

export function RestoreResultCard({ result }) {
  const navigation = useNavigation();
  const hasReminders = useAppStore((state) => state.routines.some(hasActiveReminder));
  return (
    <EmptyState
      icon="checkmark"
      colors={usePalette().light}
      title="Restored"
      message={`${describeCounts(result.counts)} are back on this phone.`}
      isAnnounced
    >
      {hasReminders && <NotificationsOffNotice />}
      <Button label="Go to Home" onPress={navigation.goBack} />
    </EmptyState>
  );
}
