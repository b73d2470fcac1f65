import { expect, test } from 'vitest';

import { mergeRecords } from './mergeRecords';
import { decodeRecord, migrateRecord, type RecordMigrations } from './recordFormat';

/** Version 1 has `isMuted`, version 2 `voice`, and version 3 today's `voiceOn`. */
const migrations: RecordMigrations = {
  settings: [
    ({
      fields: { isMuted, ...fields },
      revisions: { isMuted: revision = 0, ...revisions } = {},
    }) => ({
      fields: { ...fields, voice: isMuted ? 'off' : 'on' },
      revisions: { ...revisions, voice: revision },
    }),
    ({ fields: { voice, ...fields }, revisions: { voice: revision = 0, ...revisions } = {} }) => ({
      fields: { ...fields, voiceOn: voice === 'on' },
      revisions: { ...revisions, voiceOn: revision },
    }),
  ],
};

function buildSettings(formatVersion, fields, revisions?) {
  return { type: 'settings', id: 'settings', ordinal: 1, formatVersion, fields, revisions };
}

test.each([
  [1, { isMuted: true }],
  [2, { voice: 'off' }],
  [3, { voiceOn: false }],
])('format version %i decodes through every later migration', (formatVersion, fields) => {
  const decoded = decodeRecord(buildSettings(formatVersion, fields), migrations);
  expect(decoded).toMatchObject({ status: 'valid', value: { voiceOn: false } });
});

test('a later format version is unsupported and is not migrated', () => {
  const record = buildSettings(4, { audio: {} });
  expect(decodeRecord(record, migrations)).toEqual({ status: 'unsupported' });
  expect(migrateRecord(record, migrations)).toBe(record);
});

test('a migration that throws makes only its record invalid', () => {
  const throwError = () => {
    throw new Error('isMuted is missing');
  };
  const decoded = decodeRecord(buildSettings(1, {}), { settings: [throwError] });
  expect(decoded).toEqual({ status: 'invalid', message: 'Error: isMuted is missing' });
});

test('an edit in an earlier format version merges into the current one', () => {
  const accountCopy = buildSettings(3, { voiceOn: true, notifyMorning: false });
  const phoneCopy = buildSettings(1, { isMuted: true }, { isMuted: 1 });

  expect(mergeRecords(accountCopy, phoneCopy, migrations)).toMatchObject({
    formatVersion: 3,
    fields: { voiceOn: false, notifyMorning: false },
  });
});

test('a copy in an unsupported format version survives a merge from either side', () => {
  const laterCopy = buildSettings(4, { audio: {} });
  const currentCopy = buildSettings(3, { voiceOn: false }, { voiceOn: 5 });

  expect(mergeRecords(laterCopy, currentCopy, migrations)).toBe(laterCopy);
  expect(mergeRecords(currentCopy, laterCopy, migrations)).toBe(laterCopy);
});
