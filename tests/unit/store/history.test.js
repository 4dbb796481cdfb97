import { buildHistory, buildLog } from '../../../dev/sampleData/history';
import { buildRoutine } from '../../../dev/sampleData/routines';
import { EMPTY_HISTORY_FILTER } from '../../../src/domain/history';
import { createSeededServices, loadStore, TODAY } from '../../utils/services';

const routines = [buildRoutine(), buildRoutine()];
const dayRecords = buildHistory(routines, TODAY, 3653);
const oldestRecord = dayRecords.at(-1);
const oldestLog = buildLog(buildRoutine({ category: 'haircare' }), oldestRecord.date);
oldestRecord.logs.push(oldestLog);

let services;

beforeAll(async () => {
  services = await createSeededServices({ routines, dayRecords });
});

describe('loadHistoryPage with ten years of history', () => {
  it('reaches every day by following the cursor', async () => {
    const { actions, getState } = await loadStore(services);
    let cursor = null;
    do {
      cursor = await actions.loadHistoryPage(EMPTY_HISTORY_FILTER, cursor);
    } while (cursor);
    expect(Object.keys(getState().dayRecords)).toHaveLength(3653);
  });

  it.each(['routineId', 'category'])('finds the oldest log by %s in one page', async (field) => {
    const { actions, getState } = await loadStore(services);
    await actions.loadHistoryPage({ ...EMPTY_HISTORY_FILTER, [field]: oldestLog[field] }, null);
    expect(getState().dayRecords[oldestLog.date].logs).toContainEqual(oldestLog);
  });
});
