import { getKeys } from './collections';
import type { CalendarDate } from './dates';
import { getVisibleSteps, isIssued, type DocumentContent, type DocumentDetails } from './documents';
import { filterHazards } from './hazards';
import { getProjectDateErrors } from './projectDates';
import { METHOD_SECTION_LABELS, type SectionKey } from './sections';
import { formatCount, isBlank, splitLines } from './text';
import type { WizardStepKey } from './wizardSteps';
import { filterExpiredEvidence } from './workforce';

export type StepState = 'notStarted' | 'inProgress' | 'needsAttention' | 'complete';

export interface StepSummary {
  state: StepState;
  text: string;
}

const NOT_STARTED: StepSummary = { state: 'notStarted', text: 'Not started' };

const markComplete = (text: string): StepSummary => ({ state: 'complete', text });
const markInProgress = (text: string): StepSummary => ({ state: 'inProgress', text });
const markForAttention = (text: string): StepSummary => ({ state: 'needsAttention', text });

/** Describes the structured content that completes a section without its text. Null when there is none. */
function describeSectionItems(details: DocumentDetails, sectionKey: SectionKey): string | null {
  const { document, substances } = details;
  const stepCount = getVisibleSteps(details).length;
  if (sectionKey === 'methodology' && stepCount > 0) return formatCount(stepCount, 'step');
  if (sectionKey === 'substances' && substances.length > 0) return formatCount(substances.length, 'substance');
  if (sectionKey !== 'emergency') return null;
  // emergencyNumber is left out, because a new document takes it from the region.
  const { firstAider, assemblyPoint, nearestHospital, rescuePlan } = document;
  const detailCount = [firstAider, assemblyPoint, nearestHospital, rescuePlan].filter((text) => !isBlank(text)).length;
  return detailCount > 0 ? formatCount(detailCount, 'site detail') : null;
}

export function getSectionSummary(details: DocumentDetails, sectionKey: SectionKey): StepSummary {
  const { body, notApplicable } = details.sections[sectionKey];
  if (notApplicable) return markComplete('Not applicable');
  const itemsText = describeSectionItems(details, sectionKey);
  if (itemsText) return markComplete(itemsText);
  const lineCount = splitLines(body).length;
  if (lineCount === 0) return NOT_STARTED;
  return markComplete(lineCount === 1 ? 'Filled in' : `${lineCount} items`);
}

function getProjectSummary({ document }: DocumentDetails): StepSummary {
  if (isBlank(document.title)) return markForAttention('No title');
  if (isBlank(document.projectName)) return markForAttention('No project name');
  if (Object.values(getProjectDateErrors(document)).some(Boolean)) return markForAttention('Check the dates');
  return markComplete(document.projectName);
}

function getWorkforceSummary({ crew }: DocumentDetails): StepSummary {
  return crew.length === 0 ? NOT_STARTED : markComplete(formatCount(crew.length, 'worker'));
}

function getCompetenciesSummary({ evidence }: DocumentDetails, today: CalendarDate): StepSummary {
  const expiredCount = filterExpiredEvidence(evidence, today).length;
  if (expiredCount > 0) return markForAttention(`${expiredCount} expired`);
  return evidence.length === 0 ? NOT_STARTED : markComplete(formatCount(evidence.length, 'record'));
}

function getMethodSummary(details: DocumentDetails): StepSummary {
  const sectionKeys = getKeys(METHOD_SECTION_LABELS);
  const completeCount = sectionKeys.filter((key) => getSectionSummary(details, key).state === 'complete').length;
  if (completeCount === 0) return NOT_STARTED;
  const text = `${completeCount} of ${sectionKeys.length}`;
  return completeCount === sectionKeys.length ? markComplete(text) : markInProgress(text);
}

function getRiskStepSummary({ hazards }: DocumentContent): StepSummary {
  const unansweredCount = filterHazards(hazards, 'Unanswered').length;
  if (unansweredCount === hazards.length) return NOT_STARTED;
  if (unansweredCount > 0) return markForAttention(`${unansweredCount} unanswered`);
  const applicable = filterHazards(hazards, 'Applicable');
  if (applicable.length === 0) return markForAttention('None applicable');
  const uncontrolledCount = applicable.filter((hazard) => isBlank(hazard.controls)).length;
  if (uncontrolledCount > 0) return markForAttention(`${uncontrolledCount} without controls`);
  return markComplete(formatCount(applicable.length, 'hazard'));
}

function getToolsSummary(details: DocumentDetails): StepSummary {
  const sectionSummary = getSectionSummary(details, 'tools');
  const ppeCount = details.document.ppe.length + details.document.customPpe.length;
  return sectionSummary.state === 'notStarted' && ppeCount > 0 ? markInProgress('PPE only') : sectionSummary;
}

function getReviewSummary({ document }: DocumentDetails): StepSummary {
  if (isIssued(document.status)) return markComplete('Approved');
  if (document.status === 'InReview') return markInProgress('In review');
  return isBlank(document.reviewerName + document.approverName) ? NOT_STARTED : markInProgress('Not approved yet');
}

function getCommunicationSummary({ briefings, crew }: DocumentDetails): StepSummary {
  if (briefings.length === 0) return NOT_STARTED;
  const briefedIds = new Set(briefings.filter((row) => row.acknowledged).map((row) => row.workerId));
  const expectedIds = new Set([...crew.map((member) => member.id), ...briefings.map((row) => row.workerId)]);
  if (briefedIds.size < expectedIds.size) return markInProgress(`${briefedIds.size} of ${expectedIds.size} briefed`);
  return markComplete(`${briefedIds.size} briefed`);
}

export function getStepSummaries(content: DocumentContent, today: CalendarDate): Record<WizardStepKey, StepSummary> {
  return {
    project: getProjectSummary(content),
    workforce: getWorkforceSummary(content),
    competencies: getCompetenciesSummary(content, today),
    method: getMethodSummary(content),
    risk: getRiskStepSummary(content),
    permits: getSectionSummary(content, 'permits'),
    access: getSectionSummary(content, 'access'),
    tools: getToolsSummary(content),
    materials: getSectionSummary(content, 'materials'),
    substances: getSectionSummary(content, 'substances'),
    environmental: getSectionSummary(content, 'environmental'),
    emergency: getSectionSummary(content, 'emergency'),
    inspections: getSectionSummary(content, 'inspections'),
    completion: getSectionSummary(content, 'completion'),
    review: getReviewSummary(content),
    communication: getCommunicationSummary(content),
  };
}
