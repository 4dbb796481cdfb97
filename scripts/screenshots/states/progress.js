const { configureFakes, openTab, pressButton, pressOption, scrollToText } = require('../steps');

const openProgress = openTab('Progress');
const openYesterday = [openProgress, pressButton(/^Thursday, January 7, /)];
const openLog = [...openYesterday, pressButton(/^Evening skin, .*2 photos/)];
const openTodaysLog = pressButton('Open log for Morning water');
const filterByOther = [
  pressButton(/^Filter by category/),
  pressOption('radio', 'Other'),
  scrollToText('History'),
];

module.exports = {
  progress: { steps: [openProgress] },
  'progress-breakdown': { steps: [openProgress, scrollToText('By routine')] },
  'progress-history': { steps: [openProgress, scrollToText('History')] },
  'progress-empty': { scenario: 'empty', steps: [openProgress] },
  'progress-earlier-week': {
    steps: [openProgress, pressButton('Previous week'), scrollToText('That week’s rhythm')],
  },
  'progress-empty-week': { steps: [openProgress, ...Array(8).fill(pressButton('Previous week'))] },
  'progress-day-sheet': { steps: [openProgress, pressButton(/^Wednesday, January 6, /)] },
  'progress-empty-day-sheet': { steps: [openProgress, pressButton(/^Saturday, January 9, /)] },
  'progress-filter': { steps: [openProgress, pressButton(/^Filter by routine/)] },
  'progress-deleted-routine': {
    steps: [
      openProgress,
      pressButton(/^Filter by routine/),
      pressOption('radio', /^Hair mask/),
      scrollToText('History'),
    ],
  },
  'progress-no-match': { steps: [openProgress, ...filterByOther] },
  'progress-loading': {
    steps: [
      openProgress,
      scrollToText('By routine'),
      configureFakes(({ storage }) => {
        storage.multiGet = () => new Promise(() => {});
      }),
      ...filterByOther,
    ],
  },
  'progress-unreadable-day': {
    scenario: 'unreadable-day',
    steps: [openProgress, scrollToText('History')],
  },
  'progress-long-text': {
    scenario: 'long-text',
    steps: [openProgress, scrollToText('By routine')],
  },

  'log-detail': { steps: openLog },
  'log-detail-photos': { steps: [...openLog, pressButton('Choose photo'), scrollToText('Photos')] },
  'log-detail-delete': { steps: [...openLog, pressButton('Delete log')] },
  'log-detail-photo-errors': {
    steps: [
      configureFakes(({ photoFiles, photoSources }) => {
        photoFiles.files.clear();
        photoSources.pickedUris = ['file:///not-an-image'];
      }),
      ...openLog,
      pressButton('Choose photo'),
      scrollToText('Photos'),
    ],
  },
  'photo-viewer': { steps: [...openLog, pressButton('Open photo 1')] },
  'photo-camera': { steps: [openTodaysLog, pressButton('Take photo')] },
  'photo-camera-review': {
    steps: [openTodaysLog, pressButton('Take photo'), pressButton('Capture photo')],
  },
  'photo-compare': {
    steps: [...openLog, pressButton('Compare'), pressOption('radio', 'Photo from Dec 31, 2026')],
  },
  'photo-compare-one-photo': {
    steps: [
      openTodaysLog,
      ...['Take photo', 'Capture photo', 'Use photo', 'Compare'].map(pressButton),
    ],
  },
};
