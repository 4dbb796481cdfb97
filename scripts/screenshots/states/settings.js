const {
  configureFakes,
  enterPasscode,
  openTab,
  pressButton,
  pressOption,
  setAppVisibility,
} = require('../steps');

const openSettings = openTab('Settings');
const openLockSettings = [openSettings, pressButton(/^App lock/)];
const startLockSetup = [...openLockSettings, pressOption('switch', 'Lock Enoughly')];
const openNotifications = [openSettings, pressButton(/^Notifications/)];

function advanceOnboarding(pressCount) {
  const pressNext = [pressButton('Next'), (page) => page.waitForTimeout(600)];
  return { scenario: 'onboarding', steps: Array(pressCount).fill(pressNext).flat() };
}

const enableLock = [
  configureFakes(({ biometrics }) => {
    biometrics.enrolledType = 'faceId';
  }),
  setAppVisibility('visible'),
  ...startLockSetup,
  enterPasscode('2580'),
  pressButton('Continue'),
  enterPasscode('2580'),
];

module.exports = {
  'onboarding-purpose': advanceOnboarding(0),
  'onboarding-privacy': advanceOnboarding(1),
  'onboarding-notice': advanceOnboarding(2),
  'onboarding-theme': advanceOnboarding(3),
  'onboarding-first-routine': advanceOnboarding(4),

  settings: { steps: [openSettings] },
  'settings-about': { steps: [openSettings, pressButton(/^About/)] },
  'settings-notifications': { steps: openNotifications },
  'settings-notifications-denied': { scenario: 'permission-denied', steps: openNotifications },
  'settings-erase': { steps: [openSettings, pressButton(/^Erase all data/)] },
  'settings-load-error': { scenario: 'load-error' },
  'render-error': {
    steps: [
      configureFakes(({ photoFiles }) => delete photoFiles.getFileUri),
      pressButton(/^Evening skin,/),
      pressButton('Choose photo'),
    ],
  },

  'lock-settings-off': { steps: openLockSettings },
  'lock-setup': { steps: [...startLockSetup, enterPasscode('25801')] },
  'lock-offer-biometrics': { steps: enableLock },
  'lock-settings-on': { steps: [...enableLock, pressButton('Use Face ID')] },
  'lock-confirm': {
    steps: [...enableLock, pressButton('Not now'), pressButton('Change passcode')],
  },
  'lock-app-switcher': {
    steps: [...enableLock, pressButton('Not now'), setAppVisibility('hidden')],
  },
  lock: { scenario: 'locked', steps: [enterPasscode('12')] },
  'lock-cooldown': { scenario: 'locked', steps: Array(5).fill(enterPasscode('0000')) },
  'lock-forgot': { scenario: 'locked', steps: [pressButton('Forgot passcode?')] },
  'lock-passcode-lost': {
    scenario: 'locked',
    steps: [
      configureFakes(({ secureStore }) => secureStore.values.clear()),
      setAppVisibility('visible'),
    ],
  },
};
