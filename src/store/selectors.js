export function selectIsLocked(state) {
  return state.settings.lockEnabled && !state.isAuthenticated;
}

export function selectCanUseBiometrics(state) {
  return state.settings.biometricEnabled && state.biometricType !== null;
}

export function selectIsCompactLayout(state) {
  return state.settings.layout === 'compact';
}

export function selectTodayDateKey(state) {
  return state.localTime.dateKey;
}

export function selectHasLoadedLogs(state) {
  return Object.values(state.dayRecords).some((dayRecord) => dayRecord.logs.length > 0);
}

export function selectIsBackupJobRunning(state) {
  return state.backupJob?.status === 'running';
}

export function selectCanOpenReminder(state) {
  return (
    state.tappedReminderRoutineId !== null &&
    // A tap can be reported before the foreground event that decides whether to lock.
    state.isAppActive &&
    !selectIsLocked(state) &&
    !selectIsBackupJobRunning(state)
  );
}
