import { getDocumentContent } from '@/database/documentContent';
import { insertRows } from '@/database/insertRows';
import { getWorkerSearchText } from '@/database/workers';
import { EMPTY_HAZARD_TEXT } from '@/domain/defaults';
import { approveDocument } from '@/services/documents/changeStatus';
import { createDocument } from '@/services/documents/createDocument';
import { markRestNotApplicable, updateHazard } from '@/services/documents/editHazards';
import { updateSignOffFields } from '@/services/documents/editSignOff';
import { appendFileBytes } from '@/services/files/fileBytes';
import { resolveStoredPath } from '@/services/files/paths';
import { startServices } from '@/services/startServices';

import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { buildAttachment, buildCrewMember, buildEvidence } from './builders';

/** "Fall from an open edge", the one Applicable hazard of an approvable document. */
export const OPEN_EDGE_ID = 'height.open-edge';

export const SIGNATURE_PATH = 'M10 10L200 120';

/** Returns a `ServiceContext` that also exposes the fakes' controls. */
export function startTestServices(overrides = {}) {
  return startServices(createFakeDeviceServices(overrides));
}

export function buildJob(overrides = {}) {
  return {
    type: 'RAMS',
    title: 'Roof repair',
    projectName: 'Mill Lane Primary',
    siteAddress: 'Mill Lane, Leeds',
    client: 'Example Academy Trust',
    startDate: '2027-02-15',
    ...overrides,
  };
}

export function buildHazardText(overrides = {}) {
  return { ...EMPTY_HAZARD_TEXT, title: 'Nesting gulls', controls: 'Net off the nest area.', ...overrides };
}

export function readContent(context, documentId) {
  return getDocumentContent(context.database, documentId);
}

export async function readHazard(context, documentId, hazardId = OPEN_EDGE_ID) {
  const { hazards } = await readContent(context, documentId);
  return hazards.find((hazard) => hazard.id === hazardId);
}

export function createDraft(context, jobOverrides = {}) {
  return createDocument(context, buildJob(jobOverrides));
}

export async function createApprovableDraft(context, jobOverrides = {}) {
  const documentId = await createDraft(context, jobOverrides);
  await updateHazard(context, { documentId, id: OPEN_EDGE_ID }, { applicability: 'Applicable' });
  const { hazards } = await readContent(context, documentId);
  await markRestNotApplicable(
    context,
    documentId,
    hazards.map((hazard) => hazard.id),
  );
  await updateSignOffFields(context, documentId, { reviewerName: 'Sam Rivera', approverName: 'Priya Nair' });
  return documentId;
}

export async function createApprovedDocument(context, jobOverrides = {}) {
  const documentId = await createApprovableDraft(context, jobOverrides);
  await approveDocument(context, documentId);
  return documentId;
}

export async function insertWorker(context, overrides = {}) {
  const worker = { ...buildCrewMember({ id: context.generateId() }), notes: '', archived: false, ...overrides };
  await insertRows(context.database, 'workers', [{ ...worker, searchText: getWorkerSearchText(worker) }]);
  return worker;
}

async function insertFileRow(context, table, row, bytes = Buffer.from(`%PDF-1.4 ${row.title}`)) {
  await appendFileBytes(context.fileStorage, resolveStoredPath(context.fileStorage, row.filePath), bytes);
  const sizedRow = { ...row, sizeBytes: bytes.length };
  await insertRows(context.database, table, [sizedRow]);
  return sizedRow;
}

/** Writes the row and its file. `bytes` overrides the file's content. */
export function insertEvidence(context, workerId, { bytes, ...overrides } = {}) {
  return insertFileRow(
    context,
    'evidenceItems',
    buildEvidence({ id: context.generateId(), workerId, ...overrides }),
    bytes,
  );
}

/** Writes the row and its file. `bytes` overrides the file's content. */
export function insertAttachment(context, documentId, { bytes, ...overrides } = {}) {
  return insertFileRow(
    context,
    'attachments',
    buildAttachment({ id: context.generateId(), documentId, ...overrides }),
    bytes,
  );
}

export function hasStoredFile({ fileStorage }, relativePath) {
  return fileStorage.exists(resolveStoredPath(fileStorage, relativePath));
}
