import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import { getCompany } from '@/database/company';
import type { Database } from '@/database/schema';
import type { Company } from '@/domain/company';

import { useServiceContext } from './useServiceContext';

export function getCompanyQuery(database: Database) {
  return queryOptions({ queryKey: ['company'], queryFn: () => getCompany(database), gcTime: Infinity });
}

/** Startup loads the company, so this never suspends. */
export function useCompany(): Company {
  return useSuspenseQuery(getCompanyQuery(useServiceContext().database)).data;
}
