import { deleteGenerations } from '../storage/generations';

/** Deletes the records and photos of each generation for which `isDeleted(generation)` is true. */
export async function deleteGenerationData({ storage, photoFiles }, isDeleted) {
  await deleteGenerations(storage, isDeleted);
  await photoFiles.deleteDirectories(isDeleted);
}
