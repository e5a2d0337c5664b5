import { createServices } from '@/services/create-services';

import { createMemoryHealthStore } from '../dev/health/memory-health-store';
import { createFakeScheduler } from '../dev/notifications/fake-scheduler';

/** pickFile returns text, which shareJsonFile sets. */
function createMemoryFiles() {
  const files = {
    text: null,
    shareJsonFile: async (fileName, text) => void Object.assign(files, { fileName, text }),
    pickFile: async () => ({
      sizeBytes: Buffer.byteLength(files.text),
      readText: async () => files.text,
    }),
    deleteTemporaryFiles: async () => {},
  };
  return files;
}

/** All services over the stand-ins. dependencies comes from createCoreDependencies. */
export function createAppServices(
  dependencies,
  healthStore = createMemoryHealthStore(dependencies.device),
) {
  const scheduler = createFakeScheduler(dependencies.device);
  const services = createServices({
    ...dependencies,
    healthStore,
    scheduler,
    files: createMemoryFiles(),
  });
  return {
    ...services,
    scheduler,
    async exportBackupText() {
      await services.backup.shareBackup();
      return services.files.text;
    },
    async restoreBackupText(text, onProgress?) {
      services.files.text = text;
      await services.backup.restoreBackup(await services.backup.pickBackup(), onProgress);
    },
  };
}
