import { screen } from '@testing-library/react-native';
import { buildHistory } from '../../dev/sampleData/history';
import { buildReminder, buildRoutine } from '../../dev/sampleData/routines';
import { openTab, pressButton, pressButtons, relaunchApp, renderApp } from '../utils/app';
import {
  corruptStoredValue,
  createSeededServices,
  getStorageOperations,
  TODAY,
  YESTERDAY,
} from '../utils/services';

const routines = [buildRoutine({ reminder: buildReminder() })];
const dayRecords = buildHistory(routines, TODAY, 3);

let services;

beforeEach(async () => {
  services = await createSeededServices({ routines, dayRecords });
});

describe.each(['storageMetadata', 'settings', ':routines'])('a corrupt %s value', (keySuffix) => {
  beforeEach(() => {
    corruptStoredValue(services, keySuffix);
    return renderApp(services);
  });

  it('offers Retry, Restore and Erase', () => {
    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Retry', 'Restore a backup', 'Erase all data']);
  });

  it('causes no write', () => {
    expect(getStorageOperations(services, 'write')).toEqual([]);
  });
});

describe('a load error', () => {
  it('recovers on Retry', async () => {
    services.storage.shouldFail = ({ type }) => type === 'read';
    await renderApp(services);
    services.storage.shouldFail = () => false;
    await pressButton('Retry');
    expect(screen.getByText('Evening skin')).toBeOnTheScreen();
  });

  it('returns to onboarding after Erase', async () => {
    corruptStoredValue(services, 'settings');
    await renderApp(services);
    await pressButtons('Erase all data', 'Erase everything');
    expect(screen.getByLabelText('Slide 1 of 3')).toBeOnTheScreen();
  });

  it('does not cancel reminders', async () => {
    services.notifier.permission = 'granted';
    await renderApp(services);
    corruptStoredValue(services, ':routines');
    await relaunchApp(services);
    expect(services.notifier.requests).toHaveLength(1);
  });
});

describe('an unreadable day', () => {
  it('does not hide the other days', async () => {
    services.storage.shouldFail = ({ key }) => key.endsWith(YESTERDAY);
    await renderApp(services);
    await openTab('Progress');
    expect(screen.getByText('This day couldn’t be read')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Evening skin, Chose rest/)).toBeOnTheScreen();
  });

  it('loads on a retry', async () => {
    services.storage.shouldFail = ({ key }) => key.endsWith(TODAY);
    await renderApp(services);
    services.storage.shouldFail = () => false;
    await pressButton('Try again');
    expect(screen.getByText('A lighter day')).toBeOnTheScreen();
  });

  it('is discarded after confirmation', async () => {
    const key = corruptStoredValue(services, TODAY);
    await renderApp(services);
    await pressButtons('Discard this day', 'Discard');
    expect(services.storage.values.has(key)).toBe(false);
  });
});

describe('a render error', () => {
  it('shows the error boundary, which returns to Home', async () => {
    await renderApp(services);
    services.photoFiles.getFileUri = () => {
      throw new Error('injected render failure');
    };
    // React logs the caught error.
    console.error.mockImplementationOnce(() => {});
    await pressButtons(/^Evening skin/, 'Choose photo');
    console.error.mockClear();

    await pressButton('Try again');
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });
});
