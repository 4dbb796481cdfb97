import { ImageManipulator } from 'expo-image-manipulator';
import { photoFiles } from '../../../src/services/photos/photoFiles';
import { entries, Paths } from '../../utils/expoFileSystemMock';

jest.mock('expo-file-system', () => require('../../utils/expoFileSystemMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ENCODED_BYTES = new Uint8Array([0xff, 0xd8]);
const ENCODED_URI = '/cache/ImageManipulator/encoded.jpg';

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      entries.set(ENCODED_URI, ENCODED_BYTES);
      return { uri: ENCODED_URI, width, height };
    }),
  };
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(() => context),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

const importImage = () => photoFiles.importImage('file:///source.heic', 'drafts', 'a.jpg');
const getFilePaths = () => [...entries.keys()].filter((path) => entries.get(path) !== null);

beforeEach(() => {
  entries.clear();
  Paths.document = '/documents';
});

describe('importImage', () => {
  it.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [900, 1601, [[{ height: 1600 }]]],
    [1600, 1200, []],
    [640, 480, []],
  ])('resizes %i x %i with %j', async (width, height, expectedCalls) => {
    const { context } = mockSourceImage(width, height);
    await importImage();
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('re-encodes a small image too, as JPEG 0.8', async () => {
    const { image } = mockSourceImage(640, 480);
    await importImage();
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('moves the encoded file from the cache to the documents directory', async () => {
    mockSourceImage(640, 480);
    await importImage();
    expect(getFilePaths()).toEqual(['/documents/photos/drafts/a.jpg']);
  });

  it('releases both rendered images', async () => {
    const { image } = mockSourceImage(4000, 3000);
    await importImage();
    expect(image.release).toHaveBeenCalledTimes(2);
  });

  it('releases the context when decoding fails', async () => {
    const { context } = mockSourceImage(0, 0);
    context.renderAsync.mockRejectedValue(new Error('cannot decode'));
    await expect(importImage()).rejects.toThrow('cannot decode');
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});

describe('file operations', () => {
  beforeEach(() => photoFiles.writeBytes('drafts', 'a.jpg', ENCODED_BYTES));

  it('copies a file into a directory that does not exist yet', async () => {
    await photoFiles.copyFile('drafts', 'generation', 'a.jpg');
    expect(await photoFiles.readBytes('generation', 'a.jpg')).toEqual(ENCODED_BYTES);
  });

  it('continues deleting after a missing file', async () => {
    await photoFiles.deleteFiles('drafts', ['missing.jpg', 'a.jpg']);
    expect(getFilePaths()).toEqual([]);
  });

  it('keeps the root directory when it deletes every directory', async () => {
    await photoFiles.deleteDirectories(() => true);
    expect([...entries.keys()].sort()).toEqual(['/documents', '/documents/photos']);
  });

  it('builds URIs from the current documents directory', () => {
    Paths.document = '/moved';
    expect(photoFiles.getFileUri('generation', 'a.jpg')).toBe('/moved/photos/generation/a.jpg');
  });

  it.each(['Camera', 'ImagePicker', 'ImageManipulator'])('clears the %s cache', async (name) => {
    entries.set(`/cache/${name}`, null).set(`/cache/${name}/copy.jpg`, ENCODED_BYTES);
    await photoFiles.clearCaches();
    expect(getFilePaths()).toEqual(['/documents/photos/drafts/a.jpg']);
  });
});
