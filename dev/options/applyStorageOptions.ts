import { createRestorePoint } from '@/lib/backup/restorePoints/restorePoints';
import { MIGRATIONS, NewerDatabaseError } from '@/lib/database/migrations/migrateDatabase';
import { DATABASE_FILE_NAME } from '@/lib/database/openDatabase';
import type { Services } from '@/lib/services/Services';

const DAY_MS = 86_400_000;

async function seedRestorePoints(services: Services): Promise<void> {
  const reasons = ['daily', 'import', 'daily', 'restore', 'daily', 'migration'] as const;
  for (const [index, reason] of reasons.entries()) {
    const createdAt = new Date(Date.now() - index * 1.3 * DAY_MS);
    await createRestorePoint(services, reason, { createdAt });
  }
}

/** The notebook fails to open until a restore or an import has replaced it. */
function failOpening(services: Services, error: Error): Services {
  let isReplaced = false;
  return {
    ...services,
    async openConnection(fileName) {
      if (fileName === DATABASE_FILE_NAME && !isReplaced) throw error;
      return services.openConnection(fileName);
    },
    async copyDatabase(sourceFileName, destinationFileName) {
      await services.copyDatabase(sourceFileName, destinationFileName);
      isReplaced ||= destinationFileName === DATABASE_FILE_NAME;
    },
  };
}

/**
 * `database=damaged` or `database=newer` keeps the notebook from opening, `restorePoints=sample`
 * adds restore points, and `freeBytes=<number>` sets the free storage.
 */
export function applyStorageOptions(baseServices: Services, options: URLSearchParams): Services {
  let services = baseServices;
  const freeBytes = options.get('freeBytes');
  if (freeBytes !== null) services = { ...services, getFreeBytes: async () => Number(freeBytes) };

  if (options.get('database') === 'damaged') {
    services = failOpening(services, new Error('file is not a database'));
  } else if (options.get('database') === 'newer') {
    const error = new NewerDatabaseError(MIGRATIONS.length + 1, MIGRATIONS.length);
    services = failOpening(services, error);
  }

  if (options.get('restorePoints') === 'sample') {
    const seeding = seedRestorePoints(baseServices);
    const { openConnection } = services;
    services = { ...services, openConnection: (name) => seeding.then(() => openConnection(name)) };
  }
  return services;
}
