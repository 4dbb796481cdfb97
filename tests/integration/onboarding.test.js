import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressButtons,
  pressControl,
  relaunchApp,
  renderApp,
  sendEvent,
} from '../utils/app';
import { createTestServices } from '../utils/services';

let services;

beforeEach(async () => {
  services = await renderApp(createTestServices());
});

const pressNext = (pressCount) => pressButtons(...Array(pressCount).fill('Next'));

describe('onboarding', () => {
  it.each([
    [1, /outside its cloud backup/],
    [2, /not a medical tool/],
  ])('shows slide index %i after a swipe', async (position, expectedText) => {
    await sendEvent(screen.getByText(/^Care that fits/), 'pageSelected', {
      nativeEvent: { position },
    });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('applies a theme at once', async () => {
    await pressNext(3);
    await pressControl('radio', 'Dusk');
    expect(screen.getByText('Choose a theme')).toHaveStyle({ color: '#F7F1EA' });
  });

  it('opens Home after the first routine is saved', async () => {
    await pressNext(4);
    await pressButton('Create my first routine');
    await fillField('Name', 'Water');
    await fillField('Step 1', 'One glass');
    await pressButton('Save routine');
    expect(screen.getByLabelText('Water, Full, 1 step')).toBeOnTheScreen();
  });

  it('does not return after a relaunch', async () => {
    await pressNext(4);
    await pressButton('Maybe later');
    await relaunchApp(services);
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  it('asks for no permission', async () => {
    await pressNext(4);
    await pressButton('Maybe later');
    expect(services.notifier.promptCount).toBe(0);
  });
});
