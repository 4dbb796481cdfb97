import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildHistory } from '../../dev/sampleData/history';
import { buildDailyRoutines } from '../../dev/sampleData/routines';
import { launchApp, openTab, pressButton, pressButtons } from '../utils/app';
import { TODAY } from '../utils/services';

const routines = buildDailyRoutines().slice(0, 4);
const dayRecords = buildHistory(routines, TODAY, 3);

const HANDLER_PROPS = ['onClick', 'onChange', 'onChangeText', 'onAccessibilityAction'];

function expectRoleAndNameOnEachControl() {
  const controls = screen.root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      HANDLER_PROPS.some((name) => node.props[name]) &&
      !isHiddenFromAccessibility(node),
  );
  expect(controls.length).toBeGreaterThan(0);
  for (const { type, props } of controls) {
    expect({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      name: props['aria-label'] ?? props.accessibilityLabel,
    }).toEqual({ role: expect.any(String), name: expect.stringMatching(/\w/) });
  }
}

describe('each control has a role and a name', () => {
  it.each([
    ['Home', []],
    ['Home', ['Why Light?']],
    ['Home', ['Choose a day']],
    ['Home', ['Edit check-in']],
    ['Home', [/^Evening skin/]],
    ['Home', [/^Evening skin/, 'Take photo']],
    ['Routines', []],
    ['Routines', [/^Evening skin/]],
    ['Routines', [/^Evening skin/, 'Edit']],
    ['Progress', []],
    ['Progress', [/^Yesterday/]],
    ['Progress', [/2 photos/]],
    ['Progress', [/2 photos/, 'Compare']],
    ['Progress', [/2 photos/, 'Open photo 1']],
    ['Settings', []],
    ['Settings', [/^App lock/]],
    ['Settings', [/^Notifications/]],
    ['Settings', [/^About/]],
    ['Settings', [/^Erase/]],
    ['Settings', [/^Google Drive/, 'Connect Google Drive', 'Back up now']],
  ])('on %s after pressing %p', async (tabName, buttonNames) => {
    await launchApp({ routines, dayRecords });
    await openTab(tabName);
    await pressButtons(...buttonNames);
    expectRoleAndNameOnEachControl();
  });

  it.each([0, 3, 4])('in onboarding after %i presses of Next', async (pressCount) => {
    await launchApp({ settings: { onboarded: false } });
    await pressButtons(...Array(pressCount).fill('Next'));
    expectRoleAndNameOnEachControl();
  });

  it('on the lock screen', async () => {
    await launchApp({ settings: { lockEnabled: true } });
    expectRoleAndNameOnEachControl();
  });
});

describe('announcements', () => {
  it('announces a toast', async () => {
    await launchApp({ routines, dayRecords });
    await pressButton('Log Evening skin as Light');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Light is enough · +2 points',
    );
  });

  it('announces a field error', async () => {
    await launchApp();
    await pressButtons('Create a routine', 'Save routine');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Give this routine a name.',
    );
  });
});
