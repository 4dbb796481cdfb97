import { getDrivePhotoName } from '../../domain/backup/driveFiles';
import { AppError } from '../../domain/errors';

/** Groups `photos` by source. A photo that Drive lacks may still be in `localGeneration`. */
export async function locatePhotos({ photoFiles, photos, driveFiles, localGeneration }) {
  const driveFilesByName = new Map(driveFiles.map((file) => [file.name, file]));
  const locations = { downloads: [], localPhotos: [], missingPhotos: [], localGeneration };
  for (const photo of photos) {
    const driveFile = driveFilesByName.get(getDrivePhotoName(photo));
    if (driveFile) {
      locations.downloads.push({ photo, driveFile });
    } else if (localGeneration && (await photoFiles.hasFile(localGeneration, photo.fileName))) {
      locations.localPhotos.push(photo);
    } else {
      locations.missingPhotos.push(photo);
    }
  }
  return locations;
}

/** Writes the located photos into `generation`, with one photo in memory at a time. */
export async function stagePhotos({ driveClient, photoFiles }, locations, generation, job) {
  const { downloads, localPhotos, localGeneration } = locations;
  for (const [index, { photo, driveFile }] of downloads.entries()) {
    job.reportProgress({ phase: 'photos', completed: index, total: downloads.length });
    const bytes = await driveClient.download(driveFile.id, { signal: job.signal });
    if (bytes.length !== driveFile.size) {
      throw new AppError(
        'driveUnexpected',
        `${driveFile.name} has ${bytes.length} bytes, expected ${driveFile.size}`,
      );
    }
    await photoFiles.writeBytes(generation, photo.fileName, bytes);
  }
  for (const photo of localPhotos) {
    await photoFiles.copyFile(localGeneration, generation, photo.fileName);
  }
}
