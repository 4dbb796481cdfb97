import { getDoneStepIds, getLightSelectionKind, getVersionSteps } from '../../../src/domain/steps';

/** Returns steps a, b and c, stored out of order. */
function buildSteps(lightIds) {
  return [
    { id: 'c', order: 2 },
    { id: 'a', order: 0 },
    { id: 'b', order: 1 },
  ].map((step) => ({ ...step, lightIncluded: lightIds.includes(step.id) }));
}

function getVersionStepIds(lightIds, version) {
  return getVersionSteps(buildSteps(lightIds), version).map((step) => step.id);
}

describe('getVersionSteps', () => {
  it('returns every step in order for Full', () => {
    expect(getVersionStepIds(['b'], 'full')).toEqual(['a', 'b', 'c']);
  });

  it('returns the marked steps in order for Light', () => {
    expect(getVersionStepIds(['c', 'b'], 'light')).toEqual(['b', 'c']);
  });

  it('returns the first step for Light when none is marked', () => {
    expect(getVersionStepIds([], 'light')).toEqual(['a']);
  });

  it('returns no steps for Rest', () => {
    expect(getVersionStepIds(['a'], 'skipped')).toEqual([]);
  });
});

describe('getDoneStepIds', () => {
  const steps = buildSteps(['b', 'c']);

  it('returns only the checked steps of the version', () => {
    expect(getDoneStepIds(steps, 'light', ['a', 'c'])).toEqual(['c']);
  });

  it('returns all steps of the version when none of them is checked', () => {
    expect(getDoneStepIds(steps, 'light', ['a'])).toEqual(['b', 'c']);
  });

  it('ignores checked steps for Rest', () => {
    expect(getDoneStepIds(steps, 'skipped', ['a'])).toEqual([]);
  });
});

describe('getLightSelectionKind', () => {
  it.each([
    [[], 'firstStep'],
    [['b'], 'markedSteps'],
    [['a', 'b', 'c'], 'sameAsFull'],
  ])('classifies marked steps %j as %s', (lightIds, expectedKind) => {
    expect(getLightSelectionKind(buildSteps(lightIds))).toBe(expectedKind);
  });
});
