import { getDocumentDetails } from '@/database/documentContent';
import { insertRows } from '@/database/insertRows';
import { getKeys } from '@/domain/collections';
import { createDefaultCompany } from '@/domain/company';
import { getSupervisor } from '@/domain/documents';
import { SIGN_OFF_ROLES } from '@/domain/signOff';
import type { DeviceServices } from '@/platform/DeviceServices';
import { getTimestamp, getToday, type ServiceContext } from '@/services/context';
import { approveDocument, submitForReview } from '@/services/documents/changeStatus';
import { createRevision } from '@/services/documents/createRevision';
import { setGivenToContractorDate, updateContentFields } from '@/services/documents/editFields';
import { updateHazard } from '@/services/documents/editHazards';
import { signDocument, updateSignOffFields } from '@/services/documents/editSignOff';
import { startServices } from '@/services/startServices';

import { importSampleFiles, type SampleFileReader, type SampleFiles } from './sampleFiles';
import { AUSTRALIAN_SWMS, UK_RAMS, UNFINISHED_JSA, US_JHA } from './sampleJobs';
import { getSampleSignature } from './sampleSignatures';
import { createSampleWorkers } from './sampleWorkers';
import { writeSampleDraft } from './writeSampleDraft';

const DAY_MS = 24 * 60 * 60 * 1000;

const SAMPLE_COMPANY = {
  ...createDefaultCompany('GB'),
  name: 'Acme Contracting Ltd',
  address: '12 Example Street, Leeds',
  phone: '0113 496 0000',
  email: 'office@example.com',
  regNo: '01234567',
  refPrefix: 'ACME',
};

function setClockBack(context: ServiceContext, dayCount: number): ServiceContext {
  return { ...context, getCurrentTime: () => new Date(context.getCurrentTime().getTime() - dayCount * DAY_MS) };
}

async function nameSigners(context: ServiceContext, documentId: string): Promise<void> {
  const supervisor = getSupervisor(await getDocumentDetails(context.database, documentId));
  await updateSignOffFields(context, documentId, {
    authorName: supervisor?.name,
    authorRole: 'Supervisor',
    reviewerName: 'Sam Rivera',
    reviewerRole: 'Site manager',
    approverName: 'Priya Nair',
    approverRole: 'Director',
  });
}

async function signAndApprove(context: ServiceContext, documentId: string): Promise<void> {
  await nameSigners(context, documentId);
  const { document } = await getDocumentDetails(context.database, documentId);
  for (const role of getKeys(SIGN_OFF_ROLES)) {
    await signDocument(context, documentId, role, getSampleSignature(document[SIGN_OFF_ROLES[role].nameField]));
  }
  await approveDocument(context, documentId);
}

/** Records a signed briefing for all but the last crew member. */
async function briefCrew(context: ServiceContext, documentId: string): Promise<void> {
  const { crew, document } = await getDocumentDetails(context.database, documentId);
  const briefings = crew.slice(0, -1).map((member) => ({
    documentId,
    id: context.generateId(),
    workerId: member.id,
    attendeeName: member.name,
    briefedOn: getToday(context),
    briefedBy: document.authorName,
    acknowledged: true,
    signaturePath: getSampleSignature(member.name),
    signedAt: getTimestamp(context),
  }));
  await insertRows(context.database, 'briefings', briefings);
}

async function writeRevisedRams(context: ServiceContext, files: SampleFiles): Promise<void> {
  const firstIssueContext = setClockBack(context, 20);
  const firstVersionId = await writeSampleDraft(firstIssueContext, UK_RAMS, files, 21);
  await updateHazard(
    firstIssueContext,
    { documentId: firstVersionId, id: 'roofs.fragile-surface' },
    { applicability: 'NA' },
  );
  await signAndApprove(firstIssueContext, firstVersionId);

  const revisionContext = setClockBack(context, 0.1);
  const { documentId } = await createRevision(revisionContext, firstVersionId);
  await updateHazard(revisionContext, { documentId, id: 'roofs.fragile-surface' }, { applicability: 'Applicable' });
  await updateContentFields(revisionContext, documentId, {
    revisionNote: 'Soft decking found on survey; staging added.',
  });
  await signAndApprove(revisionContext, documentId);
  await briefCrew(revisionContext, documentId);
}

/** Fills an empty database through the app's own services. All names and figures are invented. */
export async function loadSampleData(deviceServices: DeviceServices, readSampleFile: SampleFileReader): Promise<void> {
  const context = await startServices(deviceServices);
  const files = await importSampleFiles(context, readSampleFile);
  await context.database
    .updateTable('company')
    .set({ ...SAMPLE_COMPANY, logoPath: files.logo.filePath })
    .execute();
  await createSampleWorkers(context, files);

  const swmsContext = setClockBack(context, 100);
  const swmsId = await writeSampleDraft(swmsContext, AUSTRALIAN_SWMS, files, 3);
  await signAndApprove(swmsContext, swmsId);
  await setGivenToContractorDate(swmsContext, swmsId, getToday(swmsContext));
  await briefCrew(swmsContext, swmsId);

  await writeRevisedRams(context, files);

  const jhaContext = setClockBack(context, 1);
  const jhaId = await writeSampleDraft(jhaContext, US_JHA, files, 8);
  await nameSigners(jhaContext, jhaId);
  await submitForReview(jhaContext, jhaId);

  await writeSampleDraft(context, UNFINISHED_JSA, files, 14);
  await context.database.destroy();
}
