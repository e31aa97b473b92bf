import { useQuery } from '@tanstack/react-query';

import { getDocumentContent } from '@/database/documentContent';
import type { Database } from '@/database/schema';
import { compareVersions, type VersionChanges } from '@/domain/comparison/compareVersions';
import type { DateFormat } from '@/domain/dates';
import { getPreviousVersion, type SafetyDocument } from '@/domain/documents';
import { RuleError } from '@/domain/errors';

import { useCompany } from '../useCompany';
import { useServiceContext } from '../useServiceContext';

export interface VersionComparison {
  previous: SafetyDocument;
  current: SafetyDocument;
  changes: VersionChanges;
}

async function loadComparison(
  database: Database,
  documentId: string,
  dateFormat: DateFormat,
): Promise<VersionComparison> {
  const current = await getDocumentContent(database, documentId);
  const previousVersion = getPreviousVersion(current);
  if (!previousVersion) {
    throw new RuleError(
      `documentId=${documentId} has no previous version`,
      'There is no earlier version to compare with.',
    );
  }
  const previous = await getDocumentContent(database, previousVersion.id);
  return {
    previous: previous.document,
    current: current.document,
    changes: compareVersions(previous, current, dateFormat),
  };
}

/** Compares `documentId` with its previous version. */
export function useVersionComparison(documentId: string) {
  const { database } = useServiceContext();
  const { dateFormat } = useCompany();
  return useQuery({
    queryKey: ['document', documentId, 'comparison', dateFormat],
    queryFn: () => loadComparison(database, documentId, dateFormat),
  });
}
