const { configureFakes, openTab, pressButton, waitForText } = require('../steps');

const removeDelay = configureFakes(({ driveClient }) => {
  driveClient.delayMs = 0;
});
const openBackup = [removeDelay, openTab('Settings'), pressButton(/^Google Drive backup/)];
const connect = [...openBackup, pressButton('Connect Google Drive'), waitForText('No backups yet')];
const backUpNow = pressButton('Back up now');
const backUp = [...connect, backUpNow, pressButton('Done')];
const askToRestore = pressButton(/^Restore backup from/);
const restore = [askToRestore, pressButton('Replace and restore')];

const stallEighthPhoto = configureFakes(({ driveClient }) => {
  let photoCount = 0;
  driveClient.getFault = ({ name }) => name?.startsWith('photo') && ++photoCount === 8 && 'stall';
});

function createFaultState(fault) {
  const injectFault = configureFakes(
    `({ driveClient }) => { driveClient.getFault = () => '${fault}' }`,
  );
  return { steps: [...backUp, injectFault, backUpNow] };
}

module.exports = {
  'backup-not-connected': { steps: openBackup },
  'backup-unavailable': {
    steps: [
      configureFakes(({ driveAuth }) => {
        driveAuth.isConfigured = false;
      }),
      ...openBackup,
    ],
  },
  'backup-none-yet': { steps: connect },
  'backup-working': { steps: [...connect, stallEighthPhoto, backUpNow] },
  'backup-done': { steps: [...connect, backUpNow] },
  'backup-with-gaps': {
    steps: [...connect, configureFakes(({ photoFiles }) => photoFiles.files.clear()), backUpNow],
  },
  'backup-list': {
    steps: [
      ...backUp,
      (page) => page.clock.fastForward('26:10:00'),
      backUpNow,
      pressButton('Done'),
    ],
  },
  'backup-offline': createFaultState('offline'),
  'backup-timeout': createFaultState('timeout'),
  'backup-reconnect': createFaultState('reconnect'),
  'backup-drive-full': createFaultState('driveFull'),
  'backup-existing': {
    steps: [
      ...connect,
      configureFakes(({ driveClient }) => driveClient.upload({ name: 'backup-1.json', bytes: [] })),
      backUpNow,
    ],
  },

  'restore-confirm': { steps: [...backUp, askToRestore] },
  'restore-working': { steps: [...backUp, stallEighthPhoto, ...restore] },
  'restore-done': { steps: [...backUp, ...restore] },
  'restore-damaged': {
    steps: [
      ...backUp,
      configureFakes(({ driveClient }) => driveClient.files.forEach((file) => file.bytes.fill(0))),
      ...restore,
    ],
  },
  'restore-newer-version': {
    steps: [
      ...backUp,
      configureFakes(({ driveClient }) => {
        const bytes = new TextEncoder().encode('{"manifest":{"schemaVersion":2}}');
        driveClient.files.forEach((file) => Object.assign(file, { bytes }));
      }),
      ...restore,
    ],
  },
  'restore-missing-photos': {
    steps: [
      ...backUp,
      configureFakes(({ driveClient, photoFiles }) => {
        photoFiles.files.clear();
        driveClient.files.delete('drive-file-1');
      }),
      ...restore,
    ],
  },
};
