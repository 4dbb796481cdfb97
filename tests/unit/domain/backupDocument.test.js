import { buildHistory } from '../../../dev/sampleData/history';
import { buildReminder, buildRoutine } from '../../../dev/sampleData/routines';
import { createBackupFile, parseBackupFile } from '../../../src/domain/backup/document';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { TODAY } from '../../utils/services';

const routines = [buildRoutine({ name: 'Crème 夜 🌙', reminder: buildReminder() }), buildRoutine()];
const records = { routines, deletedRoutines: [], dayRecords: buildHistory(routines, TODAY, 3) };

function createFile(overrides) {
  const createdAt = '2027-01-08T09:00:00.000Z';
  return createBackupFile({
    records,
    settings: DEFAULT_SETTINGS,
    createdAt,
    deviceLabel: 'Pixel 8',
    ...overrides,
  });
}

function encodeEditedDocument(editDocument) {
  const document = JSON.parse(new TextDecoder().decode(createFile().bytes));
  editDocument(document);
  return new TextEncoder().encode(JSON.stringify(document));
}

function expectErrorCode(bytes, code) {
  expect(() => parseBackupFile(bytes)).toThrow(expect.objectContaining({ code }));
}

describe('createBackupFile', () => {
  it('round-trips the records', () => {
    expect(parseBackupFile(createFile().bytes).records).toEqual(records);
  });

  it('contains no lock state, Drive state or notification id', () => {
    const routine = buildRoutine({ reminder: buildReminder({ osNotificationIds: ['os-id'] }) });
    const { bytes } = createFile({ records: { ...records, routines: [routine] } });
    expect(new TextDecoder().decode(bytes)).not.toMatch(/lock|biometric|attempts|drive|os-id/i);
  });

  it('throws for records that a restore would refuse', () => {
    const [today, yesterday] = records.dayRecords;
    const dayRecords = [
      today,
      { ...yesterday, logs: [{ ...today.logs[0], date: yesterday.date }] },
    ];
    expect(() => createFile({ records: { ...records, dayRecords } })).toThrow('logs');
  });
});

describe('parseBackupFile', () => {
  it('accepts a byte order mark', () => {
    const bytes = new Uint8Array([0xef, 0xbb, 0xbf, ...createFile().bytes]);
    expect(parseBackupFile(bytes).records).toEqual(records);
  });

  it('refuses a truncated file', () => {
    expectErrorCode(createFile().bytes.slice(0, -1), 'backupDamaged');
  });

  it('refuses invalid UTF-8 instead of replacing characters', () => {
    const { bytes } = createFile();
    bytes[bytes.findIndex((byte) => byte > 0x7f)] = 0xff;
    expectErrorCode(bytes, 'backupDamaged');
  });

  it.each(['', 'null', '[]', '{}', '<html>'])('refuses the text %j', (text) => {
    expectErrorCode(new TextEncoder().encode(text), 'backupDamaged');
  });

  it('checks schemaVersion before the rest of the file', () => {
    expectErrorCode(new TextEncoder().encode('{"manifest":{"schemaVersion":2}}'), 'backupTooNew');
  });

  it.each([
    ['a missing table', (document) => delete document.steps],
    ['a null row', ({ logs }) => logs.fill(null)],
    ['a row count that differs from the manifest', ({ checkIns }) => checkIns.pop()],
    [
      'a photo id with a path',
      ({ photos }) => Object.assign(photos[0], { id: '../a', fileName: '../a.jpg' }),
    ],
    ['a photo file name with a path', ({ photos }) => (photos[0].fileName = '../a.jpg')],
    ['a photo without a log', ({ photos }) => (photos[0].logId = 'unknown')],
    ['a step without a routine', ({ steps }) => (steps[0].routineId = 'unknown')],
    ['a duplicate log id', ({ logs }) => (logs[0].id = logs[2].id)],
    ['two check-ins on one date', ({ checkIns }) => (checkIns[1].date = checkIns[0].date)],
    ['two logs of a routine on one date', ({ logs }) => (logs[0].date = logs[2].date)],
    ['a date that does not exist', ({ checkIns }) => (checkIns[0].date = '2027-02-30')],
    ['an energy value out of range', ({ checkIns }) => (checkIns[0].energy = 6)],
    ['an unknown version', ({ logs }) => (logs[0].version = 'missed')],
  ])('refuses %s', (_description, editDocument) => {
    expectErrorCode(encodeEditedDocument(editDocument), 'backupDamaged');
  });
});
