import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Pads the loading state, for use directly inside `Screen`. */
  padded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state while it has none. */
export function QueryView<Data>({ query, padded = true, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <LoadingState padded={padded} />
  );
}
