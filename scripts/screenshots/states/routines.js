const { fillField, openTab, pressButton, pressOption, scrollToText } = require('../steps');

const openRoutines = openTab('Routines');
const openMenu = [openRoutines, pressButton(/^Evening skin, Every day/)];
const openEditor = [...openMenu, pressButton('Edit')];
const openBlankEditor = pressButton('Create a routine');

module.exports = {
  routines: { steps: [openRoutines] },
  'routines-empty': { scenario: 'empty', steps: [openRoutines] },
  'routines-compact': {
    steps: [
      openTab('Settings'),
      pressOption('radio', 'Compact'),
      openRoutines,
      pressButton('Archived (1)'),
    ],
  },
  'routines-menu': { steps: openMenu },
  'routines-delete': { steps: [...openMenu, pressButton('Delete')] },
  'routines-long-text': { scenario: 'long-text', steps: [openRoutines] },

  editor: { steps: openEditor },
  'editor-steps': { steps: [...openEditor, scrollToText('Steps')] },
  'editor-reminder': {
    steps: [...openEditor, pressButton(/^Reminder time/), scrollToText('Reminder')],
  },
  'editor-reminder-denied': {
    scenario: 'permission-denied',
    steps: [...openEditor, scrollToText('Reminder')],
  },
  'editor-errors': { scenario: 'empty', steps: [openBlankEditor, pressButton('Save routine')] },
  'editor-first-step-fallback': {
    scenario: 'empty',
    steps: [
      openBlankEditor,
      fillField('Step 1', 'Run the water\nAdd salts\nSoak'),
      scrollToText('Steps'),
    ],
  },
  'editor-long-text': {
    scenario: 'long-text',
    steps: [
      openRoutines,
      pressButton(/^1\. .*Every day/),
      pressButton('Edit'),
      scrollToText('Steps'),
    ],
  },
};
