import { getBackups } from '../../domain/backup/driveFiles';
import { ignoreError } from '../../domain/errors';
import { selectIsBackupJobRunning } from '../selectors';
import { runBackup } from './runBackup';
import { runRestore } from './runRestore';

export const INITIAL_BACKUP_STATE = {
  /** `status` is 'loading', 'ready' or 'error'. */
  backupList: { status: 'loading', backups: [], errorCode: null },
  /**
   * The current or last job: `{ kind, request, status, progress, result, errorCode, errorDetails }`.
   * `kind` is 'connect', 'backup' or 'restore'; `status` is 'running', 'done' or 'error'.
   */
  backupJob: null,
};

export function createBackupActions(context) {
  const { set, get } = context;
  const { driveAuth, driveClient, systemUi } = context.services;
  let jobController = null;
  let jobPromise = null;
  let listController = null;

  async function executeJob(kind, request, task) {
    const controller = new AbortController();
    jobController = controller;
    const setJobState = (state) => set({ backupJob: { kind, request, ...state } });
    function reportProgress(progress) {
      // A throttled progress event can arrive after its job has ended.
      if (jobController === controller) setJobState({ status: 'running', progress });
    }

    reportProgress({ phase: 'preparing' });
    // The system suspends JavaScript when the screen turns off.
    systemUi.setKeepAwake(true).catch(ignoreError);
    try {
      const result = await task(context, { signal: controller.signal, reportProgress }, request);
      setJobState({ status: 'done', result });
    } catch (error) {
      setJobState({ status: 'error', errorCode: error.code, errorDetails: error.details });
    } finally {
      jobController = null;
      systemUi.setKeepAwake(false).catch(ignoreError);
    }
  }

  /** Runs one job at a time and reports its outcome in `backupJob`. Never rejects. */
  function runJob(kind, request, task) {
    if (!selectIsBackupJobRunning(get())) jobPromise = executeJob(kind, request, task);
    return jobPromise;
  }

  async function loadBackupList() {
    if (!get().settings.driveConnected) return;
    listController?.abort();
    listController = new AbortController();
    set({ backupList: { ...get().backupList, status: 'loading', errorCode: null } });
    try {
      const backups = getBackups(await driveClient.list({ signal: listController.signal }));
      set({ backupList: { status: 'ready', backups, errorCode: null } });
    } catch (error) {
      if (error.code === 'cancelled') return;
      set({ backupList: { ...get().backupList, status: 'error', errorCode: error.code } });
    }
  }

  async function connectDrive() {
    await runJob('connect', {}, async (_context, { signal }) => {
      // The browser cannot be aborted, so a cancelled job stops waiting for it.
      const cancellation = new Promise((resolve) =>
        signal.addEventListener('abort', () => resolve(false)),
      );
      if (!(await Promise.race([driveAuth.signIn(signal), cancellation]))) return;
      await get().actions.updateSettings({ driveConnected: true });
    });
    await loadBackupList();
  }

  async function disconnectDrive() {
    listController?.abort();
    await driveAuth.signOut();
    await get().actions.updateSettings({ driveConnected: false });
    set(INITIAL_BACKUP_STATE);
  }

  async function createBackup({ allowExistingBackups = false } = {}) {
    await runJob('backup', { allowExistingBackups }, runBackup);
    await loadBackupList();
  }

  function restoreBackup({ backup, allowMissingPhotos = false }) {
    return runJob('restore', { backup, allowMissingPhotos }, runRestore);
  }

  /** Resolves when the job has ended. */
  function cancelBackupJob() {
    jobController?.abort();
    return jobPromise;
  }

  function dismissBackupJob() {
    if (!selectIsBackupJobRunning(get())) set({ backupJob: null });
  }

  return {
    loadBackupList,
    connectDrive,
    disconnectDrive,
    createBackup,
    restoreBackup,
    cancelBackupJob,
    dismissBackupJob,
  };
}
