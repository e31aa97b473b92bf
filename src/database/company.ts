import type { Company } from '@/domain/company';

import type { Database } from './schema';

export function getCompany(database: Database): Promise<Company> {
  return database.selectFrom('company').selectAll().executeTakeFirstOrThrow();
}
