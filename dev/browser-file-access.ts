import type { FileAccess } from '@/services/ports/file-access';

const DOWNLOAD_URL_LIFETIME_MS = 10_000;

/** Downloads instead of sharing, and picks with a file input. */
export const browserFileAccess: FileAccess = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },

  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    document.body.append(input);
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },

  // A browser makes no copies.
  async deleteTemporaryFiles() {},
};
