import { buildCheckIn, buildLog } from '../../../dev/sampleData/history';
import { buildRoutine } from '../../../dev/sampleData/routines';
import { getBarFractions, summarizeWeek } from '../../../src/domain/weekSummary';
import { buildDayRecord, TODAY, YESTERDAY } from '../../utils/services';

describe('summarizeWeek', () => {
  it('counts a day with only a Rest log as a logged day', () => {
    const logs = [buildLog(buildRoutine(), TODAY, { version: 'skipped' })];
    expect(summarizeWeek([buildDayRecord(TODAY, { logs })]).loggedDayCount).toBe(1);
  });

  it('does not count a day with only a check-in', () => {
    const checkIn = buildCheckIn(TODAY);
    expect(summarizeWeek([buildDayRecord(TODAY, { checkIn })]).loggedDayCount).toBe(0);
  });
});

describe('getBarFractions', () => {
  it('keeps a 1-point day clearly visible beside a 200-point day', () => {
    const { days } = summarizeWeek([
      buildDayRecord(YESTERDAY, {
        logs: Array(20).fill(buildLog(buildRoutine({ points: 10 }), YESTERDAY)),
      }),
      buildDayRecord(TODAY, { logs: [buildLog(buildRoutine(), TODAY, { version: 'skipped' })] }),
    ]);
    expect(getBarFractions(days)[1].skipped).toBeGreaterThan(0.15);
  });
});
