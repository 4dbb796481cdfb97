import * as v from 'valibot';
import { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from '../domain/lock';
import { createIntegerSchema } from '../domain/schemas/fields';
import { readValue, writeValue } from './values';

const PASSCODE_KEY = 'passcode';

// One value holds both fields, so an interrupted change cannot leave them mismatched.
const passcodeRecordSchema = v.object({
  passcodeHash: v.string(),
  passcodeLength: createIntegerSchema(MIN_PASSCODE_LENGTH, MAX_PASSCODE_LENGTH),
});

export function loadPasscodeRecord(secureStore) {
  return readValue(secureStore, PASSCODE_KEY, passcodeRecordSchema);
}

export function savePasscodeRecord(secureStore, record) {
  return writeValue(secureStore, PASSCODE_KEY, passcodeRecordSchema, record);
}

export function deletePasscodeRecord(secureStore) {
  return secureStore.removeItem(PASSCODE_KEY);
}
