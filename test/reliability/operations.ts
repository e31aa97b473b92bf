import { addAttachments } from '@/services/attachments/addAttachments';
import { exportBackup, saveBackup } from '@/services/backup/exportBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { approveDocument } from '@/services/documents/changeStatus';
import { duplicateDocument } from '@/services/documents/createDocument';
import { createRevision } from '@/services/documents/createRevision';
import { deleteDocument } from '@/services/documents/deleteDocument';
import { addCrewMember } from '@/services/documents/editCrew';
import { updateContentFields } from '@/services/documents/editFields';

import { exportArchive, pickFile, stageArchive } from '../support/backups';
import { arrangePopulatedDevice, PNG_BYTES, startWithOnePrompt } from '../support/populatedDevice';
import { buildJob, createDraft, insertAttachment, insertWorker } from '../support/services';

/** Longer than a database page, so a write that stores it must grow the database. */
const LONG_TEXT = 'Check the edge protection. '.repeat(400);

async function arrangeLongCrew() {
  const data = await arrangePopulatedDevice();
  const worker = await insertWorker(data.context, { employer: LONG_TEXT });
  await addCrewMember(data.context, data.draftId, worker.id);
  return data;
}

async function arrangeLongApprovedDocument() {
  const data = await arrangePopulatedDevice();
  await updateContentFields(data.context, data.draftId, { scope: LONG_TEXT });
  await approveDocument(data.context, data.draftId);
  return { ...data, approvedId: data.draftId };
}

async function arrangeOneDocument(jobOverrides = {}) {
  const context = await startWithOnePrompt();
  await insertAttachment(context, await createDraft(context, jobOverrides));
  return { context };
}

async function arrangeLargerArchive() {
  const source = await arrangeOneDocument({ siteAddress: LONG_TEXT });
  return { ...(await arrangeOneDocument()), archive: await exportArchive(source.context) };
}

/** The device has a file that the backup lacks, and one with the name of a backup file but other content. */
async function arrangeStagedBackup() {
  const source = await arrangePopulatedDevice();
  const context = await startWithOnePrompt();
  const documentId = await createDraft(context);
  await insertAttachment(context, documentId, { filePath: 'files/only-here.pdf' });
  await insertAttachment(context, documentId, { filePath: source.attachment.filePath, bytes: Buffer.from('%PDF-2') });
  return { context, backup: await stageArchive(context, await exportArchive(source.context)) };
}

async function importPhoto(context, { draftId }) {
  const file = await pickFile(context, 'Roof.png', PNG_BYTES);
  const [failure] = (await addAttachments(context, draftId, 'Image', [file])).failures;
  if (failure) throw new Error(failure.userMessage);
}

/** `arrange` returns a `context` and the data that `run` receives. `growsDatabase` selects the full-disk test. */
export const OPERATIONS = [
  {
    name: 'Create a document',
    arrange: arrangePopulatedDevice,
    run: (context) => createDraft(context, { siteAddress: LONG_TEXT }),
    growsDatabase: true,
  },
  {
    name: 'Save a field',
    arrange: arrangePopulatedDevice,
    run: (context, { draftId }) => updateContentFields(context, draftId, { scope: LONG_TEXT }),
    growsDatabase: true,
  },
  { name: 'Import a file', arrange: arrangePopulatedDevice, run: importPhoto },
  {
    name: 'Approve',
    arrange: arrangeLongCrew,
    run: (context, { draftId }) => approveDocument(context, draftId),
    growsDatabase: true,
  },
  {
    name: 'Revise',
    arrange: arrangeLongApprovedDocument,
    run: (context, { approvedId }) => createRevision(context, approvedId),
    growsDatabase: true,
  },
  {
    name: 'Duplicate',
    arrange: arrangeLongApprovedDocument,
    run: (context, { approvedId }) => duplicateDocument(context, approvedId, buildJob()),
    growsDatabase: true,
  },
  { name: 'Delete', arrange: arrangePopulatedDevice, run: (context, { draftId }) => deleteDocument(context, draftId) },
  {
    name: 'Export a backup',
    arrange: arrangeOneDocument,
    run: async (context) => saveBackup(context, await exportBackup(context)),
  },
  {
    name: 'Check a backup',
    arrange: arrangeLargerArchive,
    run: (context, { archive }) => stageArchive(context, archive),
    growsDatabase: true,
  },
  {
    name: 'Restore a backup',
    arrange: arrangeStagedBackup,
    run: (context, { backup }) => restoreBackup(context, backup),
    growsDatabase: true,
  },
];
