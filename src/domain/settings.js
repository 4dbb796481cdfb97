export const DEFAULT_SETTINGS = {
  theme: 'softLight',
  layout: 'cards',
  onboarded: false,
  lockEnabled: false,
  biometricEnabled: false,
  failedAttempts: 0,
  lockoutUntil: null,
  driveConnected: false,
  lastBackupAt: null,
  lastBackupFileId: null,
  restoredGeneration: null,
};
