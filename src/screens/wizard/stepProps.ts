import type { FindingTarget } from '@/domain/approval';
import type { DocumentDetails, DocumentStatus } from '@/domain/documents';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';

/** A step fills the space between the wizard's header and footer, and supplies its own scroll view or list. */
export interface StepProps {
  details: DocumentDetails;
  editor: DocumentEditor;
  /** The `fieldKey` of the link that opened this step. The step scrolls to that field or focuses it. */
  targetFieldKey?: string;
  /** Opens another step, or the hazard editor when `target.hazardId` is set. */
  goToTarget: (target: FindingTarget) => void;
}

/** For a step that loads its own data, so that a change to the details does not re-render it. */
export interface SelfLoadingStepProps extends Omit<StepProps, 'details'> {
  documentId: string;
  status: DocumentStatus;
}
