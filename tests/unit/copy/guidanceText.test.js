import { getGuidanceMessage, getSuggestionReason } from '../../../src/copy/guidanceText';
import { getGuidance } from '../../../src/domain/guidance';

const SCALE_VALUES = [1, 2, 3, 4, 5];

const emotionSets = ['tired', 'anxious', 'sad', 'irritated'].reduce(
  (sets, emotion) => [...sets, ...sets.map((set) => [...set, emotion])],
  [[]],
);

/** Every combination of the answers that affect the guidance or its wording. */
const results = SCALE_VALUES.flatMap((energy) =>
  SCALE_VALUES.flatMap((stress) =>
    SCALE_VALUES.flatMap((sleep) =>
      emotionSets.map((emotions) => evaluateCheckIn({ energy, stress, sleep, emotions })),
    ),
  ),
);

function evaluateCheckIn(answers) {
  const checkIn = { energy: 3, stress: 3, sleep: 3, emotions: [], ...answers };
  const guidance = getGuidance(checkIn);
  return { ...checkIn, ...guidance, ...getGuidanceMessage(checkIn, guidance) };
}

function expectLinesToMatch(predicate, pattern) {
  const lines = new Set(results.filter(predicate).map((result) => result.line));
  expect(lines.size).toBeGreaterThan(0);
  for (const line of lines) expect(line).toMatch(pattern);
}

describe('getGuidanceMessage', () => {
  it.each([
    [{ energy: 5 }, 'A bright day'],
    [{}, 'A steady day'],
    [{ energy: 2 }, 'A lighter day'],
    [{ emotions: ['tired'] }, 'An easy pace'],
    [{ emotions: ['anxious'] }, 'One step at a time'],
    [{ stress: 4 }, 'Less to carry'],
    [{ energy: 2, stress: 4 }, 'A day for rest'],
    [{ energy: 2, sleep: 2 }, 'A day to recharge'],
    [{ energy: 2, stress: 4, sleep: 2 }, 'A day to go softly'],
  ])('gives %j the headline %j', (answers, expectedHeadline) => {
    expect(evaluateCheckIn(answers).headline).toBe(expectedHeadline);
  });

  it.each(['sad', 'irritated'])(
    'acknowledges %s and mentions Light when suggesting Full',
    (emotion) => {
      expectLinesToMatch(
        ({ version, emotions }) => version === 'full' && emotions.includes(emotion),
        new RegExp(`${emotion}.*Light`),
      );
    },
  );

  it('acknowledges poor sleep and mentions Light when suggesting Full', () => {
    expectLinesToMatch(({ version, sleep }) => version === 'full' && sleep <= 2, /sleep.*Light/);
  });

  it('mentions Rest when suggesting Light for energy 1', () => {
    expectLinesToMatch(({ version, energy }) => version === 'light' && energy === 1, /Rest/);
  });

  it('never blames or prescribes', () => {
    const pattern = /should|must|need to|fail|miss|streak/i;
    expect(results.filter(({ headline, line }) => pattern.test(headline + line))).toEqual([]);
  });
});

describe('getSuggestionReason', () => {
  it('lists each reason', () => {
    expect(getSuggestionReason(evaluateCheckIn({ energy: 1, stress: 5, sleep: 1 }))).toBe(
      'Rest is suggested because your energy is low, stress is high and you didn’t sleep well.',
    );
  });
});
