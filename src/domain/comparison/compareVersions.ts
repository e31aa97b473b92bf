import { formatOptionalDate, type DateFormat } from '../dates';
import { getVisibleSteps, getVisibleSubstances, getWorkerName, type DocumentContent } from '../documents';
import { ATTACHMENT_CATEGORY_LABELS } from '../files';
import { CONTROL_TYPE_LABELS, filterHazards, HAZARD_CATEGORY_LABELS } from '../hazards';
import { PPE_LABELS } from '../ppe';
import type { MethodStep } from '../sections';
import { EXPOSURE_ROUTE_LABELS, GHS_CLASS_LABELS } from '../substances';
import { EVIDENCE_KIND_LABELS } from '../workforce';
import { compareItems, type Change, type ComparableItem } from './compareItems';
import { listTextItems } from './textItems';

export const CHANGE_GROUP_LABELS = {
  hazards: 'Hazards',
  steps: 'Method steps',
  text: 'Details and text',
  ppe: 'PPE',
  substances: 'Substances',
  crew: 'Crew',
  evidence: 'Evidence',
  files: 'Files',
} as const;

export type VersionChanges = Record<keyof typeof CHANGE_GROUP_LABELS, Change[]>;

/** One line for each value, in an order that does not depend on the order of selection. */
function formatSet(values: readonly string[]): string {
  return [...values].sort().join('\n');
}

/** `steps` holds the steps of both versions, so that rewording a step does not change the hazards linked to it. */
function listHazardItems(content: DocumentContent, steps: MethodStep[], dateFormat: DateFormat): ComparableItem[] {
  const descriptionsById = new Map(steps.map(({ id, description }) => [id, description]));
  const listLinkedSteps = (hazardId: string) =>
    content.hazardLinks
      .filter((link) => link.hazardId === hazardId)
      .map((link) => descriptionsById.get(link.methodStepId) ?? '');

  return filterHazards(content.hazards, 'Applicable').map((hazard) => ({
    id: hazard.id,
    title: hazard.title,
    summary: hazard.controls,
    ratings: {
      'Before controls': { likelihood: hazard.likelihood, severity: hazard.severity },
      'After controls': { likelihood: hazard.residualLikelihood, severity: hazard.residualSeverity },
    },
    fields: {
      Hazard: hazard.title,
      Category: HAZARD_CATEGORY_LABELS[hazard.category],
      'Possible harm': hazard.harm,
      'Who is at risk': formatSet(hazard.atRisk),
      Controls: hazard.controls,
      'Control types': formatSet(hazard.controlTypes.map((type) => CONTROL_TYPE_LABELS[type])),
      'Further actions': hazard.furtherActions,
      'Action owner': hazard.actionOwner,
      'Action due': formatOptionalDate(hazard.actionDueOn, dateFormat),
      'Linked steps': formatSet(listLinkedSteps(hazard.id)),
    },
  }));
}

function listStepItems(content: DocumentContent): ComparableItem[] {
  return getVisibleSteps(content).map(({ id, description }, index) => ({
    id,
    title: `Step ${index + 1}`,
    summary: description,
    fields: { '': description },
  }));
}

/** Reports the steps that moved relative to each other. Renumbering after an insertion or a removal is no move. */
function compareStepOrder(previousSteps: MethodStep[], currentSteps: MethodStep[]): Change[] {
  const previousOrder = previousSteps.flatMap(({ id }) => currentSteps.filter((step) => step.id === id));
  const currentOrder = currentSteps.filter((step) => previousOrder.includes(step));
  const buildOrderItem = (steps: MethodStep[], otherSteps: MethodStep[]): ComparableItem => {
    const movedSteps = steps.filter((step, index) => step !== otherSteps[index]);
    const text = movedSteps.map(({ description }) => description).join('\n');
    return { id: 'order', title: 'Order of steps', fields: { '': text } };
  };
  return compareItems([buildOrderItem(previousOrder, currentOrder)], [buildOrderItem(currentOrder, previousOrder)]);
}

function listPpeItems({ document }: DocumentContent): ComparableItem[] {
  const labels = new Set([...document.ppe.map((key) => PPE_LABELS[key]), ...document.customPpe]);
  return [...labels].map((label) => ({ id: label, title: label }));
}

function listSubstanceItems(content: DocumentContent): ComparableItem[] {
  return getVisibleSubstances(content).map((substance) => ({
    id: substance.id,
    title: substance.product,
    summary: substance.usage,
    fields: {
      Product: substance.product,
      Use: substance.usage,
      'Hazard classes': formatSet(substance.ghsClasses.map((key) => GHS_CLASS_LABELS[key])),
      'Exposure routes': formatSet(substance.exposureRoutes.map((key) => EXPOSURE_ROUTE_LABELS[key])),
      Controls: substance.controls,
      'First aid': substance.firstAid,
      'Safety Data Sheet': content.attachments.find(({ id }) => id === substance.sdsAttachmentId)?.title ?? '',
    },
  }));
}

function listCrewItems({ crew, document }: DocumentContent): ComparableItem[] {
  return crew.map(({ id, name, trade, employer, phone }) => {
    const role = id === document.supervisorWorkerId ? 'Supervisor' : '';
    return {
      id,
      title: name,
      summary: role || trade,
      fields: { Name: name, Role: role, Trade: trade, Employer: employer, Phone: phone },
    };
  });
}

/** The ID includes the path, so that a replaced file is reported as one record removed and one added. */
function listEvidenceItems({ crew, evidence }: DocumentContent, dateFormat: DateFormat): ComparableItem[] {
  return evidence.map((item) => ({
    id: `${item.id}/${item.filePath}`,
    title: item.title,
    summary: getWorkerName(item, { crew }),
    fields: {
      Title: item.title,
      Type: EVIDENCE_KIND_LABELS[item.kind],
      Number: item.number,
      'Issue date': formatOptionalDate(item.issuedOn, dateFormat),
      'Expiry date': formatOptionalDate(item.expiresOn, dateFormat),
    },
  }));
}

function listFileItems({ attachments }: DocumentContent): ComparableItem[] {
  return attachments.map(({ id, title, category }) => {
    const categoryLabel = ATTACHMENT_CATEGORY_LABELS[category];
    return { id, title, summary: categoryLabel, fields: { Name: title, Category: categoryLabel } };
  });
}

/** Compares what a reader of each version sees. Sign-off, briefings and action progress belong to one version. */
export function compareVersions(
  previous: DocumentContent,
  current: DocumentContent,
  dateFormat: DateFormat,
): VersionChanges {
  const previousSteps = getVisibleSteps(previous);
  const currentSteps = getVisibleSteps(current);
  const compareBy = (listItems: (content: DocumentContent, dateFormat: DateFormat) => ComparableItem[]) =>
    compareItems(listItems(previous, dateFormat), listItems(current, dateFormat));

  return {
    hazards: compareBy((content) => listHazardItems(content, [...previousSteps, ...currentSteps], dateFormat)),
    steps: [...compareBy(listStepItems), ...compareStepOrder(previousSteps, currentSteps)],
    text: compareBy(listTextItems),
    ppe: compareBy(listPpeItems),
    substances: compareBy(listSubstanceItems),
    crew: compareBy(listCrewItems),
    evidence: compareBy(listEvidenceItems),
    files: compareBy(listFileItems),
  };
}
