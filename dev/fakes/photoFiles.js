import { createSampleImageUri, decodeSvgUri, encodeSvgUri, IMAGE_SIZE } from '../sampleData/images';

async function encodeSampleImage(sourceUri) {
  return { bytes: decodeSvgUri(sourceUri), ...IMAGE_SIZE };
}

/** In-memory photo files, keyed by `<directoryName>/<fileName>`. By default they hold SVG. */
export function createFakePhotoFiles({
  encodeImage = encodeSampleImage,
  createUri = encodeSvgUri,
  onWrite,
  onDelete,
} = {}) {
  const files = new Map();

  async function deletePaths(paths) {
    for (const path of paths) {
      files.delete(path);
      await onDelete?.(path);
    }
  }

  const photoFiles = {
    files,
    cachedUris: [],
    writeCount: 0,
    shouldFailWrite: () => false,

    getFileUri(directoryName, fileName) {
      const path = `${directoryName}/${fileName}`;
      return files.has(path) ? createUri(files.get(path)) : `data:,${path}`;
    },

    hasFile: async (directoryName, fileName) => files.has(`${directoryName}/${fileName}`),

    async importImage(sourceUri, directoryName, fileName) {
      photoFiles.cachedUris.push(sourceUri);
      const { bytes, width, height } = await encodeImage(sourceUri);
      await photoFiles.writeBytes(directoryName, fileName, bytes);
      return { width, height };
    },

    async copyFile(sourceDirectoryName, targetDirectoryName, fileName) {
      const bytes = await photoFiles.readBytes(sourceDirectoryName, fileName);
      await photoFiles.writeBytes(targetDirectoryName, fileName, bytes);
    },

    async readBytes(directoryName, fileName) {
      const path = `${directoryName}/${fileName}`;
      if (!files.has(path)) throw new Error(`file "${path}" does not exist`);
      return files.get(path);
    },

    async writeBytes(directoryName, fileName, bytes) {
      const path = `${directoryName}/${fileName}`;
      if (photoFiles.shouldFailWrite()) throw new Error(`injected write failure for "${path}"`);
      photoFiles.writeCount += 1;
      files.set(path, bytes);
      await onWrite?.(path, bytes);
    },

    deleteFiles: (directoryName, fileNames) =>
      deletePaths(fileNames.map((fileName) => `${directoryName}/${fileName}`)),

    deleteDirectories: (isDeleted) =>
      deletePaths([...files.keys()].filter((path) => isDeleted(path.split('/')[0]))),

    async clearCaches() {
      photoFiles.cachedUris = [];
    },
  };
  return photoFiles;
}

export function createFakePhotoSources() {
  const photoSources = {
    isCameraAllowed: true,
    /** Returned whole, as by an Android picker that ignores the selection limit. */
    pickedUris: [createSampleImageUri(2), createSampleImageUri(3)],
    requestCameraPermission: async () => photoSources.isCameraAllowed,
    pickImageUris: async () => photoSources.pickedUris,
  };
  return photoSources;
}
