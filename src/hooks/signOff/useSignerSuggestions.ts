import { useQuery } from '@tanstack/react-query';

import { listRecentSigners, type Signer } from '@/database/recentSigners';
import type { SignOffRole } from '@/domain/signOff';

import { useServiceContext } from '../useServiceContext';

const MAX_SUGGESTION_COUNT = 4;

/** Returns distinct earlier names, starting with those that had `signOffRole`. */
export function useSignerSuggestions(documentId: string, signOffRole: SignOffRole): Signer[] {
  const { database } = useServiceContext();
  const { data: signers = [] } = useQuery({
    queryKey: ['recentSigners', documentId],
    queryFn: () => listRecentSigners(database, documentId),
  });
  return [...signers.filter((signer) => signer.signOffRole === signOffRole), ...signers]
    .filter((signer, index, all) => all.findIndex(({ name }) => name === signer.name) === index)
    .slice(0, MAX_SUGGESTION_COUNT);
}
