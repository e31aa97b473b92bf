import { approveDocument, submitForReview } from '@/services/documents/changeStatus';
import { createRevision } from '@/services/documents/createRevision';
import { addCrewMember, linkEvidence } from '@/services/documents/editCrew';
import { addMethodSteps } from '@/services/documents/editMethodSteps';

import { createApprovableDraft, insertAttachment, insertEvidence, insertWorker, startTestServices } from './services';

/** Starts services with one document in `status` that has a worker, linked evidence, a step and an attachment. */
export async function arrangeDocument(status) {
  const context = await startTestServices();
  const documentId = await createApprovableDraft(context);
  const worker = await insertWorker(context);
  const evidence = await insertEvidence(context, worker.id);
  const attachment = await insertAttachment(context, documentId);
  await addCrewMember(context, documentId, worker.id);
  await linkEvidence(context, documentId, [evidence.id]);
  await addMethodSteps(context, documentId, ['Set up access.']);

  if (status === 'InReview') await submitForReview(context, documentId);
  if (status === 'Approved' || status === 'Superseded') await approveDocument(context, documentId);
  const revisionId = status === 'Superseded' ? (await createRevision(context, documentId)).documentId : null;
  return { context, documentId, revisionId, worker, evidence, attachment };
}
