import { v4 as createUuid } from 'uuid';
import { ignoreError } from '../domain/errors';
import { getPhotoFileName } from '../domain/schemas/records';

// Unsaved photos have their own directory, so launch can delete what a killed process left
// without deciding whether any saved photo is orphaned.
export const DRAFT_DIRECTORY_NAME = 'drafts';

/** Best effort: no record refers to these files, and restore and erase remove any that remain. */
export function deletePhotoFiles(photoFiles, directoryName, photos) {
  const fileNames = photos.map((photo) => photo.fileName);
  return photoFiles.deleteFiles(directoryName, fileNames).catch(ignoreError);
}

export function createPhotoActions({ services: { clock, photoFiles } }) {
  function clearPhotoCaches() {
    return photoFiles.clearCaches().catch(ignoreError);
  }

  async function importDraftPhoto(sourceUri) {
    const id = createUuid();
    const fileName = getPhotoFileName(id);
    const size = await photoFiles.importImage(sourceUri, DRAFT_DIRECTORY_NAME, fileName);
    return { id, fileName, ...size, takenAt: clock.getNow().toISOString() };
  }

  /** Decodes one image at a time, to bound memory. Omits the images that fail to import. */
  async function importDraftPhotos(sourceUris) {
    const photos = [];
    for (const sourceUri of sourceUris) {
      const photo = await importDraftPhoto(sourceUri).catch(() => null);
      if (photo) photos.push(photo);
    }
    await clearPhotoCaches();
    return photos;
  }

  function deleteDraftPhotos(photos) {
    return deletePhotoFiles(photoFiles, DRAFT_DIRECTORY_NAME, photos);
  }

  async function deleteTemporaryPhotos() {
    await photoFiles.deleteDirectories((directoryName) => directoryName === DRAFT_DIRECTORY_NAME);
    await clearPhotoCaches();
  }

  return { importDraftPhotos, deleteDraftPhotos, deleteTemporaryPhotos, clearPhotoCaches };
}
