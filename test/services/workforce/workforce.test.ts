import { listEvidence } from '@/database/evidence';
import { insertRows } from '@/database/insertRows';
import { listWorkers } from '@/database/workers';
import { EMPTY_WORKER_VALUES, getEvidenceFormInput } from '@/domain/workforceForms';
import { approveDocument, submitForReview } from '@/services/documents/changeStatus';
import { addCrewMember, linkEvidence, setSupervisor } from '@/services/documents/editCrew';
import { signDocument } from '@/services/documents/editSignOff';
import { importFile } from '@/services/files/importFile';
import { deleteEvidence, updateEvidence } from '@/services/workforce/editEvidence';
import { createWorker, deleteWorker, updateWorker } from '@/services/workforce/editWorkers';

import { buildBriefing } from '../../support/builders';
import { buildPdfBytes, pickTestFiles } from '../../support/fileSamples';
import {
  createApprovableDraft,
  createDraft,
  hasStoredFile,
  insertEvidence,
  insertWorker,
  readContent,
  SIGNATURE_PATH,
  startTestServices,
} from '../../support/services';

let context;

beforeEach(async () => {
  context = await startTestServices();
});

const searchWorkers = (query) => listWorkers(context.database, { query, archived: false }, { offset: 0, limit: 10 });

async function insertWorkerEvidence() {
  return insertEvidence(context, (await insertWorker(context)).id);
}

async function replaceFile(context, item) {
  const [pickedFile] = await pickTestFiles(context, [{ name: 'renewed.pdf', bytes: buildPdfBytes() }]);
  await updateEvidence(context, item.id, {
    ...getEvidenceFormInput(item),
    file: await importFile(context, pickedFile),
  });
}

async function createLinkedDraft({ id, workerId }) {
  const documentId = await createApprovableDraft(context);
  await addCrewMember(context, documentId, workerId);
  await linkEvidence(context, documentId, [id]);
  return documentId;
}

test('a renamed worker is found by the new name', async () => {
  const workerId = await createWorker(context, { ...EMPTY_WORKER_VALUES, name: 'Dana Okafor' });
  await updateWorker(context, workerId, { ...EMPTY_WORKER_VALUES, name: 'Dana Müller' });
  expect(await searchWorkers('muller')).toMatchObject([{ id: workerId }]);
});

test('deleting a worker deletes their evidence and its files', async () => {
  const { workerId, filePath } = await insertWorkerEvidence();
  await deleteWorker(context, workerId);
  expect(await listEvidence(context.database, [workerId])).toEqual([]);
  expect(await hasStoredFile(context, filePath)).toBe(false);
});

test.each([
  ['in a crew', addCrewMember],
  ['who supervises', setSupervisor],
  [
    'who was briefed',
    ({ database }, documentId, workerId) =>
      insertRows(database, 'briefings', [buildBriefing({ documentId, workerId })]),
  ],
])('a worker %s cannot be deleted', async (_description, linkWorker) => {
  const worker = await insertWorker(context);
  await linkWorker(context, await createDraft(context), worker.id);
  await expect(deleteWorker(context, worker.id)).rejects.toMatchObject({
    userMessage: expect.stringContaining('archived'),
  });
});

test('editing the details of evidence keeps its file', async () => {
  const item = await insertWorkerEvidence();
  await updateEvidence(context, item.id, { ...getEvidenceFormInput(item), title: 'Renamed' });
  expect(await hasStoredFile(context, item.filePath)).toBe(true);
});

test('deleting evidence unlinks it from a Draft', async () => {
  const item = await insertWorkerEvidence();
  const documentId = await createLinkedDraft(item);
  await deleteEvidence(context, item.id);
  expect((await readContent(context, documentId)).evidence).toEqual([]);
});

test.each([
  ['clears', 'a version in review', submitForReview, 0],
  ['keeps', 'an issued version', approveDocument, 1],
])('deleting evidence %s the signatures of %s', async (_outcome, _description, changeStatus, expectedCount) => {
  const item = await insertWorkerEvidence();
  const documentId = await createLinkedDraft(item);
  await signDocument(context, documentId, 'reviewer', SIGNATURE_PATH);
  await changeStatus(context, documentId);
  await deleteEvidence(context, item.id);
  expect((await readContent(context, documentId)).signatures).toHaveLength(expectedCount);
});

describe.each([
  ['replacing', replaceFile],
  ['deleting', (context, item) => deleteEvidence(context, item.id)],
])('%s evidence', (_description, changeEvidence) => {
  test('deletes the previous file', async () => {
    const item = await insertWorkerEvidence();
    await changeEvidence(context, item);
    expect(await hasStoredFile(context, item.filePath)).toBe(false);
  });

  test('keeps the record and file of an issued version', async () => {
    const item = await insertWorkerEvidence();
    const documentId = await createLinkedDraft(item);
    await approveDocument(context, documentId);
    await changeEvidence(context, item);
    expect((await readContent(context, documentId)).evidence).toEqual([item]);
    expect(await hasStoredFile(context, item.filePath)).toBe(true);
  });
});
