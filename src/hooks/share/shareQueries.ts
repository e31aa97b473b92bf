import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { listSharePresets } from '@/database/sharePresets';
import type { DocumentDetails } from '@/domain/documents';
import { rejectOnAbort, startStage, type ProgressOptions } from '@/services/progress';
import { exportDocumentPdf } from '@/services/share/exportDocumentPdf';

import { useCompany } from '../useCompany';
import { useSaveQueue } from '../useSaveQueue';
import { useServiceContext } from '../useServiceContext';
import { useToday } from '../useToday';

export function useSharePresets() {
  const { database } = useServiceContext();
  return useQuery({ queryKey: ['sharePresets'], queryFn: () => listSharePresets(database) });
}

/** Generates the PDF while the user selects files, so that its size is known and sharing need not wait for it. */
export function usePackagePdf(details: DocumentDetails) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const saveQueue = useSaveQueue();
  const documentId = details.document.id;
  // The key changes with the printed content, hazards included through updatedAt, so no other write prints it again.
  const pdfQuery = queryOptions({
    queryKey: ['packagePdf', details, useCompany(), useToday()],
    queryFn: ({ signal }) => saveQueue.flush().then(() => exportDocumentPdf(context, documentId, { signal })),
    staleTime: 'static',
  });
  const { data, isError } = useQuery({ ...pdfQuery, enabled: useIsFocused() });

  /** Waits for the running attempt, or starts another after a failure. */
  async function getPdfPath(options: ProgressOptions): Promise<string> {
    startStage(options, 'Making the PDF', 0);
    const { path } = await rejectOnAbort(queryClient.fetchQuery(pdfQuery), options.signal);
    // The OS can clear the cache while the screen is open.
    if (await context.fileStorage.exists(path)) return path;
    return (await exportDocumentPdf(context, documentId, options)).path;
  }

  return { pdf: data, hasFailed: isError, getPdfPath };
}
