import { MAX_BACKUP_MEGABYTES } from '../domain/limits';
import { formatCount, formatList, joinDetails } from './phrases';

const UNCHANGED = 'Nothing on this phone has changed.';

/** `recovery` selects the card's button: 'retry', 'reconnect' or none. */
const ERRORS = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'No connection, try again later',
    message: `${UNCHANGED} Everything else works offline.`,
    recovery: 'retry',
  },
  timeout: {
    icon: 'hourglass-outline',
    title: 'Google Drive took too long',
    message: `${UNCHANGED} Try again when your connection is steadier.`,
    recovery: 'retry',
  },
  cancelled: { icon: 'pause-outline', title: 'Stopped', message: UNCHANGED, recovery: 'retry' },
  reconnect: {
    icon: 'link-outline',
    title: 'Please reconnect Google Drive',
    message: `Google needs you to sign in again. ${UNCHANGED}`,
    recovery: 'reconnect',
  },
  scopeDenied: {
    icon: 'link-outline',
    title: 'Drive access wasn’t allowed',
    message: 'Enoughly needs its own private space in your Drive. Sign in again and allow it.',
    recovery: 'reconnect',
  },
  signInFailed: {
    icon: 'link-outline',
    title: 'Sign-in didn’t finish',
    message: `${UNCHANGED} You can try signing in again.`,
    recovery: 'reconnect',
  },
  driveFull: {
    icon: 'file-tray-full-outline',
    title: 'Your Google Drive is full',
    message: 'Your earlier backups are still there. Free some space in Drive, then try again.',
    recovery: 'retry',
  },
  driveBusy: {
    icon: 'hourglass-outline',
    title: 'Google Drive is busy',
    message: `${UNCHANGED} Try again in a few minutes.`,
    recovery: 'retry',
  },
  driveDailyLimit: {
    icon: 'hourglass-outline',
    title: 'Google Drive is at its daily limit',
    message: `${UNCHANGED} Try again later.`,
  },
  driveUnexpected: {
    icon: 'cloud-outline',
    title: 'Google Drive gave an unexpected answer',
    message: `${UNCHANGED} Try again in a few minutes.`,
    recovery: 'retry',
  },
  driveNotFound: {
    icon: 'document-outline',
    title: 'A file is no longer in Drive',
    message: `${UNCHANGED} Try again, or choose another backup.`,
    recovery: 'retry',
  },
  backupDamaged: {
    icon: 'document-outline',
    title: 'This backup is damaged',
    message: `${UNCHANGED} You can choose another backup.`,
  },
  backupTooLarge: {
    icon: 'document-outline',
    title: 'This backup is too large',
    message: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB, not counting photos. ${UNCHANGED}`,
  },
  backupTooNew: {
    icon: 'arrow-up-circle-outline',
    title: 'Update the app to restore this backup',
    message: `It was made by a newer version of Enoughly. ${UNCHANGED}`,
  },
};

const LOCAL_ERROR = {
  icon: 'phone-portrait-outline',
  title: 'That didn’t finish',
  message: 'Your data is unchanged. Check that your phone has free space, then try again.',
  recovery: 'retry',
};

export function getBackupError(errorCode) {
  return ERRORS[errorCode] ?? LOCAL_ERROR;
}

export function describeCounts({ routines, checkIns, logs, photos }) {
  return formatList([
    formatCount(routines, 'routine'),
    formatCount(checkIns, 'check-in'),
    formatCount(logs, 'log'),
    formatCount(photos, 'photo'),
  ]);
}

export function describeBackupSummary(summary) {
  if (!summary) return 'No details available';
  const { deviceLabel, logs, photos } = summary;
  return joinDetails(deviceLabel, formatCount(logs, 'log'), formatCount(photos, 'photo'));
}
