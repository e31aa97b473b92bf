import fc from 'fast-check';

import { AppError, RuleError } from '@/domain/errors';
import { addAttachments } from '@/services/attachments/addAttachments';
import { removeAttachment } from '@/services/attachments/editAttachments';
import { approveDocument, returnToDraft, submitForReview } from '@/services/documents/changeStatus';
import { duplicateDocument } from '@/services/documents/createDocument';
import { createRevision } from '@/services/documents/createRevision';
import { deleteDocument } from '@/services/documents/deleteDocument';
import { addCrewMember, linkEvidence, removeCrewMember } from '@/services/documents/editCrew';
import { updateContentFields } from '@/services/documents/editFields';
import { updateHazard } from '@/services/documents/editHazards';
import { updateSignOffFields } from '@/services/documents/editSignOff';
import { deleteStaleFiles } from '@/services/files/fileCleanup';
import { startServices } from '@/services/startServices';
import { deleteEvidence } from '@/services/workforce/editEvidence';
import { deleteWorker, updateWorker } from '@/services/workforce/editWorkers';

import { exportArchive, importArchive, pickFile } from '../support/backups';
import { listDanglingReferences, queryRows, readStoredFiles, TWO_DAYS_MS } from '../support/deviceState';
import { arrangePopulatedDevice } from '../support/populatedDevice';
import {
  buildJob,
  createApprovableDraft,
  insertEvidence,
  insertWorker,
  OPEN_EDGE_ID,
  readContent,
} from '../support/services';

const SEED = 20270110;
const RUN_COUNT = 30;

/** Each command names the table from which it needs a row, and receives `{ context, row, text, model }`. */
const COMMANDS = {
  create: { table: 'company', run: ({ context, text }) => createApprovableDraft(context, { client: text }) },
  edit: { table: 'documents', run: ({ context, row, text }) => updateContentFields(context, row.id, { scope: text }) },
  editHazard: {
    table: 'documents',
    run: ({ context, row, text }) => updateHazard(context, { documentId: row.id, id: OPEN_EDGE_ID }, { harm: text }),
  },
  submit: { table: 'documents', run: ({ context, row }) => submitForReview(context, row.id) },
  return: { table: 'documents', run: ({ context, row }) => returnToDraft(context, row.id) },
  approve: {
    table: 'documents',
    async run({ context, row }) {
      await updateSignOffFields(context, row.id, { reviewerName: 'Sam Rivera', approverName: 'Priya Nair' });
      await approveDocument(context, row.id);
    },
  },
  revise: { table: 'documents', run: ({ context, row }) => createRevision(context, row.id) },
  duplicate: { table: 'documents', run: ({ context, row }) => duplicateDocument(context, row.id, buildJob()) },
  delete: { table: 'documents', run: ({ context, row }) => deleteDocument(context, row.id) },
  attach: {
    table: 'documents',
    async run({ context, row, text }) {
      const file = await pickFile(context, 'Sheet.pdf', Buffer.from(`%PDF-1.4 ${text}`));
      const [failure] = (await addAttachments(context, row.id, 'SDS', [file])).failures;
      if (failure) throw new RuleError('addAttachments refused the file', failure.userMessage);
    },
  },
  detach: { table: 'attachments', run: ({ context, row }) => removeAttachment(context, row) },
  addCrew: {
    table: 'documents',
    async run({ context, row }) {
      const worker = await insertWorker(context);
      const evidence = await insertEvidence(context, worker.id);
      await addCrewMember(context, row.id, worker.id);
      await linkEvidence(context, row.id, [evidence.id]);
    },
  },
  removeCrew: {
    table: 'documentWorkers',
    run: ({ context, row }) => removeCrewMember(context, row.documentId, row.workerId),
  },
  editWorker: {
    table: 'workers',
    run: ({ context, row, text }) =>
      updateWorker(context, row.id, { name: `Dana ${text}`, trade: '', employer: '', phone: '', notes: '' }),
  },
  deleteWorker: { table: 'workers', run: ({ context, row }) => deleteWorker(context, row.id) },
  deleteEvidence: { table: 'evidenceItems', run: ({ context, row }) => deleteEvidence(context, row.id) },
  export: { table: 'company', run: async ({ context, model }) => (model.archive = await exportArchive(context)) },
  restore: {
    table: 'company',
    async run({ context, model }) {
      await importArchive(context, model.archive);
      // A document that is a Draft again in the backup can be issued with other content.
      const draftRows = await queryRows(context, "SELECT id FROM documents WHERE status IN ('Draft', 'InReview')");
      for (const { id } of draftRows) model.issuedContent.delete(id);
    },
  },
  restart: {
    table: 'company',
    async run({ context }) {
      await context.killProcess();
      context.advanceTime(TWO_DAYS_MS);
      context.database = (await startServices(context)).database;
      await deleteStaleFiles(context);
    },
  },
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  rowIndex: fc.nat(20),
  text: fc.string({ unit: 'binary', maxLength: 12 }),
});

/** Returns false when the step has no row to act on, or a business rule refuses it. */
async function runStep(context, model, { commandName, rowIndex, text }) {
  const { table, run } = COMMANDS[commandName];
  const rows = await queryRows(context, `SELECT * FROM ${table}`);
  if (rows.length === 0) return false;
  context.advanceTime(1000);
  try {
    await run({ context, model, text, row: rows[rowIndex % rows.length] });
    return true;
  } catch (error) {
    if (error instanceof AppError && table !== 'company') return false;
    throw error;
  }
}

/** Leaves out what may change after approval, and replaces each path with the content of its file. */
async function readIssuedContent(context, documentId, files) {
  const content = await readContent(context, documentId);
  const mutableKeys = ['status', 'updatedAt', 'versions'];
  return JSON.stringify(content, (key, value) => (mutableKeys.includes(key) ? undefined : (files[value] ?? value)));
}

async function expectInvariants(context, model) {
  const documents = await queryRows(context, 'SELECT id, ref, sequence, version, status FROM documents');
  const files = await readStoredFiles(context);

  expect(new Set(documents.map(({ ref }) => ref)).size).toBe(documents.length);
  // A sequence belongs to one document for ever, even after a deletion or a restore.
  for (const { id, sequence } of documents.filter(({ version }) => version === 1)) {
    expect(model.firstVersionIds.get(sequence) ?? id).toBe(id);
    model.firstVersionIds.set(sequence, id);
  }

  const approvedSequences = documents.filter(({ status }) => status === 'Approved').map(({ sequence }) => sequence);
  expect(new Set(approvedSequences).size).toBe(approvedSequences.length);

  for (const { id } of documents.filter(({ status }) => status === 'Approved' || status === 'Superseded')) {
    const content = await readIssuedContent(context, id, files);
    expect(content).toBe(model.issuedContent.get(id) ?? content);
    model.issuedContent.set(id, content);
  }

  expect(await listDanglingReferences(context)).toEqual([]);
}

it('holds the invariants after every step of a random operation sequence', async () => {
  const { context: initialContext } = await arrangePopulatedDevice();
  const archive = await exportArchive(initialContext);
  const succeededCommands = new Set();

  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
    const context = await startServices(initialContext.clone());
    const model = { archive, firstVersionIds: new Map(), issuedContent: new Map() };
    await expectInvariants(context, model);
    for (const step of steps) {
      if (await runStep(context, model, step)) succeededCommands.add(step.commandName);
      await expectInvariants(context, model);
    }
    await context.killProcess();
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

  // The property would also hold if a command were always refused.
  expect(succeededCommands).toEqual(new Set(Object.keys(COMMANDS)));
});
