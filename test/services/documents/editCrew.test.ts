import { RuleError } from '@/domain/errors';
import { linkEvidence, removeCrewMember, setSupervisor, unlinkEvidence } from '@/services/documents/editCrew';

import { arrangeDocument } from '../../support/documentStates';
import { insertWorker, readContent } from '../../support/services';

test('unlinks the evidence of a removed worker', async () => {
  const { context, documentId, worker } = await arrangeDocument('Draft');
  await removeCrewMember(context, documentId, worker.id);
  expect((await readContent(context, documentId)).evidence).toEqual([]);
});

test('clears the supervisor when that worker is removed', async () => {
  const { context, documentId, worker } = await arrangeDocument('Draft');
  await setSupervisor(context, documentId, worker.id);
  await removeCrewMember(context, documentId, worker.id);
  expect((await readContent(context, documentId)).document.supervisorWorkerId).toBeNull();
});

test('adds the supervisor to the crew', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  const supervisor = await insertWorker(context, { name: 'Ana Baptista' });
  await setSupervisor(context, documentId, supervisor.id);
  expect((await readContent(context, documentId)).crew.map(({ name }) => name)).toEqual([
    'Ana Baptista',
    'Dana Okafor',
  ]);
});

test('unlinks one evidence item', async () => {
  const { context, documentId, evidence } = await arrangeDocument('Draft');
  await unlinkEvidence(context, documentId, evidence.id);
  expect((await readContent(context, documentId)).evidence).toEqual([]);
});

test('throws RuleError for the evidence of a removed worker, so that the save queue does not retry it', async () => {
  const { context, documentId, worker, evidence } = await arrangeDocument('Draft');
  await removeCrewMember(context, documentId, worker.id);
  await expect(linkEvidence(context, documentId, [evidence.id])).rejects.toThrow(RuleError);
});
