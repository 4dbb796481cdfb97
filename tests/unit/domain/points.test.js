import { calculatePoints } from '../../../src/domain/points';

const ROUTINE_POINTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

describe('calculatePoints', () => {
  it.each([
    ['full', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
    ['light', [1, 1, 2, 2, 3, 3, 4, 4, 5, 5]],
    ['skipped', [1, 1, 1, 1, 1, 1, 1, 1, 1, 1]],
  ])('scores the %s version of 1-10 points as %j', (version, expectedPoints) => {
    expect(ROUTINE_POINTS.map((points) => calculatePoints(points, version))).toEqual(
      expectedPoints,
    );
  });

  it('throws for an unknown version', () => {
    expect(() => calculatePoints(4, 'rest')).toThrow('version "rest"');
  });
});
