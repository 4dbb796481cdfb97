import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  pressButton,
  pressButtons,
  saveCheckIn,
  sendEvent,
  setSliderValue,
} from '../utils/app';
import { failStorageWrites, readStoredData } from '../utils/services';

let services;

beforeEach(async () => {
  services = await launchApp();
});

async function readStoredCheckIn() {
  return (await readStoredData(services)).dayRecords[0]?.checkIn;
}

describe('check-in', () => {
  it('starts each scale at 3', async () => {
    await saveCheckIn({});
    expect(await readStoredCheckIn()).toMatchObject({ energy: 3, stress: 3, sleep: 3 });
  });

  it('updates the suggestion as a slider moves', async () => {
    await pressButton('Check in');
    await setSliderValue('Stress', 4);
    expect(screen.getByLabelText('Today’s suggestion: Light')).toBeOnTheScreen();
  });

  it('lets a screen reader adjust a scale up to its maximum', async () => {
    await pressButton('Check in');
    const slider = screen.getByRole('adjustable', { name: 'Energy' });
    for (let count = 0; count < 3; count += 1) {
      await sendEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    }
    expect(slider).toHaveAccessibilityValue({ text: 'Bright' });
  });

  it('shows the answers in the snapshot', async () => {
    await saveCheckIn({ Energy: 1 }, ['Sad', 'Hopeful']);
    expect(screen.getByLabelText('Energy: Drained')).toBeOnTheScreen();
    expect(screen.getByText('Sad, hopeful')).toBeOnTheScreen();
  });

  it('names only the answers behind the suggestion', async () => {
    await saveCheckIn({ Energy: 2 }, ['Anxious', 'Hopeful']);
    await pressButton('Why Light?');
    expect(
      screen.getAllByLabelText(/^You answered/).map(({ props }) => props['aria-label']),
    ).toEqual(['You answered Energy: Low', 'You answered Feeling: Anxious']);
  });
});

describe('check-in text', () => {
  beforeEach(() => pressButton('Check in'));

  it('stores 500 code points of mixed scripts intact', async () => {
    const note = 'é夜م"🌙'.repeat(100);
    await fillField('Mood note', note);
    await pressButton('Save check-in');
    expect((await readStoredCheckIn()).note).toBe(note);
  });

  it('keeps a pasted note that is over the limit and shows the excess', async () => {
    await fillField('Mood note', 'a'.repeat(512));
    expect(screen.getByLabelText('Mood note')).toHaveDisplayValue('a'.repeat(512));
    expect(screen.getByText(/^12 characters over/)).toBeOnTheScreen();
  });

  it('blocks Save while the note is over the limit', async () => {
    await fillField('Mood note', 'a'.repeat(501));
    await pressButton('Save check-in');
    expect(await readStoredCheckIn()).toBeUndefined();
  });

  it('shows a message when the write fails', async () => {
    failStorageWrites(services);
    await pressButton('Save check-in');
    expect(screen.getByRole('alert', { name: /couldn’t be saved/ })).toBeOnTheScreen();
  });

  it('saves the same input on a retry after a failed write', async () => {
    await fillField('Mood note', 'Heavy morning');
    failStorageWrites(services);
    await pressButton('Save check-in');
    failStorageWrites(services, false);
    await pressButton('Save check-in');
    expect((await readStoredCheckIn()).note).toBe('Heavy morning');
  });

  it('keeps the input when discarding is declined', async () => {
    await fillField('Mood note', 'Heavy morning');
    await pressButtons('Close', 'Keep editing');
    expect(screen.getByLabelText('Mood note')).toHaveDisplayValue('Heavy morning');
  });

  it('closes when discarding is confirmed', async () => {
    await fillField('Mood note', 'Heavy morning');
    await pressButtons('Close', 'Discard');
    expect(screen.getByText('Check in to tailor today')).toBeOnTheScreen();
  });

  it('closes without asking when nothing was entered', async () => {
    await pressButton('Close');
    expect(screen.getByText('Check in to tailor today')).toBeOnTheScreen();
  });
});
