import type { DocumentDetails } from '@/domain/documents';
import { setHazardStepLink } from '@/services/documents/editMethodSteps';

import type { DocumentEditor } from '../documents/useDocumentEditor';
import type { FieldBinding } from '../useAutosave';
import { useServiceContext } from '../useServiceContext';

/** Returns a function that binds whether a hazard is linked to a method step. */
export function useStepLinkBinder({ document, hazardLinks }: DocumentDetails, editor: DocumentEditor) {
  const context = useServiceContext();
  return (hazardId: string, methodStepId: string): FieldBinding<boolean> =>
    editor.bindValue(
      `hazardLinks/${hazardId}/${methodStepId}`,
      hazardLinks.some((link) => link.hazardId === hazardId && link.methodStepId === methodStepId),
      (isLinked) => setHazardStepLink(context, { documentId: document.id, hazardId, methodStepId }, isLinked),
    );
}
