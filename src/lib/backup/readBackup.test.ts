import JSZip from 'jszip';

import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import {
  createPhone,
  dumpPhone,
  exportArchives,
  ignoreProgress,
  importArchives,
} from '@dev/testing/testPhone';

import { encodeBackupJson } from './format/backupJson';
import { listRestorePoints } from './restorePoints/restorePoints';

const JSON_NAME = 'notebook.json';

let source;
let archive;
let entries;
let json;

beforeAll(async () => {
  source = await createPhone(buildLinkedNotebook());
  [archive] = await exportArchives(source);
  const { files } = await JSZip.loadAsync(archive);
  entries = {};
  for (const [name, file] of Object.entries(files)) entries[name] = await file.async('uint8array');
  json = await files[JSON_NAME].async('string');
});

function createZip(files, options = {}) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) if (content) zip.file(name, content);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', ...options });
}

const renameEntries = (rename) =>
  Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));
const zipWith = (files) => createZip({ ...entries, ...files });
const zipWithJson = (text) => zipWith({ [JSON_NAME]: text });
const reverseKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

/** Edits the content, and gives it a correct checksum. */
async function zipWithContent(edit) {
  const { content } = JSON.parse(json);
  edit(content);
  return zipWithJson(await encodeBackupJson(source.services, content, ignoreProgress));
}

/** Overwrites a field in the central directory record of the entry `name`. */
async function patchRecord(name, fieldOffset, value, files = {}) {
  const bytes = Buffer.from(await zipWith(files));
  bytes.writeUInt32LE(value, bytes.lastIndexOf(name) - 46 + fieldOffset);
  return bytes;
}

test.each([
  ['deflated entries', () => createZip(entries)],
  ['an archive comment', () => createZip(entries, { comment: 'My notebook' })],
  [
    'an enclosing directory with the extra files of macOS',
    () =>
      createZip({
        ...renameEntries((name) => `__MACOSX/戦国/${name.replace(/[^/]+$/, '._$&')}`),
        ...renameEntries((name) => `戦国/${name}`),
        '戦国/photos/.DS_Store': 'Bud1',
      }),
  ],
  [
    'the backslashes of Windows',
    () => createZip(renameEntries((name) => `backup\\${name.replace('/', '\\')}`)),
  ],
  ['a BOM', () => zipWithJson(`\uFEFF${json}`)],
  [
    'indentation and CRLF',
    () => zipWithJson(JSON.stringify(JSON.parse(json), null, 2).replaceAll('\n', '\r\n')),
  ],
  ['escaped Japanese', () => zipWithJson(json.replaceAll('信', '\\u4fe1'))],
  ['reordered keys', () => zipWithJson(JSON.stringify(JSON.parse(json), reverseKeys))],
])('a backup saved again with %s imports the same', async (_, createArchive) => {
  const phone = await createPhone();
  await importArchives(phone, [await createArchive()], 'replace');

  expect(await dumpPhone(phone)).toEqual(await dumpPhone(source));
});

test.each([
  [
    'a newer version',
    'newerVersion',
    () => zipWithJson('{"format":"sengoku-history-notebook","version":2}'),
  ],
  [
    'an unknown version',
    'unknownVersion',
    () => zipWithJson(json.replace('"version":1', '"version":"x"')),
  ],
  ['edited text', 'badChecksum', () => zipWithJson(json.replace('宿敵', '親友'))],
  ['a truncated file', 'truncatedArchive', () => archive.subarray(0, archive.length - 100)],
  ['an empty file', 'truncatedArchive', () => new Uint8Array()],
  ['truncated JSON', 'damagedEntry', () => zipWithJson(json.slice(0, -20))],
  ['a file that is no zip', 'notArchive', () => Buffer.from(json)],
  ['the zip of another app', 'foreignArchive', () => createZip({ 'collection.anki2': 'cards' })],
  ['the notebook.json of another app', 'foreignArchive', () => zipWithJson('{"cells":[]}')],
  ['a path that leaves the archive', 'unsafePath', () => zipWith({ 'photos/../../a.jpg': 'x' })],
  ['an absolute path', 'unsafePath', () => zipWith({ 'C:\\a.jpg': 'x' })],
  ['JSON above 100 MB', 'jsonTooLarge', () => patchRecord(JSON_NAME, 24, 100e6 + 1)],
  ['a photo above 50 MB', 'photoTooLarge', () => patchRecord('photos/gate.jpg', 24, 50e6 + 1)],
  [
    'an entry that inflates past its declared size',
    'damagedEntry',
    () => patchRecord('photos/gate.jpg', 24, 2000, { 'photos/gate.jpg': new Uint8Array(3e6) }),
  ],
  ['a password', 'unsupportedArchive', () => patchRecord(JSON_NAME, 8, 1)],
  ['an altered photo', 'damagedEntry', () => zipWith({ 'photos/gate.jpg': new Uint8Array(2000) })],
  ['a removed photo', 'missingEntry', () => zipWith({ 'photos/gate.jpg': null })],
  [
    'a field of the wrong type',
    'invalidContent',
    () => zipWithContent((content) => (content.warlords[0].name = 5)),
  ],
  [
    'a link to nothing',
    'invalidContent',
    () => zipWithContent((content) => content.warlords.pop()),
  ],
  [
    'one child id under two parents',
    'invalidContent',
    () =>
      zipWithContent(({ battles: [{ sides }] }) =>
        sides[1].participants.push(sides[0].participants[1]),
      ),
  ],
  [
    'a photo name with a directory',
    'invalidContent',
    () =>
      zipWithContent((content) => {
        content.journalEntries[0].photos[0].fileName = '../SQLite/notebook.db';
        content.missingFiles.push('../SQLite/notebook.db');
      }),
  ],
])('%s is refused as %s, and nothing is written', async (_, code, createArchive) => {
  const phone = await createPhone(createSampleNotebook('en'));
  const before = await dumpPhone(phone);

  await expect(importArchives(phone, [await createArchive()], 'replace')).rejects.toMatchObject({
    code,
  });
  expect(await dumpPhone(phone)).toEqual(before);
  expect(await listRestorePoints(phone.services)).toEqual([]);
  expect(await phone.services.cacheFiles.listFiles('import')).toEqual([]);
});

test('the files of two backups are not imported together', async () => {
  const archives = [archive, ...(await exportArchives(await createPhone()))];

  await expect(importArchives(await createPhone(), archives, 'merge')).rejects.toMatchObject({
    code: 'mixedBackups',
  });
});

test('a record that breaks an editor rule still imports', async () => {
  const editedArchive = await zipWithContent(
    (content) => (content.warlords[0].name = '長'.repeat(300)),
  );
  const phone = await createPhone();
  await importArchives(phone, [editedArchive], 'replace');

  const rows = await phone.database.selectFrom('records').select('name').execute();
  expect(rows).toContainEqual({ name: '長'.repeat(300) });
});
