import { getBuiltInHazardTemplates } from '@/content/builtInHazardTemplates';
import { JOB_TEMPLATES } from '@/content/jobTemplates';
import { resolveJobTemplate } from '@/content/resolveJobTemplate';
import { insertRows } from '@/database/insertRows';
import { approveDocument, submitForReview } from '@/services/documents/changeStatus';
import { createRevision } from '@/services/documents/createRevision';
import { linkEvidence, setSupervisor } from '@/services/documents/editCrew';
import { updateContentFields } from '@/services/documents/editFields';
import { addHazard } from '@/services/documents/editHazards';
import { addMethodSteps, setHazardStepLink } from '@/services/documents/editMethodSteps';
import { signDocument, updateSignOffFields } from '@/services/documents/editSignOff';
import { saveSharePreset } from '@/services/share/editSharePresets';

import { buildBriefing, buildSubstance } from './builders';
import {
  buildHazardText,
  createApprovableDraft,
  insertAttachment,
  insertEvidence,
  insertWorker,
  OPEN_EDGE_ID,
  readContent,
  SIGNATURE_PATH,
  startTestServices,
} from './services';

const UNUSUAL_TEXT = 'Łukasz’s "roof" \\ café 屋根 🦺\n\t<b>100%</b>; DROP TABLE documents; --\u2028';

export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

/** Hides all but one built-in hazard, which keeps each document small. */
export async function startWithOnePrompt() {
  const context = await startTestServices();
  await context.database.updateTable('hazardTemplates').set({ hidden: true }).where('id', '<>', OPEN_EDGE_ID).execute();
  return context;
}

async function storeImage({ fileStorage, generateId }) {
  const path = `files/${generateId()}.png`;
  await fileStorage.createFile(`${fileStorage.dataDirectory}/${path}`, PNG_BYTES);
  return path;
}

async function createFullDraft(context, title, { worker, evidence }) {
  const documentId = await createApprovableDraft(context, { title });
  await updateContentFields(context, documentId, { scope: UNUSUAL_TEXT, ppe: ['hardHat'], customPpe: [UNUSUAL_TEXT] });
  await addHazard(context, documentId, buildHazardText(), { saveToLibrary: false });
  await addMethodSteps(context, documentId, ['Set up access.']);
  const [step] = (await readContent(context, documentId)).methodSteps;
  await setHazardStepLink(context, { documentId, hazardId: OPEN_EDGE_ID, methodStepId: step.id }, true);
  await setSupervisor(context, documentId, worker.id);
  await linkEvidence(context, documentId, [evidence.id]);
  const attachment = await insertAttachment(context, documentId);
  const substance = buildSubstance({ documentId, ghsClasses: ['flammable'], sdsAttachmentId: attachment.id });
  await insertRows(context.database, 'substances', [substance]);
  await signDocument(context, documentId, 'approver', SIGNATURE_PATH);
  return { documentId, attachment };
}

async function insertLibraryRows(context) {
  const { database, generateId, getCurrentTime } = context;
  const customHazard = { ...getBuiltInHazardTemplates()[0], ...buildHazardText(), builtIn: false, hidden: true };
  const template = { name: 'Our flat roof', content: resolveJobTemplate(JOB_TEMPLATES[0]) };
  await insertRows(database, 'hazardTemplates', [{ ...customHazard, id: generateId() }]);
  await insertRows(database, 'savedTemplates', [
    { ...template, id: generateId(), createdAt: getCurrentTime().toISOString() },
  ]);
  await saveSharePreset(context, { name: 'Client', includePdf: true, includeEvidence: false, categories: ['SDS'] });
}

/** Starts services with a row in every table, a document in every status, and a file of every kind. */
export async function arrangePopulatedDevice() {
  const context = await startWithOnePrompt();
  const logoPath = await storeImage(context);
  await context.database.updateTable('company').set({ name: 'Acme Roofing Ltd', logoPath }).execute();
  await insertLibraryRows(context);
  const worker = await insertWorker(context);
  const evidence = await insertEvidence(context, worker.id, {
    filePath: `files/${context.generateId()}.png`,
    mime: 'image/png',
    bytes: PNG_BYTES,
    thumbnailPath: await storeImage(context),
    expiresOn: '2028-03-31',
  });

  const { documentId: supersededId } = await createFullDraft(context, 'Roof repair', { worker, evidence });
  await approveDocument(context, supersededId);
  const briefing = { documentId: supersededId, workerId: worker.id, signaturePath: SIGNATURE_PATH };
  await insertRows(context.database, 'briefings', [
    buildBriefing({ ...briefing, signedAt: context.getCurrentTime().toISOString() }),
  ]);
  const { documentId: approvedId } = await createRevision(context, supersededId);
  await updateSignOffFields(context, approvedId, { reviewerName: 'Sam Rivera', approverName: 'Priya Nair' });
  await approveDocument(context, approvedId);
  await submitForReview(context, await createApprovableDraft(context, { title: 'Drainage trench' }));
  const { documentId: draftId, attachment } = await createFullDraft(context, 'Gutter cleaning', { worker, evidence });
  return { context, approvedId, draftId, worker, evidence, attachment };
}
