import { screen } from '@testing-library/react-native';
import { buildRoutine } from '../../dev/sampleData/routines';
import {
  doublePressButton,
  launchApp,
  pressButton,
  pressButtons,
  relaunchApp,
  saveCheckIn,
} from '../utils/app';
import { failStorageWrites, getStorageOperations, readStoredLogs } from '../utils/services';

const REST_FOR_ALL = 'Rest for the remaining routines';

const routines = [
  buildRoutine({ name: 'Short walk', timeOfDay: 'anytime' }),
  buildRoutine({ name: 'Evening skin', timeOfDay: 'evening' }),
  buildRoutine({ name: 'Morning water', timeOfDay: 'morning' }),
];

let services;

beforeEach(async () => {
  services = await launchApp({ routines });
});

describe('Home', () => {
  it('groups routines by time of day', () => {
    const headings = screen.getAllByRole('heading', { name: /^(Morning|Evening|Anytime)$/ });
    expect(headings.map(({ props }) => props.children)).toEqual(['Morning', 'Evening', 'Anytime']);
  });

  it('changes the suggestion only for unlogged routines', async () => {
    await pressButton('Log Morning water as Full');
    await saveCheckIn({ Energy: 1 });
    expect(screen.getByLabelText('Morning water, Full done, +4 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Evening skin, Light, 2 steps')).toBeOnTheScreen();
  });
});

describe('one-tap logging', () => {
  it('stores the suggested version', async () => {
    await saveCheckIn({ Energy: 2 });
    await pressButton('Log Evening skin as Light');
    await relaunchApp(services);
    expect(screen.getByLabelText('Evening skin, Light done, +2 points')).toBeOnTheScreen();
  });

  it('plays the success haptic', async () => {
    await pressButton('Log Evening skin as Full');
    expect(services.haptics.calls).toContainEqual(['playSuccess']);
  });

  it('removes the log on Undo', async () => {
    await pressButtons('Log Evening skin as Full', 'Undo');
    expect(await readStoredLogs(services)).toEqual([]);
  });

  it('treats a double tap as one', async () => {
    await doublePressButton('Log Evening skin as Full');
    expect(await readStoredLogs(services)).toHaveLength(1);
  });

  it('does not open the log on the second tap of a double tap', async () => {
    await doublePressButton('Log Evening skin as Full', 180);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('opens the log once it exists', async () => {
    await pressButtons('Log Evening skin as Full', 'Open log for Evening skin');
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
  });

  it('shows an error instead of a confirmation when the write fails', async () => {
    failStorageWrites(services);
    await pressButton('Log Evening skin as Full');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

describe('rest for the remaining routines', () => {
  it('logs them in one write', async () => {
    await pressButton(REST_FOR_ALL);
    expect(await readStoredLogs(services)).toMatchObject(Array(3).fill({ version: 'skipped' }));
    expect(getStorageOperations(services, 'write')).toHaveLength(1);
  });

  it('removes only its own logs on Undo', async () => {
    await pressButtons('Log Morning water as Full', REST_FOR_ALL, 'Undo');
    expect(await readStoredLogs(services)).toMatchObject([
      { routineName: 'Morning water', version: 'full' },
    ]);
  });

  it('ends in the everything-logged state', async () => {
    await pressButton(REST_FOR_ALL);
    expect(screen.getByText('Everything is logged, with 3 points of care.')).toBeOnTheScreen();
  });
});
