import { getBuiltInHazardTemplates } from '@/content/builtInHazardTemplates';
import { syncBuiltInHazards } from '@/database/hazardTemplates';
import { openDatabase } from '@/database/openDatabase';
import { createDefaultCompany } from '@/domain/company';
import { FILES_DIRECTORY_NAME } from '@/domain/files';
import type { DeviceServices } from '@/platform/DeviceServices';

import type { ServiceContext } from './context';
import { resolveStoredPath } from './files/paths';

async function seedDatabase({ database, fileStorage, locale }: ServiceContext): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    if (!(await transaction.selectFrom('appState').select('id').executeTakeFirst())) {
      const existingFiles = await fileStorage.listDirectory(resolveStoredPath(fileStorage, FILES_DIRECTORY_NAME));
      const allowsOrphanCleanup = existingFiles.length === 0;
      await transaction
        .insertInto('appState')
        .values({ id: 1, lastSequence: 0, writeCount: 0, allowsOrphanCleanup })
        .execute();
      await transaction
        .insertInto('company')
        .values({ id: 1, ...createDefaultCompany(locale.regionCode) })
        .execute();
    }
    await syncBuiltInHazards(transaction, getBuiltInHazardTemplates());
  });
}

/** Opens, migrates and seeds the database. A failure closes the connection, so that the caller can retry. */
export async function startServices(deviceServices: DeviceServices): Promise<ServiceContext> {
  const { fileStorage } = deviceServices;
  // Creating the data directory by itself renews its exclusion from OS backups.
  await fileStorage.createDirectory(fileStorage.dataDirectory);
  await fileStorage.createDirectory(resolveStoredPath(fileStorage, FILES_DIRECTORY_NAME));

  const connection = await deviceServices.openSqlConnection();
  try {
    const context = { ...deviceServices, database: await openDatabase(connection) };
    await seedDatabase(context);
    return context;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
