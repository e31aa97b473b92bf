import type { DocumentDetails } from '@/domain/documents';
import type { HazardEntry } from '@/domain/hazards';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';

export interface HazardViewProps {
  hazard: HazardEntry;
  details: DocumentDetails;
  editor: DocumentEditor;
}
