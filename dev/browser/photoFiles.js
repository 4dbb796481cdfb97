import { encodePhoto } from '../../src/services/photos/encodePhoto';
import { createFakePhotoFiles } from '../fakes/photoFiles';

async function readResponseBytes(response) {
  return new Uint8Array(await response.arrayBuffer());
}

async function encodeImage(sourceUri) {
  const { uri, width, height } = await encodePhoto(sourceUri);
  return { bytes: await readResponseBytes(await fetch(uri)), width, height };
}

/** Encodes with the real encoder and mirrors the files to Cache Storage to survive a reload. */
export async function createBrowserPhotoFiles() {
  const cache = await window.caches.open('photos');
  const objectUrls = new WeakMap();

  const photoFiles = createFakePhotoFiles({
    encodeImage,
    createUri(bytes) {
      if (!objectUrls.has(bytes)) objectUrls.set(bytes, URL.createObjectURL(new Blob([bytes])));
      return objectUrls.get(bytes);
    },
    onWrite: (path, bytes) => cache.put(`/${path}`, new Response(bytes)),
    onDelete: (path) => cache.delete(`/${path}`),
  });

  for (const request of await cache.keys()) {
    const path = new URL(request.url).pathname.slice(1);
    photoFiles.files.set(path, await readResponseBytes(await cache.match(request)));
  }
  return photoFiles;
}
