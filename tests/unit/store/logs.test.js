import { buildCheckIn, buildHistory, buildLog } from '../../../dev/sampleData/history';
import { createSampleImageUri } from '../../../dev/sampleData/images';
import { buildDailyRoutines, buildRoutine } from '../../../dev/sampleData/routines';
import {
  buildDayRecord,
  CORRUPT_VALUE,
  corruptStoredValue,
  createSeededServices,
  failStorageWrites,
  getStorageOperations,
  loadStore,
  readStoredLogs,
  TODAY,
} from '../../utils/services';

const routine = buildRoutine();
const draft = { version: 'light' };

async function createStore(data) {
  const services = await createSeededServices({ routines: [routine], ...data });
  return { services, ...(await loadStore(services)) };
}

describe('loggable dates', () => {
  it('accepts a log 7 days back', async () => {
    const { actions, services } = await createStore();
    await actions.saveLog({ routine, dateKey: '2027-01-01', draft });
    expect(await readStoredLogs(services)).toMatchObject([{ date: '2027-01-01' }]);
  });

  describe.each(['2027-01-09', '2026-12-31'])('on %s', (dateKey) => {
    it.each([
      ['saveLog', [{ routine, dateKey, draft }]],
      ['addLogs', [{ routines: [routine], dateKey, version: 'full' }]],
      ['saveCheckIn', [dateKey, buildCheckIn(dateKey)]],
    ])('refuses %s', async (actionName, args) => {
      const { actions } = await createStore();
      await expect(actions[actionName](...args)).rejects.toMatchObject({ code: 'dateNotLoggable' });
    });
  });
});

describe('saving logs', () => {
  it('refuses a second log of a routine on one date', async () => {
    const { actions } = await createStore();
    await actions.saveLog({ routine, dateKey: TODAY, draft });
    await expect(actions.saveLog({ routine, dateKey: TODAY, draft })).rejects.toMatchObject({
      code: 'logExists',
    });
  });

  it('keeps all of several concurrent writes to one day', async () => {
    const routines = buildDailyRoutines();
    const { actions, services } = await createStore({ routines });
    await Promise.all(
      routines.map((each) => actions.saveLog({ routine: each, dateKey: TODAY, draft })),
    );
    expect(await readStoredLogs(services)).toHaveLength(8);
  });

  it('leaves the state unchanged when the write fails', async () => {
    const { actions, services, getState } = await createStore();
    failStorageWrites(services);
    await expect(actions.saveLog({ routine, dateKey: TODAY, draft })).rejects.toThrow();
    expect(getState().dayRecords[TODAY].logs).toEqual([]);
  });

  it('leaves only the draft photo file when the write fails', async () => {
    const { actions, services } = await createStore();
    const photos = await actions.importDraftPhotos([createSampleImageUri(0)]);
    failStorageWrites(services);
    await expect(
      actions.saveLog({ routine, dateKey: TODAY, draft: { ...draft, photos } }),
    ).rejects.toThrow();
    expect([...services.photoFiles.files.keys()]).toEqual([`drafts/${photos[0].fileName}`]);
  });

  it('does not overwrite an unreadable day', async () => {
    const dayRecords = [buildDayRecord(TODAY, { logs: [buildLog(routine, TODAY)] })];
    const services = await createSeededServices({ dayRecords });
    const key = corruptStoredValue(services, TODAY);
    const { actions } = await loadStore(services);
    await expect(actions.saveLog({ routine, dateKey: TODAY, draft })).rejects.toThrow('unreadable');
    expect(services.storage.values.get(key)).toBe(CORRUPT_VALUE);
  });

  it('reads back the largest day that the limits allow, in 4-byte characters', async () => {
    const stepTitles = Array(20).fill('🌙'.repeat(80));
    const logs = Array.from({ length: 100 }, () =>
      buildLog(buildRoutine({ name: '🌙'.repeat(60), stepTitles }), TODAY, {
        note: '🌙'.repeat(1000),
      }),
    );
    const { getState } = await createStore({ dayRecords: [buildDayRecord(TODAY, { logs })] });
    expect(getState().dayRecords[TODAY].logs).toHaveLength(100);
  });
});

describe('storage access with a year of history', () => {
  const dayRecords = buildHistory([routine], TODAY, 365);

  it('reads only today and yesterday at launch', async () => {
    const { services } = await createStore({ dayRecords });
    const dayReads = getStorageOperations(services, 'read').filter(({ key }) =>
      key.includes(':day:'),
    );
    expect(dayReads).toHaveLength(2);
  });

  it('does not list the keys at launch', async () => {
    const { services } = await createStore({ dayRecords });
    expect(getStorageOperations(services, 'list')).toEqual([]);
  });

  it('writes one key to save a log', async () => {
    const { actions, services } = await createStore({ dayRecords });
    await actions.saveLog({ routine, dateKey: TODAY, draft });
    expect(getStorageOperations(services, 'write')).toHaveLength(1);
  });
});
