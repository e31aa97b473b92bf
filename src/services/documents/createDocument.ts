import { allocateSequence } from '@/database/appState';
import { getCompany } from '@/database/company';
import { getDocumentContent, insertDraft } from '@/database/documentContent';
import { getCurrentCrew } from '@/database/documentCrew';
import { listMissingPrompts } from '@/database/hazardTemplates';
import type { Database } from '@/database/schema';
import { REGIONS } from '@/domain/company';
import { formatDocumentReference } from '@/domain/documents';
import {
  buildDuplicateDraft,
  buildNewDraft,
  EMPTY_TEMPLATE_CONTENT,
  type DraftIdentity,
  type JobDetails,
} from '@/domain/drafts';
import type { TemplateContent } from '@/domain/templates';

import { getTimestamp, type ServiceContext } from '../context';
import { writeRecords } from '../transactions';

/** Allocates the next sequence and returns what its version 1 takes from the company settings. */
async function startSeries(context: ServiceContext, transaction: Database) {
  const { refPrefix, region } = await getCompany(transaction);
  const sequence = await allocateSequence(transaction);
  await transaction.insertInto('documentSeries').values({ sequence, refPrefix, lastIssuedVersion: 0 }).execute();
  const identity: DraftIdentity = {
    id: context.generateId(),
    sequence,
    version: 1,
    ref: formatDocumentReference(refPrefix, sequence, 1),
    parentId: null,
    createdAt: getTimestamp(context),
  };
  return { identity, emergencyNumber: REGIONS[region].emergencyNumber };
}

/** Returns the ID of a new Draft. `template.hazards` must hold only the hazards that the author confirmed. */
export function createDocument(
  context: ServiceContext,
  job: JobDetails,
  template: TemplateContent = EMPTY_TEMPLATE_CONTENT,
): Promise<string> {
  return writeRecords(context, async (transaction) => {
    const { identity, emergencyNumber } = await startSeries(context, transaction);
    const prompts = await listMissingPrompts(transaction, identity.id);
    await insertDraft(transaction, buildNewDraft(identity, { ...job, emergencyNumber }, template, prompts));
    return identity.id;
  });
}

/** Returns the ID of a new Draft with a new sequence. */
export function duplicateDocument(context: ServiceContext, sourceId: string, job: JobDetails): Promise<string> {
  return writeRecords(context, async (transaction) => {
    const source = {
      ...(await getDocumentContent(transaction, sourceId)),
      ...(await getCurrentCrew(transaction, sourceId)),
    };
    const { identity, emergencyNumber } = await startSeries(context, transaction);
    await insertDraft(transaction, buildDuplicateDraft(source, identity, { ...job, emergencyNumber }));
    return identity.id;
  });
}
