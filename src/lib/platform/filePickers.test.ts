import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { pickDirectory, pickFiles } from './filePickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Directory: { pickDirectoryAsync: jest.fn() },
  Paths: {},
}));

afterEach(() => jest.restoreAllMocks());

describe('pickDirectory', () => {
  const diskFullError = new Error('ENOSPC');
  const createEntry = (name) => ({ name, uri: `file:///backups/${name}`, delete: jest.fn() });

  async function saveToFullDisk(list) {
    File.mockReturnValue({ name: 'backup.zip', copy: () => Promise.reject(diskFullError) });
    Directory.pickDirectoryAsync.mockResolvedValue({ list });
    const directory = await pickDirectory();
    return directory.saveFile('export/backup.zip').catch((error) => error);
  }

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'returns null for %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue({ code });

      expect(await pickDirectory()).toBeNull();
    },
  );

  test('a failed save deletes the partial file, and no file with a longer name', async () => {
    const entries = [createEntry('Copy of backup.zip'), createEntry('backup.zip')];

    await saveToFullDisk(() => entries);

    expect(entries.map((entry) => entry.delete.mock.calls.length)).toEqual([0, 1]);
  });

  test('a failed save reports its own error if the clean-up fails too', async () => {
    const error = await saveToFullDisk(() => {
      throw new Error('Directory is gone');
    });

    expect(error).toBe(diskFullError);
  });
});

describe('pickFiles on Android', () => {
  const bytes = Uint8Array.of(0x50, 0x4b);

  async function storePickedFile(copiedSize) {
    jest.replaceProperty(Platform, 'OS', 'android');
    const destination = { size: copiedSize, parentDirectory: { create() {} }, write: jest.fn() };
    const source = { copy: async () => undefined, bytes: async () => bytes };
    File.mockImplementation((uri) => (uri === 'content://backup' ? source : destination));
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.zip', uri: 'content://backup' }] });
    const [file] = await pickFiles();
    await file.storeInCache('import/0.zip');
    return destination;
  }

  test('reads a document as a stream if its copy is empty', async () => {
    expect((await storePickedFile(0)).write).toHaveBeenCalledWith(bytes);
  });

  test('does not load a copied document into memory', async () => {
    expect((await storePickedFile(bytes.length)).write).not.toHaveBeenCalled();
  });
});
