import * as v from 'valibot';
import { AppError } from '../domain/errors';
import { countSchema, idSchema } from '../domain/schemas/fields';
import { SCHEMA_VERSION } from '../domain/schemas/records';
import { getKeyGeneration, METADATA_KEY, SETTINGS_KEY } from './keys';
import { readValue, splitIntoBatches, writeValue } from './values';

// A generation is one complete set of records under a common key prefix. Restore and erase
// replace all records atomically by activating another generation in a single write.

const metadataSchema = v.object({ schemaVersion: countSchema, generation: idSchema });

/** Returns the active generation, or null on a fresh install. */
export async function loadActiveGeneration(storage) {
  const metadata = await readValue(storage, METADATA_KEY, metadataSchema);
  if (metadata === null) {
    const keys = await storage.getAllKeys();
    if (keys.some((key) => key === SETTINGS_KEY || getKeyGeneration(key) !== null)) {
      throw new Error(`${METADATA_KEY} is missing although ${keys.length} keys exist`);
    }
    return null;
  }
  if (metadata.schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'storageTooNew',
      `stored schemaVersion ${metadata.schemaVersion} exceeds ${SCHEMA_VERSION}`,
    );
  }
  return metadata.generation;
}

export function activateGeneration(storage, generation) {
  const metadata = { schemaVersion: SCHEMA_VERSION, generation };
  return writeValue(storage, METADATA_KEY, metadataSchema, metadata);
}

/** Deletes the keys of each generation for which `isDeleted(generation)` is true. */
export async function deleteGenerations(storage, isDeleted) {
  const keys = (await storage.getAllKeys()).filter((key) => {
    const generation = getKeyGeneration(key);
    return generation !== null && isDeleted(generation);
  });
  for (const batch of splitIntoBatches(keys)) await storage.multiRemove(batch);
}
