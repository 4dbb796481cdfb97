const {
  editCheckIn,
  fillField,
  openTab,
  pressButton,
  pressOption,
  scrollToText,
} = require('../steps');

const restCheckIn = editCheckIn({ Energy: 1, Stress: 5 });
const restForAll = pressButton('Rest for the remaining routines');
const openRoutine = pressButton(/^Evening skin,/);
const openLongRoutine = pressButton(/^1\. /);
const openEmptyDay = [pressButton('Choose a day'), pressOption('radio', 'Sunday, January 3')];

module.exports = {
  'home-empty': { scenario: 'empty' },
  'home-light': {},
  'home-full': { steps: [editCheckIn({ Energy: 5, Stress: 1, Sleep: 4 }, ['Tired', 'Calm'])] },
  'home-full-sad': { steps: [editCheckIn({ Energy: 3, Sleep: 1 }, ['Tired', 'Sad', 'Irritated'])] },
  'home-rest': { steps: [restCheckIn] },
  'home-rest-logged': { steps: [restCheckIn, restForAll] },
  'home-all-logged': { steps: [restForAll, scrollToText('That’s enough for one day')] },
  'home-why': { steps: [pressButton('Why Light?')] },
  'home-compact': {
    steps: [openTab('Settings'), pressOption('radio', 'Compact'), openTab('Home')],
  },
  'home-day-picker': { steps: [pressButton('Choose a day')] },
  'home-past-day': { steps: openEmptyDay },
  'home-after-midnight': {
    time: '2027-01-08T23:50:00Z',
    steps: [(page) => page.clock.fastForward('50:00')],
  },
  'home-nothing-scheduled': {
    scenario: 'empty',
    steps: [
      pressButton('Create a routine'),
      fillField('Name', 'Long bath'),
      fillField('Step 1', 'Run the water'),
      pressOption('checkbox', 'Friday'),
      pressButton('Save routine'),
    ],
  },
  'home-unreadable-day': { scenario: 'unreadable-day' },
  'home-save-error': { scenario: 'disk-full', steps: [pressButton('Log Slow stretch as Light')] },
  'home-long-text': { scenario: 'long-text', steps: [scrollToText('Energy')] },

  'check-in-new': { scenario: 'empty', steps: [pressButton('Check in')] },
  'check-in-edit': { steps: [pressButton('Edit check-in')] },
  'check-in-over-limit': {
    steps: [
      pressButton('Edit check-in'),
      fillField('Today’s intention', 'Take it one slow step at a time. '.repeat(4)),
      pressButton('Save check-in'),
    ],
  },
  'check-in-save-error': {
    scenario: 'disk-full',
    steps: [pressButton('Edit check-in'), pressButton('Save check-in')],
  },
  'check-in-discard': {
    steps: [pressButton('Edit check-in'), pressOption('checkbox', 'Calm'), pressButton('Close')],
  },

  'run-light': { steps: [openRoutine, pressOption('checkbox', 'Rinse with cleanser')] },
  'run-light-expanded': { steps: [openRoutine, pressButton('3 more steps can wait')] },
  'run-full': { steps: [openRoutine, pressOption('radio', /^Full/)] },
  'run-rest': { steps: [restCheckIn, openRoutine] },
  'run-photos': { steps: [openRoutine, pressButton('Choose photo'), scrollToText('Note')] },
  'run-camera-denied': {
    scenario: 'permission-denied',
    steps: [openRoutine, pressButton('Take photo'), scrollToText('Camera off in system settings')],
  },
  'run-log-again': { steps: [pressButton(/^Morning water,/), pressButton('Complete Full')] },
  'run-finished': { steps: [openRoutine, pressButton(/^Finish Light/)] },
  'run-long-text': { scenario: 'long-text', steps: [openLongRoutine] },
  'run-long-text-footer': {
    scenario: 'long-text',
    steps: [openLongRoutine, scrollToText('Skip and rest')],
  },
};
