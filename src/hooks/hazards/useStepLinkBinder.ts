import { isHazardLinked, type DocumentDetails } from '@/domain/documents';
import { setHazardStepLink } from '@/services/documents/editMethodSteps';

import type { DocumentEditor } from '../documents/useDocumentEditor';
import type { FieldBinding } from '../useAutosave';
import { useServiceContext } from '../useServiceContext';

/** Returns a function that binds whether a hazard is linked to a method step. */
export function useStepLinkBinder(details: DocumentDetails, editor: DocumentEditor) {
  const context = useServiceContext();
  return (hazardId: string, methodStepId: string): FieldBinding<boolean> =>
    editor.bindValue(
      `hazardLinks/${hazardId}/${methodStepId}`,
      isHazardLinked(details, hazardId, methodStepId),
      (isLinked) => setHazardStepLink(context, { documentId: details.document.id, hazardId, methodStepId }, isLinked),
    );
}
