import { JOB_TEMPLATES } from '@/content/jobTemplates';
import { resolveJobTemplate } from '@/content/resolveJobTemplate';
import { listHazards } from '@/database/documentContent';
import { listEvidence } from '@/database/evidence';
import { insertRows } from '@/database/insertRows';
import { addCalendarDays } from '@/domain/dates';
import { filterHazards } from '@/domain/hazards';
import { getTimestamp, getToday, type ServiceContext } from '@/services/context';
import { createDocument } from '@/services/documents/createDocument';
import { addCrewMember, linkEvidence, setSupervisor } from '@/services/documents/editCrew';
import { updateContentFields, updateSection } from '@/services/documents/editFields';
import { markRestNotApplicable, updateHazard } from '@/services/documents/editHazards';

import type { SampleFiles } from './sampleFiles';
import type { SampleJob } from './SampleJob';

async function addCrew(context: ServiceContext, documentId: string, crewNames: string[]): Promise<void> {
  for (const [index, name] of crewNames.entries()) {
    const { id } = await context.database
      .selectFrom('workers')
      .select('id')
      .where('name', '=', name)
      .executeTakeFirstOrThrow();
    await (index === 0 ? setSupervisor : addCrewMember)(context, documentId, id);
    const evidence = await listEvidence(context.database, [id]);
    await linkEvidence(
      context,
      documentId,
      evidence.map((item) => item.id),
    );
  }
}

async function assessHazards(
  context: ServiceContext,
  documentId: string,
  sample: SampleJob,
  actionDueOn: string,
): Promise<void> {
  const hazards = await listHazards(context.database, documentId);
  for (const hazard of filterHazards(hazards, 'Applicable')) {
    const [likelihood, severity, residualLikelihood, residualSeverity] = sample.scores?.[hazard.id] ?? [];
    const furtherActions = sample.actions?.[hazard.id];
    await updateHazard(context, hazard, {
      hasSuggestedText: false,
      likelihood,
      severity,
      residualLikelihood,
      residualSeverity,
      ...(furtherActions && { furtherActions, actionOwner: sample.crewNames[0], actionDueOn }),
    });
  }
  await markRestNotApplicable(
    context,
    documentId,
    hazards.map((hazard) => hazard.id),
  );
}

async function addFiles(
  context: ServiceContext,
  documentId: string,
  sample: SampleJob,
  files: SampleFiles,
): Promise<void> {
  const attachments = (sample.attachments ?? []).map(([category, title]) => ({
    ...(category === 'Image' ? files.roof : files.record),
    documentId,
    id: context.generateId(),
    category,
    title,
    addedAt: getTimestamp(context),
  }));
  await insertRows(context.database, 'attachments', attachments);
  const sdsAttachmentId = attachments.find(({ category }) => category === 'SDS')?.id ?? null;
  await context.database
    .updateTable('substances')
    .set({ sdsAttachmentId })
    .where('documentId', '=', documentId)
    .execute();
}

/** Returns the ID of a Draft for a job that starts in `daysUntilStart`. */
export async function writeSampleDraft(
  context: ServiceContext,
  sample: SampleJob,
  files: SampleFiles,
  daysUntilStart: number,
): Promise<string> {
  const template = JOB_TEMPLATES.find(({ id }) => id === sample.templateId);
  if (!template) throw new Error(`No job template with id=${sample.templateId}`);
  const startDate = addCalendarDays(getToday(context), daysUntilStart);
  const content = { ...resolveJobTemplate(template), substances: sample.substances ?? [] };
  const documentId = await createDocument(context, { ...sample.job, startDate }, content);
  if (sample.isUnfinished) return documentId;

  const dates = { endDate: addCalendarDays(startDate, 4), reviewDate: addCalendarDays(startDate, 90) };
  await updateContentFields(context, documentId, { ...dates, ...sample.fields });
  for (const sectionKey of sample.notApplicableSections ?? []) {
    await updateSection(context, documentId, sectionKey, { notApplicable: true });
  }
  await addCrew(context, documentId, sample.crewNames);
  await assessHazards(context, documentId, sample, startDate);
  await addFiles(context, documentId, sample, files);
  return documentId;
}
