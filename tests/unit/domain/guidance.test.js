import { getGuidance } from '../../../src/domain/guidance';

const NEUTRAL_ANSWERS = { energy: 3, stress: 3, sleep: 3, emotions: [] };

describe('getGuidance', () => {
  it('suggests Full without a check-in', () => {
    expect(getGuidance(null)).toEqual({ version: 'full', reasonCodes: ['noCheckIn'] });
  });

  it.each([
    [{}, 'full', ['steadyEnergy']],
    [{ energy: 4 }, 'full', ['highEnergy']],
    [{ sleep: 1 }, 'full', ['steadyEnergy']],
    [{ emotions: ['calm', 'happy', 'sad', 'irritated', 'hopeful'] }, 'full', ['steadyEnergy']],
    [{ energy: 2 }, 'light', ['lowEnergy']],
    [{ energy: 1 }, 'light', ['lowEnergy']],
    [{ stress: 4 }, 'light', ['highStress']],
    [{ stress: 5, sleep: 1 }, 'light', ['highStress']],
    [{ energy: 5, emotions: ['tired'] }, 'light', ['tired']],
    [{ energy: 5, emotions: ['anxious'] }, 'light', ['anxious']],
    [{ energy: 2, emotions: ['anxious', 'tired'] }, 'light', ['lowEnergy', 'tired', 'anxious']],
    [{ energy: 2, stress: 4 }, 'skipped', ['lowEnergy', 'highStress']],
    [{ energy: 2, sleep: 2 }, 'skipped', ['lowEnergy', 'poorSleep']],
    [{ energy: 1, stress: 5, sleep: 1 }, 'skipped', ['lowEnergy', 'highStress', 'poorSleep']],
    [{ energy: 2, sleep: 2, emotions: ['tired'] }, 'skipped', ['lowEnergy', 'poorSleep']],
  ])('for %j suggests %s because of %j', (answers, version, reasonCodes) => {
    expect(getGuidance({ ...NEUTRAL_ANSWERS, ...answers })).toEqual({ version, reasonCodes });
  });
});
