import { JOB_TEMPLATES } from '@/content/jobTemplates';
import { resolveJobTemplate } from '@/content/resolveJobTemplate';
import { listHazardTemplates, listMissingPrompts, upsertCustomHazard } from '@/database/hazardTemplates';
import { filterHazards } from '@/domain/hazards';
import { createDocument } from '@/services/documents/createDocument';
import { deleteDocument } from '@/services/documents/deleteDocument';
import { addMissingPrompts } from '@/services/documents/editHazards';

import {
  buildHazardText,
  buildJob,
  createDraft,
  OPEN_EDGE_ID,
  readContent,
  readHazard,
  startTestServices,
} from '../../support/services';

async function readReference(context, documentId) {
  return (await readContent(context, documentId)).document.ref;
}

describe('reference', () => {
  test('starts at DOC-0001-v1', async () => {
    const context = await startTestServices();
    expect(await readReference(context, await createDraft(context))).toBe('DOC-0001-v1');
  });

  test('does not reuse the sequence of a deleted document', async () => {
    const context = await startTestServices();
    await deleteDocument(context, await createDraft(context));
    expect(await readReference(context, await createDraft(context))).toBe('DOC-0002-v1');
  });

  test('has five digits from sequence 10000', async () => {
    const context = await startTestServices();
    await context.database.updateTable('appState').set({ lastSequence: 9999 }).execute();
    expect(await readReference(context, await createDraft(context))).toBe('DOC-10000-v1');
  });
});

test.each([
  ['GB', '999'],
  ['US', '911'],
  ['AU', '000'],
  ['FR', ''],
])('starts a document in region %s with emergency number "%s"', async (regionCode, expectedNumber) => {
  const context = await startTestServices({ locale: { regionCode } });
  const { document } = await readContent(context, await createDraft(context));
  expect(document.emergencyNumber).toBe(expectedNumber);
});

describe('prompts', () => {
  test('copies every library hazard as Unanswered', async () => {
    const context = await startTestServices();
    const { hazards } = await readContent(context, await createDraft(context));
    const library = await listHazardTemplates(context.database);
    expect(filterHazards(hazards, 'Unanswered').map(({ id }) => id)).toEqual(library.map(({ id }) => id));
  });

  test('leaves out a hidden hazard', async () => {
    const context = await startTestServices();
    await context.database
      .updateTable('hazardTemplates')
      .set({ hidden: true })
      .where('id', '=', OPEN_EDGE_ID)
      .execute();
    expect(await readHazard(context, await createDraft(context))).toBeUndefined();
  });

  test('does not follow a later library edit', async () => {
    const context = await startTestServices();
    await upsertCustomHazard(context.database, 'gulls', buildHazardText({ title: 'Nesting gulls' }));
    const documentId = await createDraft(context);
    await upsertCustomHazard(context.database, 'gulls', buildHazardText({ title: 'Pigeons' }));
    expect((await readHazard(context, documentId, 'gulls')).title).toBe('Nesting gulls');
  });

  test('offers only the hazards added to the library since', async () => {
    const context = await startTestServices();
    const documentId = await createDraft(context);
    await upsertCustomHazard(context.database, 'gulls', buildHazardText());
    expect(await listMissingPrompts(context.database, documentId)).toMatchObject([{ id: 'gulls' }]);
  });

  test('adds the offered hazards as Unanswered', async () => {
    const context = await startTestServices();
    const documentId = await createDraft(context);
    await upsertCustomHazard(context.database, 'gulls', buildHazardText());
    await addMissingPrompts(context, documentId);
    expect((await readHazard(context, documentId, 'gulls')).applicability).toBe('Unanswered');
  });
});

describe('from a job template', () => {
  const [jobTemplate] = JOB_TEMPLATES;

  async function createFromTemplate(jobOverrides = {}) {
    const context = await startTestServices();
    return readContent(context, await createDocument(context, buildJob(jobOverrides), resolveJobTemplate(jobTemplate)));
  }

  test('makes its hazards Applicable and unrated', async () => {
    const applicable = filterHazards((await createFromTemplate()).hazards, 'Applicable');
    expect(applicable).toEqual(Array(8).fill(expect.objectContaining({ likelihood: null, severity: null })));
  });

  test('answers no other hazard', async () => {
    expect(filterHazards((await createFromTemplate()).hazards, 'NA')).toEqual([]);
  });

  test('links each step to its hazards', async () => {
    const { methodSteps, hazardLinks } = await createFromTemplate();
    const linkedIds = methodSteps.map((step) =>
      hazardLinks.filter((link) => link.methodStepId === step.id).map((link) => link.hazardId),
    );
    expect(linkedIds).toEqual(jobTemplate.steps.map((step) => [...step.hazardIds].sort()));
  });

  test.each([
    ['SWMS', jobTemplate.highRiskWork],
    ['RAMS', []],
  ])('ticks the high-risk work of a %s as %j', async (type, expectedWork) => {
    expect((await createFromTemplate({ type })).document.highRiskWork).toEqual(expectedWork);
  });
});
