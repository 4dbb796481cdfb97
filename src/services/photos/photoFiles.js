import { Directory, File, Paths } from 'expo-file-system';
import { encodePhoto } from './encodePhoto';

const ROOT_DIRECTORY_NAME = 'photos';

// The camera, picker and manipulator leave copies in these, some with EXIF data.
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

// Paths are built on each call, because the iOS container path changes with an app update.
function getDirectory(...segments) {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, ...segments);
}

function getFile(directoryName, fileName) {
  return new File(getDirectory(directoryName), fileName);
}

function prepareFile(directoryName, fileName) {
  getDirectory(directoryName).create({ intermediates: true, idempotent: true });
  return getFile(directoryName, fileName);
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Photo files in `photos/<directoryName>/<fileName>` under the documents directory. */
export const photoFiles = {
  getFileUri: (directoryName, fileName) => getFile(directoryName, fileName).uri,

  async hasFile(directoryName, fileName) {
    return getFile(directoryName, fileName).exists;
  },

  async importImage(sourceUri, directoryName, fileName) {
    const { uri, width, height } = await encodePhoto(sourceUri);
    await new File(uri).move(prepareFile(directoryName, fileName));
    return { width, height };
  },

  async copyFile(sourceDirectoryName, targetDirectoryName, fileName) {
    const target = prepareFile(targetDirectoryName, fileName);
    await getFile(sourceDirectoryName, fileName).copy(target, { overwrite: true });
  },

  async readBytes(directoryName, fileName) {
    return getFile(directoryName, fileName).bytes();
  },

  async writeBytes(directoryName, fileName, bytes) {
    await prepareFile(directoryName, fileName).write(bytes);
  },

  async deleteFiles(directoryName, fileNames) {
    fileNames.forEach((fileName) => deleteIfExists(getFile(directoryName, fileName)));
  },

  /** Keeps the root directory, which carries the iCloud backup exclusion flag. */
  async deleteDirectories(isDeleted) {
    const rootDirectory = getDirectory();
    if (!rootDirectory.exists) return;
    for (const entry of rootDirectory.list()) {
      if (isDeleted(entry.name)) entry.delete();
    }
  },

  async clearCaches() {
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  },
};
