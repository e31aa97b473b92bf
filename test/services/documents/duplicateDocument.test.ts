import { duplicateDocument } from '@/services/documents/createDocument';
import { setGivenToContractorDate, updateContentFields } from '@/services/documents/editFields';
import { setActionDone, updateHazard } from '@/services/documents/editHazards';

import { arrangeDocument } from '../../support/documentStates';
import { buildJob, insertAttachment, OPEN_EDGE_ID, readContent } from '../../support/services';

const NEW_JOB = buildJob({ projectName: 'Harbour Point', siteAddress: 'Quay Road', client: 'Harbour Estates' });

async function readDuplicate(context, sourceId) {
  return readContent(context, await duplicateDocument(context, sourceId, NEW_JOB));
}

test('starts a new sequence as an unapproved version 1 for the new job', async () => {
  const { context, documentId } = await arrangeDocument('Approved');
  expect((await readDuplicate(context, documentId)).document).toMatchObject({
    ...NEW_JOB,
    ref: 'DOC-0002-v1',
    status: 'Draft',
    parentId: null,
    reviewerName: '',
    approverName: '',
    approvedOn: null,
  });
});

test('keeps the method, crew, evidence and PPE', async () => {
  const { context, documentId } = await arrangeDocument('Approved');
  const { crew, evidence, document } = await readContent(context, documentId);
  expect(await readDuplicate(context, documentId)).toMatchObject({
    crew,
    evidence,
    methodSteps: [{ description: 'Set up access.' }],
    document: { ppe: document.ppe },
  });
});

test.each([
  ['endDate', '2027-03-01', null],
  ['reviewDate', '2027-06-01', null],
  ['principalContractor', 'Example Build', ''],
  ['emergencyNumber', '2222', '999'],
  ['firstAider', 'Lee Marsh', ''],
  ['assemblyPoint', 'Main gate', ''],
  ['nearestHospital', 'Example General', ''],
  ['rescuePlan', 'Use the east stair.', ''],
  ['workersConsulted', 'Dana Okafor', ''],
  ['revisionNote', 'Staging added.', ''],
])('resets %s', async (field, sourceValue, expectedValue) => {
  const { context, documentId } = await arrangeDocument('Draft');
  await updateContentFields(context, documentId, { [field]: sourceValue });
  expect((await readDuplicate(context, documentId)).document[field]).toBe(expectedValue);
});

test('resets the date given to the principal contractor', async () => {
  const { context, documentId } = await arrangeDocument('Approved');
  await setGivenToContractorDate(context, documentId, '2027-01-10');
  expect((await readDuplicate(context, documentId)).document.givenToContractorOn).toBeNull();
});

test('keeps an action but resets its date and done flag', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  const hazardKey = { documentId, id: OPEN_EDGE_ID };
  await updateHazard(context, hazardKey, { furtherActions: 'Get the handover.', actionDueOn: '2027-02-01' });
  await setActionDone(context, hazardKey, true);
  expect((await readDuplicate(context, documentId)).hazards).toContainEqual(
    expect.objectContaining({ furtherActions: 'Get the handover.', actionDueOn: null, actionDone: false }),
  );
});

test('keeps only the PAT, COSHH and SDS attachments', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  for (const category of ['PAT', 'COSHH', 'Image', 'Other']) await insertAttachment(context, documentId, { category });
  const { attachments } = await readDuplicate(context, documentId);
  expect(attachments.map(({ category }) => category).sort()).toEqual(['COSHH', 'PAT', 'SDS']);
});

test('remembers the previous project, site and client', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  expect((await readDuplicate(context, documentId)).document.previousJobTerms).toEqual([
    'Mill Lane Primary',
    'Mill Lane, Leeds',
    'Example Academy Trust',
  ]);
});

test('remembers the previous hospital and assembly point', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  await updateContentFields(context, documentId, { nearestHospital: 'Example General', assemblyPoint: 'East gate' });
  expect((await readDuplicate(context, documentId)).document.previousJobTerms).toEqual(
    expect.arrayContaining(['Example General', 'East gate']),
  );
});

test('remembers the first client in a duplicate of a duplicate', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  const duplicateId = await duplicateDocument(context, documentId, NEW_JOB);
  expect((await readDuplicate(context, duplicateId)).document.previousJobTerms).toContain('Example Academy Trust');
});
