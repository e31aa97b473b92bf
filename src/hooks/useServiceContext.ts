import { createContext, use } from 'react';

import type { ServiceContext } from '@/services/context';

export const StartedServicesContext = createContext<ServiceContext | null>(null);

/** Available once startup has opened the database. */
export function useServiceContext(): ServiceContext {
  const context = use(StartedServicesContext);
  if (!context) throw new Error('useServiceContext requires a StartedServicesContext provider');
  return context;
}
