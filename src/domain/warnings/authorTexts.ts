import type { FindingTarget } from '../approval';
import { getKeys } from '../collections';
import { getVisibleSteps, getVisibleSubstances, type DocumentContent } from '../documents';
import { filterHazards } from '../hazards';
import { SECTION_LABELS, type SectionKey } from '../sections';
import { WIZARD_STEP_KEYS } from '../wizardSteps';

/** Text that the PDF prints, with the name of its field and a link to it. */
export interface AuthorText {
  label: string;
  text: string;
  target: FindingTarget;
}

const PROJECT_FIELD_LABELS = {
  title: 'The title',
  projectName: 'The project name',
  siteAddress: 'The site address',
  client: 'The client',
  principalContractor: 'The principal contractor',
  scope: 'The scope of work',
};

const SWMS_FIELD_LABELS = {
  complianceOwner: 'Who ensures compliance',
  complianceMethod: 'How compliance is ensured',
  controlReviewOwner: 'Who reviews the controls',
  controlReviewMethod: 'How the controls are reviewed',
  workersConsulted: 'Workers consulted',
};

const EMERGENCY_FIELD_LABELS = {
  firstAider: 'The first aider',
  assemblyPoint: 'The assembly point',
  nearestHospital: 'The nearest hospital',
  rescuePlan: 'The rescue plan',
};

/** Links to the section's own step when it has one, otherwise to the Method statement step. */
export function getSectionTarget(sectionKey: SectionKey): FindingTarget {
  return { stepKey: WIZARD_STEP_KEYS.find((stepKey) => stepKey === sectionKey) ?? 'method', fieldKey: sectionKey };
}

function listFieldTexts<Field extends string>(
  values: Record<NoInfer<Field>, string>,
  labels: Record<Field, string>,
  stepKey: FindingTarget['stepKey'],
): AuthorText[] {
  return getKeys(labels).map((field) => ({
    label: labels[field],
    text: values[field],
    target: { stepKey, fieldKey: field },
  }));
}

/** Leaves out all that is marked not applicable. */
export function listAuthorTexts(content: DocumentContent): AuthorText[] {
  const { document, sections, hazards } = content;
  const isApplicable = (sectionKey: SectionKey) => !sections[sectionKey].notApplicable;
  const sectionTexts = getKeys(SECTION_LABELS)
    .filter(isApplicable)
    .map((key) => ({ label: `“${SECTION_LABELS[key]}”`, text: sections[key].body, target: getSectionTarget(key) }));
  const stepTexts = getVisibleSteps(content).map(({ id, description }, index): AuthorText => ({
    label: `Step ${index + 1}`,
    text: description,
    target: { stepKey: 'method', fieldKey: id },
  }));
  const hazardTexts = filterHazards(hazards, 'Applicable').map((hazard): AuthorText => ({
    label: `“${hazard.title}”`,
    text: [hazard.title, hazard.harm, hazard.controls, hazard.furtherActions, hazard.actionOwner].join('\n'),
    target: { stepKey: 'risk', hazardId: hazard.id },
  }));
  const substanceTexts = getVisibleSubstances(content).map(
    ({ id, product, usage, controls, firstAid }): AuthorText => ({
      label: `“${product}”`,
      text: [product, usage, controls, firstAid].join('\n'),
      target: { stepKey: 'substances', fieldKey: id },
    }),
  );

  return [
    ...listFieldTexts(document, PROJECT_FIELD_LABELS, 'project'),
    ...(document.type === 'SWMS' ? listFieldTexts(document, SWMS_FIELD_LABELS, 'project') : []),
    ...(isApplicable('emergency') ? listFieldTexts(document, EMERGENCY_FIELD_LABELS, 'emergency') : []),
    ...sectionTexts,
    ...stepTexts,
    ...hazardTexts,
    ...substanceTexts,
  ];
}
