import { v4 as createUuid } from 'uuid';
import { CATEGORIES, TIMES_OF_DAY, WEEKDAYS } from '../../src/domain/enums';
import * as limits from '../../src/domain/limits';
import { assignOrder } from '../../src/domain/lists';

const CREATED_AT = '2016-01-01T09:00:00.000Z';

export function buildReminder(overrides) {
  return {
    id: createUuid(),
    hour: 21,
    minute: 0,
    days: WEEKDAYS,
    enabled: true,
    osNotificationIds: [],
    ...overrides,
  };
}

export function buildRoutine({
  stepTitles = ['Remove makeup', 'Rinse with cleanser', 'Serum', 'Moisturize', 'Lip balm'],
  lightIndexes = [1, 3],
  ...overrides
} = {}) {
  const steps = stepTitles.map((title, order) => ({
    id: createUuid(),
    title,
    lightIncluded: lightIndexes.includes(order),
    order,
  }));
  return {
    id: createUuid(),
    name: 'Evening skin',
    category: 'skincare',
    timeOfDay: 'evening',
    days: WEEKDAYS,
    points: 4,
    order: 0,
    archived: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    steps,
    reminder: null,
    ...overrides,
  };
}

/** Eight daily routines. */
export function buildDailyRoutines() {
  const rows = [
    ['Morning water', 'hydration', 'morning', 2, 'A glass of water, Fill a bottle for later'],
    ['Slow stretch', 'bodycare', 'morning', 3, 'Neck rolls, Side reach, Forward fold, Hip circles'],
    ['Wind down', 'mental', 'evening', 3, 'Three slow breaths, Phone away, Read a few pages'],
    ['Short walk', 'bodycare', 'anytime', 5, 'Step outside, Walk around the block, Sit a while'],
    ['Hair mask', 'haircare', 'anytime', 4, 'Brush gently, Apply the mask, Rinse, Air dry'],
    ['Morning skin', 'skincare', 'morning', 3, 'Sunscreen, Splash of water, Moisturize'],
    ['Tidy one thing', 'other', 'anytime', 1, 'Pick a surface, Clear it'],
  ];
  const otherRoutines = rows.map(([name, category, timeOfDay, points, steps]) =>
    buildRoutine({
      name,
      category,
      timeOfDay,
      points,
      stepTitles: steps.split(', '),
      lightIndexes: [0],
    }),
  );
  return assignOrder([buildRoutine({ reminder: buildReminder() }), ...otherRoutines]);
}

export function createLongText(length, prefix = '') {
  const text = prefix.padEnd(
    length - 1,
    'A slow and unhurried moment with warm water, then quiet. ',
  );
  return `${text}…`;
}

/** Routines with the most steps and the longest text that the limits allow. */
export function buildLargestRoutines(routineCount) {
  return Array.from({ length: routineCount }, (_, order) =>
    buildRoutine({
      name: createLongText(limits.MAX_ROUTINE_NAME_LENGTH, `${order + 1}. `),
      category: CATEGORIES[order % CATEGORIES.length],
      timeOfDay: TIMES_OF_DAY[order % TIMES_OF_DAY.length],
      points: limits.MAX_POINTS,
      order,
      stepTitles: Array(limits.MAX_STEP_COUNT).fill(createLongText(limits.MAX_STEP_TITLE_LENGTH)),
    }),
  );
}
