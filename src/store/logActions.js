import { v4 as createUuid } from 'uuid';
import { findRoutineLog, getDayPhotos, subtractPhotos } from '../domain/dayRecords';
import { AppError } from '../domain/errors';
import { applyLogDraft, createLog } from '../domain/logs';
import { assertLoggableDate, writeDayRecord } from './dayActions';
import { deletePhotoFiles, DRAFT_DIRECTORY_NAME } from './photoActions';

export function createLogActions(context) {
  const { clock, photoFiles } = context.services;

  /**
   * Saves the logs that `getLogs(dayRecord)` returns. Added photo files are copied before the
   * write and removed ones are deleted after it, so a stored log never lacks its files.
   */
  async function writeLogs(dateKey, getLogs) {
    const { generation } = context.get().repository;
    let addedPhotos = [];
    try {
      const { previous, next } = await writeDayRecord(context, dateKey, async (dayRecord) => {
        const updatedRecord = { ...dayRecord, logs: getLogs(dayRecord) };
        addedPhotos = subtractPhotos(getDayPhotos(updatedRecord), getDayPhotos(dayRecord));
        for (const { fileName } of addedPhotos) {
          await photoFiles.copyFile(DRAFT_DIRECTORY_NAME, generation, fileName);
        }
        return updatedRecord;
      });
      const removedPhotos = subtractPhotos(getDayPhotos(previous), getDayPhotos(next));
      await deletePhotoFiles(photoFiles, generation, removedPhotos);
    } catch (error) {
      await deletePhotoFiles(photoFiles, generation, addedPhotos);
      throw error;
    }
  }

  function buildLog(routine, dateKey, draft) {
    const createdAt = clock.getNow().toISOString();
    return createLog({ id: createUuid(), routine, dateKey, createdAt, draft });
  }

  async function saveLog({ routine, dateKey, draft }) {
    assertLoggableDate(clock, dateKey);
    await writeLogs(dateKey, (dayRecord) => {
      if (findRoutineLog(dayRecord, routine.id)) {
        throw new AppError('logExists', `routine ${routine.id} already has a log on ${dateKey}`);
      }
      return [...dayRecord.logs, buildLog(routine, dateKey, draft)];
    });
  }

  /** Logs `version` for those `routines` that have no log yet, and returns the new logs. */
  async function addLogs({ routines, dateKey, version }) {
    assertLoggableDate(clock, dateKey);
    let addedLogs;
    await writeLogs(dateKey, (dayRecord) => {
      addedLogs = routines
        .filter((routine) => !findRoutineLog(dayRecord, routine.id))
        .map((routine) => buildLog(routine, dateKey, { version }));
      return [...dayRecord.logs, ...addedLogs];
    });
    return addedLogs;
  }

  /** Edits a log of any age. */
  function updateLog({ dateKey, logId, draft }) {
    return writeLogs(dateKey, ({ logs }) =>
      logs.map((log) => (log.id === logId ? applyLogDraft(log, draft) : log)),
    );
  }

  function deleteLogs(dateKey, logIds) {
    return writeLogs(dateKey, ({ logs }) => logs.filter((log) => !logIds.includes(log.id)));
  }

  return { saveLog, addLogs, updateLog, deleteLogs };
}
