import type { ReactNode } from 'react';

import type { DocumentDetails } from '@/domain/documents';
import { useDocumentDetails } from '@/hooks/documents/documentQueries';

interface LiveDetailsProps {
  documentId: string;
  children: (details: DocumentDetails) => ReactNode;
}

/** Confines the re-render after a saved edit to `children`. Requires the details to be loaded. */
export function LiveDetails({ documentId, children }: LiveDetailsProps) {
  const { data: details } = useDocumentDetails(documentId);
  return details && children(details);
}
