import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoFileAccess } from '@/native/files/expo-file-access';

import { Directory, File, fileContents, resetFileSystem } from './file-system-double';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./file-system-double'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));

const MINUTE_MS = 60_000;
const BACKUP_TEXT = '{"unit":"µg"}';
const BACKUP_SIZE_BYTES = 14;
const PICKED_URIS = {
  ios: 'file:///tmp/app.modicum-Inbox/backup.json',
  android: 'content://downloads/document/1',
};

function shareBackup() {
  return expoFileAccess.shareJsonFile('backup.json', BACKUP_TEXT);
}

function pickBackup() {
  const uri = PICKED_URIS[Platform.OS];
  fileContents.set(uri, BACKUP_TEXT);
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(uri) });
  return expoFileAccess.pickFile();
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  shareAsync.mockReset();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'])('file access on %s', (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  it('shares a JSON file with the given name and text', async () => {
    let sharedFile;
    shareAsync.mockImplementation(async (uri, { mimeType }) => {
      sharedFile = { name: uri.split('/').at(-1), text: fileContents.get(uri), mimeType };
    });
    await shareBackup();
    expect(sharedFile).toEqual({
      name: 'backup.json',
      text: BACKUP_TEXT,
      mimeType: 'application/json',
    });
  });

  it('rejects and deletes the file when sharing fails', async () => {
    shareAsync.mockRejectedValue(new Error('Sharing failed'));
    await expect(shareBackup()).rejects.toThrow('Sharing failed');
    expect(fileContents.size).toBe(0);
  });

  it('opens no share sheet when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('Disk full');
    });
    await expect(shareBackup()).rejects.toThrow('Disk full');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('resolves with null when the picker is cancelled', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
    expect(await expoFileAccess.pickFile()).toBeNull();
  });

  it('reports the size of a picked file without reading it', async () => {
    const textSpy = jest.spyOn(File.prototype, 'text');
    const pickedFile = await pickBackup();
    expect(pickedFile.sizeBytes).toBe(BACKUP_SIZE_BYTES);
    expect(textSpy).not.toHaveBeenCalled();
  });

  it('reads the text of a picked file', async () => {
    const pickedFile = await pickBackup();
    expect(await pickedFile.readText()).toBe(BACKUP_TEXT);
  });

  it('keeps other cache files when it deletes temporary files', async () => {
    fileContents.set('file:///cache/font.ttf', 'font');
    await shareBackup();
    await expoFileAccess.deleteTemporaryFiles();
    expect([...fileContents.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  it('resolves when there are no temporary files to delete', async () => {
    await expect(expoFileAccess.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});

describe('temporary files on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  it('deletes a shared file when the share sheet closes', async () => {
    await shareBackup();
    expect(fileContents.size).toBe(0);
  });

  it('deletes the picked copy after it is read', async () => {
    const pickedFile = await pickBackup();
    await pickedFile.readText();
    expect(fileContents.size).toBe(0);
  });

  it('deletes the picked copy when the read fails', async () => {
    jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('Invalid encoding'));
    const pickedFile = await pickBackup();
    await expect(pickedFile.readText()).rejects.toThrow('Invalid encoding');
    expect(fileContents.size).toBe(0);
  });

  it('deletes an unread copy with the temporary files', async () => {
    await pickBackup();
    await expoFileAccess.deleteTemporaryFiles();
    expect(fileContents.size).toBe(0);
  });
});

describe('shared and picked files on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('keeps a shared file for ten minutes', async () => {
    await shareBackup();
    jest.advanceTimersByTime(10 * MINUTE_MS - 1);
    expect(fileContents.size).toBe(1);
    jest.advanceTimersByTime(1);
    expect(fileContents.size).toBe(0);
  });

  it('keeps a later file of the same name when an earlier one expires', async () => {
    await shareBackup();
    jest.advanceTimersByTime(9 * MINUTE_MS);
    await shareBackup();
    jest.advanceTimersByTime(MINUTE_MS);
    const [laterUri] = shareAsync.mock.lastCall;
    expect([...fileContents.keys()]).toEqual([laterUri]);
  });

  it('logs a failed deletion instead of throwing from the timer', async () => {
    const error = new Error('Deletion failed');
    const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw error;
    });
    await shareBackup();
    jest.runAllTimers();
    expect(consoleErrorSpy).toHaveBeenCalledWith(error);
  });

  it("never moves or deletes the user's document", async () => {
    const pickedFile = await pickBackup();
    await pickedFile.readText();
    await expoFileAccess.deleteTemporaryFiles();
    expect([...fileContents]).toEqual([[PICKED_URIS.android, BACKUP_TEXT]]);
  });

  it.each([0, null])('refuses a document whose size is reported as %s', async (size) => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(size);
    await expect(pickBackup()).rejects.toThrow('not on this phone yet');
  });
});
