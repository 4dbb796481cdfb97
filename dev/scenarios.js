import { shiftDateKey } from '../src/domain/dates';
import { MAX_ROUTINE_COUNT } from '../src/domain/limits';
import { createFakeServices } from './fakes/services';
import { buildHistory, fillNotes } from './sampleData/history';
import { buildDailyRoutines, buildLargestRoutines } from './sampleData/routines';
import { seedServices } from './sampleData/seed';

/** Six weeks with some empty days, four active routines, one archived and one deleted. */
function buildSampleData(todayDateKey) {
  const routines = buildDailyRoutines().slice(0, 6);
  const activeRoutines = routines.slice(0, 4);
  const [archivedRoutine, { id, name }] = routines.slice(4);
  const dayRecords = [
    ...buildHistory(activeRoutines, todayDateKey, 10),
    ...buildHistory(routines, todayDateKey, 42).slice(10),
  ];
  return {
    routines: [...activeRoutines, { ...archivedRoutine, archived: true }],
    deletedRoutines: [{ id, name, deletedAt: `${shiftDateKey(todayDateKey, -9)}T09:00:00.000Z` }],
    dayRecords: dayRecords.filter((_, dayIndex) => dayIndex % 8 !== 5),
  };
}

function buildLargestData(todayDateKey, routineCount) {
  const routines = buildLargestRoutines(routineCount);
  return { routines, dayRecords: buildHistory(routines, todayDateKey, 30).map(fillNotes) };
}

/** `buildData(todayDateKey)` defaults to the sample data; `configure(services)` sets up the fakes. */
const SCENARIOS = {
  sample: {},
  onboarding: { buildData: () => ({}), settings: { onboarded: false } },
  empty: { buildData: () => ({}) },
  'ten-years': {
    buildData(todayDateKey) {
      const routines = buildDailyRoutines();
      return { routines, dayRecords: buildHistory(routines, todayDateKey, 3653) };
    },
  },
  'long-text': { buildData: (todayDateKey) => buildLargestData(todayDateKey, 4) },
  heavy: { buildData: (todayDateKey) => buildLargestData(todayDateKey, MAX_ROUTINE_COUNT) },
  locked: {
    settings: { lockEnabled: true, biometricEnabled: true },
    configure({ biometrics }) {
      Object.assign(biometrics, { enrolledType: 'touchId', willSucceed: false });
    },
  },
  'drive-offline': {
    settings: { driveConnected: true },
    configure({ driveClient }) {
      driveClient.getFault = () => 'offline';
    },
  },
  'permission-denied': {
    configure({ notifier, photoSources }) {
      notifier.permission = 'denied';
      photoSources.isCameraAllowed = false;
    },
  },
  'disk-full': {
    configure({ storage }) {
      storage.shouldFail = ({ type }) => type === 'write';
    },
  },
  'load-error': {
    configure({ storage }) {
      corruptValue(storage, ':routines');
    },
  },
  'unreadable-day': {
    configure({ storage, clock }) {
      const { dateKey } = clock.getLocalTime();
      corruptValue(storage, dateKey);
    },
  },
};

function corruptValue(storage, keySuffix) {
  storage.values.set(
    [...storage.values.keys()].find((key) => key.endsWith(keySuffix)),
    '{"truncated',
  );
}

/** Uses in-memory storage and fakes, so that a scenario never touches real data. */
export async function createScenarioServices({ name, theme = 'softLight' }, baseServices) {
  if (!SCENARIOS[name]) {
    throw new Error(`scenario "${name}" is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  const { buildData = buildSampleData, settings, configure } = SCENARIOS[name];
  const { appState, clock, deviceInfo, driveClient, haptics, systemUi } = baseServices;
  const services = createFakeServices({
    appState,
    clock,
    deviceInfo,
    driveClient,
    haptics,
    systemUi,
  });
  services.notifier.permission = 'granted';

  const data = buildData(clock.getLocalTime().dateKey);
  await seedServices(services, { ...data, settings: { theme, ...settings } });
  configure?.(services);
  return services;
}
