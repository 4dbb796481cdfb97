import { screen } from '@testing-library/react-native';
import { buildLog, buildPhoto } from '../../dev/sampleData/history';
import { createSampleImageBytes, createSampleImageUri } from '../../dev/sampleData/images';
import { buildRoutine } from '../../dev/sampleData/routines';
import {
  emitSystemEvent,
  fillField,
  launchApp,
  pressButton,
  pressButtons,
  pressControl,
  renderApp,
  sendEvent,
} from '../utils/app';
import {
  buildDayRecord,
  createSeededServices,
  readStoredData,
  readStoredLogs,
  TODAY,
} from '../utils/services';

const routine = buildRoutine();

let services;

function buildPhotoDay(dateKey, loggedRoutine = routine) {
  return buildDayRecord(dateKey, {
    logs: [buildLog(loggedRoutine, dateKey, { photos: [buildPhoto(dateKey)] })],
  });
}

async function openTodaysLog(dayRecords = [buildPhotoDay(TODAY)]) {
  services = await launchApp({ routines: [routine], dayRecords });
  await pressButton('Open log for Evening skin');
}

describe('adding photos', () => {
  beforeEach(async () => {
    services = await launchApp({ routines: [routine] });
    await pressButton(/^Evening skin/);
  });

  it('saves the capture that follows a retake and a flip', async () => {
    await pressButtons('Take photo', 'Capture photo', 'Retake', 'Flip camera', 'Capture photo');
    await pressButtons('Use photo', 'Finish Light');
    expect((await readStoredData(services)).photoBytes).toEqual([createSampleImageBytes(1)]);
  });

  it('waits for a running import before saving', async () => {
    const { photoSources } = services;
    let finishPicking;
    photoSources.pickImageUris = () => new Promise((resolve) => (finishPicking = resolve));
    await pressButtons('Choose photo', 'Finish Light');
    await emitSystemEvent(() => finishPicking([createSampleImageUri(0)]));
    expect((await readStoredData(services)).photoBytes).toEqual([createSampleImageBytes(0)]);
  });

  it('stops at 4 photos', async () => {
    services.photoSources.pickedUris = [1, 2, 3, 4, 5].map(createSampleImageUri);
    await pressButton('Choose photo');
    expect(screen.getAllByLabelText(/^Open photo/)).toHaveLength(4);
    expect(screen.queryByLabelText('Choose photo')).not.toBeOnTheScreen();
  });

  it('clears the caches after an import', async () => {
    await pressButton('Choose photo');
    expect(services.photoFiles.cachedUris).toEqual([]);
  });

  it('leaves no file after a discarded draft', async () => {
    await pressButtons('Choose photo', 'Back', 'Discard');
    expect(services.photoFiles.files.size).toBe(0);
  });

  describe('when one of two picked images is unreadable', () => {
    beforeEach(async () => {
      services.photoSources.pickedUris = ['file:///broken.heic', createSampleImageUri(0)];
      await pressButton('Choose photo');
    });

    it('reports the unreadable image', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(/A photo couldn’t be added/);
    });

    it('keeps the readable image', () => {
      expect(screen.getAllByLabelText(/^Open photo/)).toHaveLength(1);
    });
  });

  it('links to system settings when the camera is denied', async () => {
    services.photoSources.isCameraAllowed = false;
    await pressButtons('Take photo', 'Open system settings');
    expect(services.systemUi.calls).toContainEqual(['openAppSettings']);
  });

  it('saves the note when the camera is denied', async () => {
    services.photoSources.isCameraAllowed = false;
    await fillField('Note', 'Calmer');
    await pressButtons('Take photo', 'Finish Light');
    expect(await readStoredLogs(services)).toMatchObject([{ note: 'Calmer' }]);
  });
});

describe('saved photos', () => {
  it('deletes a removed photo on save', async () => {
    await openTodaysLog();
    await pressButtons('Open photo 1', 'Remove photo', 'Save changes');
    expect(services.photoFiles.files.size).toBe(0);
  });

  it('keeps a removed photo when the change is discarded', async () => {
    await openTodaysLog();
    await pressButtons('Open photo 1', 'Remove photo', 'Back', 'Discard');
    expect(services.photoFiles.files.size).toBe(1);
  });

  it('shows a placeholder for a file that does not load', async () => {
    await openTodaysLog();
    await pressButton('Open photo 1');
    await sendEvent(screen.getByLabelText('Photo 1 of 1'), 'error', { nativeEvent: {} });
    expect(screen.getByText('Photo not found')).toBeOnTheScreen();
  });

  it('deletes at launch the drafts that a killed process left', async () => {
    services = await createSeededServices();
    await services.photoFiles.writeBytes('drafts', 'a.jpg', createSampleImageBytes(0));
    await renderApp(services);
    expect(services.photoFiles.files.size).toBe(0);
  });
});

describe('Compare', () => {
  const dayRecords = [
    buildPhotoDay(TODAY),
    buildPhotoDay('2027-01-02', buildRoutine({ name: 'Hair mask' })),
    buildPhotoDay('2026-11-20'),
    buildPhotoDay('2020-03-01'),
  ];

  it('starts with the previous photo of the same routine', async () => {
    await openTodaysLog(dayRecords);
    await pressButton('Compare');
    expect(screen.getByLabelText('Left photo, Nov 20, 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Right photo, Jan 8')).toBeOnTheScreen();
  });

  it('changes the selected side', async () => {
    await openTodaysLog(dayRecords);
    await pressButton('Compare');
    await pressControl('radio', 'Right photo');
    await pressControl('radio', 'Photo from Mar 1, 2020');
    expect(screen.getByLabelText('Right photo, Mar 1, 2020')).toBeOnTheScreen();
  });

  it('explains that it needs a second photo', async () => {
    await openTodaysLog();
    await pressButton('Compare');
    expect(screen.getByText('One more photo to compare')).toBeOnTheScreen();
  });
});
