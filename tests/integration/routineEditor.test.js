import { screen } from '@testing-library/react-native';
import {
  doublePressButton,
  fillField,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
  sendEvent,
} from '../utils/app';
import { readStoredRoutines } from '../utils/services';

let services;

beforeEach(async () => {
  services = await launchApp();
  await pressButton('Create a routine');
});

async function saveAndReadStepTitles() {
  await fillField('Name', 'Bath');
  await pressButton('Save routine');
  const [routine] = await readStoredRoutines(services);
  return routine.steps.map((step) => step.title);
}

describe('validation', () => {
  it('refuses a name of only spaces', async () => {
    await fillField('Name', '   ');
    await pressButton('Save routine');
    expect(screen.getByText('Give this routine a name.')).toBeOnTheScreen();
  });

  it('requires a step', async () => {
    await pressButton('Save routine');
    expect(screen.getByText(/^Add at least one step/)).toBeOnTheScreen();
  });

  it('clears an error once the field is corrected', async () => {
    await pressButton('Save routine');
    await fillField('Step 1', 'Soak');
    expect(screen.queryByText(/^Add at least one step/)).not.toBeOnTheScreen();
  });

  it('requires a day', async () => {
    for (const day of screen.getAllByRole('checkbox', { name: /day$/ }))
      await sendEvent(day, 'press');
    await pressButton('Save routine');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('shows the excess of an 81-character step', async () => {
    await fillField('Step 1', 'a'.repeat(81));
    await pressButton('Save routine');
    expect(screen.getByText(/^1 character over/)).toBeOnTheScreen();
  });

  it('refuses a pasted list of 21 steps without cutting it', async () => {
    await fillField('Step 1', Array(21).fill('Breathe').join('\n'));
    await pressButton('Save routine');
    expect(screen.getByText('A routine has room for 20 steps.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 21')).toHaveDisplayValue('Breathe');
  });
});

describe('saving', () => {
  it('normalizes the white space of the name', async () => {
    await fillField('Name', '  Long \n bath ');
    await fillField('Step 1', 'Soak');
    await pressButton('Save routine');
    expect(await readStoredRoutines(services)).toMatchObject([{ name: 'Long bath' }]);
  });

  it('treats a double tap as one', async () => {
    await fillField('Name', 'Bath');
    await fillField('Step 1', 'Soak');
    await doublePressButton('Save routine');
    expect(await readStoredRoutines(services)).toHaveLength(1);
  });
});

describe('steps', () => {
  beforeEach(() => fillField('Step 1', 'Fill\r\nSoak\n\nDry'));

  it('makes a step of each pasted line', async () => {
    expect(await saveAndReadStepTitles()).toEqual(['Fill', 'Soak', 'Dry']);
  });

  it('inserts the next step on Return', async () => {
    await sendEvent(screen.getByLabelText('Step 1'), 'submitEditing');
    await fillField('Step 2', 'Salts');
    expect(await saveAndReadStepTitles()).toEqual(['Fill', 'Salts', 'Soak', 'Dry']);
  });

  it('ignores a blank row', async () => {
    await pressButton('Add a step');
    expect(await saveAndReadStepTitles()).toEqual(['Fill', 'Soak', 'Dry']);
  });

  it('removes a step', async () => {
    await pressButton('Remove step 2');
    expect(await saveAndReadStepTitles()).toEqual(['Fill', 'Dry']);
  });

  it('reorders without dragging', async () => {
    await sendEvent(screen.getByLabelText('Reorder step 3'), 'accessibilityAction');
    await pressButton('Move up');
    expect(await saveAndReadStepTitles()).toEqual(['Fill', 'Dry', 'Soak']);
  });

  it.each([
    [[], /^Fill With no step marked, Light is just the first one/],
    [[2, 3], /^Soak, Dry$/],
    [[1, 2, 3], /Every step is marked, so Light is the same as Full/],
  ])('previews Light with steps %j marked', async (stepNumbers, expectedText) => {
    for (const number of stepNumbers)
      await pressControl('checkbox', `Include step ${number} in Light`);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('points', () => {
  it('shows what each version earns', async () => {
    await pressButtons('More points', 'More points');
    expect(screen.getAllByText(/^(Full 5|Light 3|Rest 1)$/)).toHaveLength(3);
  });

  it('stops at 1', async () => {
    await pressButtons('Fewer points', 'Fewer points');
    expect(screen.getByRole('button', { name: 'Fewer points' })).toBeDisabled();
  });
});
