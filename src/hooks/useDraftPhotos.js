import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { subtractPhotos } from '../domain/dayRecords';
import { MAX_PHOTO_COUNT } from '../domain/limits';
import { useActions, useServices } from './useAppStore';

/**
 * Manages the `photos` field of a log form. Saving copies the draft files, so all of them are
 * deleted on unmount. `errorCode` is 'cameraDenied', 'libraryUnavailable' or 'imageUnreadable'.
 */
export function useDraftPhotos(form, runImport) {
  const { photoSources } = useServices();
  const { importDraftPhotos, deleteDraftPhotos, clearPhotoCaches } = useActions();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const [errorCode, setErrorCode] = useState(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const importPromisesRef = useRef([]);
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  useEffect(() => {
    const importPromises = importPromisesRef.current;
    // Promises, so that an import that is still running is deleted when it ends.
    return () => importPromises.forEach((promise) => promise.then(deleteDraftPhotos));
  }, [deleteDraftPhotos]);

  function setPhotos(nextPhotos) {
    form.setValue('photos', nextPhotos, { shouldDirty: true });
  }

  async function importImages(sourceUris) {
    const importPromise = importDraftPhotos(sourceUris);
    importPromisesRef.current.push(importPromise);
    const drafts = (await importPromise).map((photo) => ({ ...photo, isDraft: true }));
    setPhotos([...form.getValues('photos'), ...drafts]);
    setErrorCode(drafts.length < sourceUris.length ? 'imageUnreadable' : null);
  }

  function pickPhotos() {
    return runImport(async () => {
      const sourceUris = await photoSources.pickImageUris(remainingCount).catch(() => null);
      // Older Android pickers ignore the selection limit.
      if (sourceUris) await importImages(sourceUris.slice(0, remainingCount));
      else setErrorCode('libraryUnavailable');
    });
  }

  async function openCamera() {
    const isGranted = await photoSources.requestCameraPermission().catch(() => false);
    setErrorCode(isGranted ? null : 'cameraDenied');
    setIsCameraOpen(isGranted);
  }

  function cancelCamera() {
    setIsCameraOpen(false);
    clearPhotoCaches();
  }

  function acceptCapture(sourceUri) {
    setIsCameraOpen(false);
    return runImport(() => importImages([sourceUri]));
  }

  return {
    photos,
    remainingCount,
    isCameraOpen,
    errorCode,
    pickPhotos,
    openCamera,
    cancelCamera,
    acceptCapture,
    removePhoto: (photo) => setPhotos(subtractPhotos(photos, [photo])),
  };
}
