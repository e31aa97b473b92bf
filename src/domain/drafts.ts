import { getKeys, getUniqueItems } from './collections';
import type { CalendarDate } from './dates';
import { EMPTY_CONTENT_FIELDS, EMPTY_HAZARD_ASSESSMENT, EMPTY_SIGN_OFF_FIELDS, indexSections } from './defaults';
import { listJobTerms } from './documentFields';
import type { DocumentContent, SafetyDocument } from './documents';
import type { AttachmentCategory } from './files';
import { getHazardText, type HazardEntry, type HazardTemplate, type HazardText } from './hazards';
import { SECTION_LABELS } from './sections';
import type { TemplateContent } from './templates';

/** What a new version starts with. It never has signatures or briefings. */
export type DraftContent = Omit<DocumentContent, 'signatures' | 'briefings' | 'versions'>;

export type DraftIdentity = Pick<SafetyDocument, 'id' | 'sequence' | 'version' | 'ref' | 'parentId' | 'createdAt'>;

/** The values of the New document form. */
export type JobDetails = Pick<
  SafetyDocument,
  'type' | 'title' | 'projectName' | 'siteAddress' | 'client' | 'startDate'
>;

export const EMPTY_TEMPLATE_CONTENT: TemplateContent = {
  scope: '',
  steps: [],
  hazards: [],
  sections: {},
  ppe: [],
  customPpe: [],
  substances: [],
  highRiskWork: [],
};

const DUPLICATED_ATTACHMENT_CATEGORIES: AttachmentCategory[] = ['PAT', 'COSHH', 'SDS'];

function buildDraftState(
  identity: DraftIdentity,
): Omit<SafetyDocument, keyof JobDetails | keyof typeof EMPTY_CONTENT_FIELDS> {
  return {
    ...identity,
    ...EMPTY_SIGN_OFF_FIELDS,
    status: 'Draft',
    givenToContractorOn: null,
    previousJobTerms: [],
    currentStepKey: 'project',
    updatedAt: identity.createdAt,
  };
}

/** Returns an unrated hazard with a copy of `text`. */
export function buildHazardEntry(
  text: HazardText,
  fields: Pick<HazardEntry, 'documentId' | 'id' | 'templateId' | 'applicability' | 'hasSuggestedText' | 'sortIndex'>,
): HazardEntry {
  return { ...getHazardText(text), ...EMPTY_HAZARD_ASSESSMENT, ...fields };
}

export function buildPromptEntry(prompt: HazardTemplate, documentId: string, sortIndex: number): HazardEntry {
  const { id } = prompt;
  return buildHazardEntry(prompt, {
    documentId,
    id,
    templateId: id,
    applicability: 'Unanswered',
    hasSuggestedText: true,
    sortIndex,
  });
}

/** The hazards of `template` arrive Applicable and unrated, and all other `prompts` Unanswered. */
export function buildNewDraft(
  identity: DraftIdentity,
  job: JobDetails & Pick<SafetyDocument, 'emergencyNumber'>,
  template: TemplateContent,
  prompts: readonly HazardTemplate[],
): DraftContent {
  const documentId = identity.id;
  const getStepId = (index: number) => `template-step-${index}`;
  const templateHazards = template.hazards.map((hazard, sortIndex) =>
    buildHazardEntry(hazard, {
      documentId,
      id: hazard.id,
      templateId: hazard.templateId,
      applicability: 'Applicable',
      hasSuggestedText: true,
      sortIndex,
    }),
  );
  const promptHazards = prompts
    .filter((prompt) => !template.hazards.some(({ id, templateId }) => id === prompt.id || templateId === prompt.id))
    .map((prompt, index) => buildPromptEntry(prompt, documentId, templateHazards.length + index));
  const sectionEntries = getKeys(SECTION_LABELS).map((sectionKey) => ({
    documentId,
    sectionKey,
    body: template.sections[sectionKey] ?? '',
    notApplicable: false,
  }));

  return {
    document: {
      ...EMPTY_CONTENT_FIELDS,
      ...buildDraftState(identity),
      ...job,
      scope: template.scope,
      ppe: getUniqueItems([...template.ppe, ...template.hazards.flatMap((hazard) => hazard.ppe)]),
      customPpe: template.customPpe,
      highRiskWork: job.type === 'SWMS' ? template.highRiskWork : [],
    },
    sections: indexSections(documentId, sectionEntries),
    methodSteps: template.steps.map((description, sortIndex) => ({
      documentId,
      id: getStepId(sortIndex),
      description,
      sortIndex,
    })),
    hazards: [...templateHazards, ...promptHazards],
    hazardLinks: template.hazards.flatMap((hazard) =>
      hazard.stepIndexes.map((index) => ({ documentId, hazardId: hazard.id, methodStepId: getStepId(index) })),
    ),
    substances: template.substances.map((substance, sortIndex) => ({
      ...substance,
      documentId,
      id: `template-substance-${sortIndex}`,
      sdsAttachmentId: null,
      sortIndex,
    })),
    crew: [],
    evidence: [],
    attachments: [],
  };
}

function buildCopiedDocument(source: SafetyDocument, identity: DraftIdentity): SafetyDocument {
  const { authorName, authorRole } = source;
  return { ...source, ...buildDraftState(identity), authorName, authorRole, revisionNote: '' };
}

/** Keeps the content of `source`, except for a review date that has passed. */
export function buildRevisionDraft(source: DraftContent, identity: DraftIdentity, today: CalendarDate): DraftContent {
  const { reviewDate } = source.document;
  return {
    ...source,
    document: {
      ...buildCopiedDocument(source.document, identity),
      reviewDate: reviewDate !== null && reviewDate > today ? reviewDate : null,
    },
  };
}

/** Keeps how the job is done, and clears all that belongs to the previous site, client or dates. */
export function buildDuplicateDraft(
  source: DraftContent,
  identity: DraftIdentity,
  job: JobDetails & Pick<SafetyDocument, 'emergencyNumber'>,
): DraftContent {
  const previousJobTerms = getUniqueItems([...source.document.previousJobTerms, ...listJobTerms(source.document)]);
  return {
    ...source,
    document: {
      ...buildCopiedDocument(source.document, identity),
      ...job,
      endDate: null,
      reviewDate: null,
      principalContractor: '',
      firstAider: '',
      assemblyPoint: '',
      nearestHospital: '',
      rescuePlan: '',
      workersConsulted: '',
      previousJobTerms,
    },
    hazards: source.hazards.map((hazard) => ({ ...hazard, actionDueOn: null, actionDone: false })),
    attachments: source.attachments.filter(({ category }) => DUPLICATED_ATTACHMENT_CATEGORIES.includes(category)),
  };
}
