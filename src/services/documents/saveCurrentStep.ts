import { updateDocumentRow } from '@/database/documents';
import type { WizardStepKey } from '@/domain/wizardSteps';

import type { ServiceContext } from '../context';

/** Records where the wizard reopens. It is not an edit, so `updatedAt`, signatures and the backup state stay. */
export function saveCurrentStep(
  context: ServiceContext,
  documentId: string,
  currentStepKey: WizardStepKey,
): Promise<void> {
  return updateDocumentRow(context.database, documentId, { currentStepKey });
}
