import { buildHistory } from '../../dev/sampleData/history';
import { buildRoutine } from '../../dev/sampleData/routines';
import { getBackups } from '../../src/domain/backup/driveFiles';
import { createSeededServices, loadStore, TODAY, YESTERDAY } from './services';

/** A connected install with three days of history; yesterday's first log has two photos. */
export async function createConnectedStore({ driveClient, settings } = {}) {
  const routines = [buildRoutine(), buildRoutine({ name: 'Morning water' })];
  const services = await createSeededServices({
    routines,
    dayRecords: buildHistory(routines, TODAY, 3),
    settings: { driveConnected: true, ...settings },
  });
  if (driveClient) services.driveClient = driveClient;
  return { services, ...(await loadStore(services)) };
}

export async function createBackups({ services, actions }, backupCount = 1) {
  for (let index = 0; index < backupCount; index += 1) {
    services.clock.advance(60_000);
    await actions.createBackup();
  }
}

export async function listBackups({ driveClient }) {
  return getBackups(await driveClient.list());
}

export async function restoreLatestBackup({ services, actions }, options) {
  const [backup] = await listBackups(services);
  await actions.restoreBackup({ backup, ...options });
}

export function deleteLogWithPhotos({ actions, getState }) {
  return actions.deleteLogs(YESTERDAY, [getState().dayRecords[YESTERDAY].logs[0].id]);
}
