import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { UserError } from '@/domain/user-error';
import type { FileAccess, PickedFile } from '@/services/ports/file-access';

const ROOT_DIRECTORY_NAME = 'TemporaryFiles';
const ANDROID_SHARE_RETENTION_MS = 10 * 60_000;

/** One directory per file, so a delayed deletion cannot remove a later file of the same name. */
function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** A failed cleanup must not fail the share or the read: deleteTemporaryFiles retries at launch. */
function tryDeleteDirectory(directory: Directory): void {
  try {
    deleteDirectory(directory);
  } catch (error) {
    console.error(error);
  }
}

/** Android's picker returns the user's own document, which must never be moved or deleted. */
function wrapPickedOriginal(file: File): PickedFile {
  const sizeBytes = file.size ?? 0;
  // A document provider also reports 0 for an unknown size, so that read would be unbounded.
  if (sizeBytes === 0) {
    throw new UserError('That file is empty, or not on this phone yet. Download it and try again.');
  }
  return { sizeBytes, readText: () => file.text() };
}

/** The iOS picker returns a copy in the app's tmp directory, outside deleteTemporaryFiles' scope. */
async function wrapPickedCopy(file: File): Promise<PickedFile> {
  const directory = createTemporaryDirectory();
  await file.move(directory);
  return {
    sizeBytes: file.size,
    readText: () => file.text().finally(() => tryDeleteDirectory(directory)),
  };
}

export const expoFileAccess: FileAccess = {
  async shareJsonFile(fileName, text) {
    const directory = createTemporaryDirectory();
    try {
      const file = new File(directory, fileName);
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } catch (error) {
      tryDeleteDirectory(directory);
      throw error;
    }
    if (Platform.OS === 'android') {
      // shareAsync can resolve before the target has read the file, and no event follows the read.
      setTimeout(() => tryDeleteDirectory(directory), ANDROID_SHARE_RETENTION_MS);
    } else {
      tryDeleteDirectory(directory);
    }
  },

  async pickFile() {
    // No MIME filter: mail and cloud apps often store JSON as text/plain or octet-stream.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (canceled) return null;
    return Platform.OS === 'ios' ? wrapPickedCopy(file) : wrapPickedOriginal(file);
  },

  async deleteTemporaryFiles() {
    deleteDirectory(new Directory(Paths.cache, ROOT_DIRECTORY_NAME));
  },
};
