import * as v from 'valibot';
import { AppError } from '../domain/errors';

// Android writes a value above this size but cannot read it back.
const MAX_VALUE_BYTES = 2_000_000;

// multiGet de-duplicates its keys in quadratic time.
const BATCH_SIZE = 50;

export const READ_FAILED = Symbol('READ_FAILED');

export function* splitIntoBatches(items, batchSize = BATCH_SIZE) {
  for (let start = 0; start < items.length; start += batchSize) {
    yield items.slice(start, start + batchSize);
  }
}

export function parseValue(schema, text) {
  return v.parse(schema, JSON.parse(text));
}

export function serializeValue(value) {
  const text = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new AppError('valueTooLarge', `byteCount ${byteCount} exceeds ${MAX_VALUE_BYTES}`);
  }
  return text;
}

/** Returns null for a missing key. Throws on a failed read or an invalid value. */
export async function readValue(storage, key, schema) {
  const text = await storage.getItem(key);
  return text === null ? null : parseValue(schema, text);
}

/** Validates first, so that nothing is written that `readValue` would reject. */
export async function writeValue(storage, key, schema, value) {
  await storage.setItem(key, serializeValue(v.parse(schema, value)));
}

/** Returns, for each key, its text, null or READ_FAILED. */
export async function readTexts(storage, keys) {
  try {
    const textsByKey = new Map(await storage.multiGet(keys));
    return keys.map((key) => textsByKey.get(key) ?? null);
  } catch {
    // One bad key rejects the whole multiGet; single reads isolate it.
    return Promise.all(keys.map((key) => storage.getItem(key).catch(() => READ_FAILED)));
  }
}
