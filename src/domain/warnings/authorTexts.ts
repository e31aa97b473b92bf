import type { FindingTarget } from '../approval';
import { getKeys } from '../collections';
import {
  EMERGENCY_FIELD_KEYS,
  PROJECT_FIELD_KEYS,
  SWMS_FIELD_KEYS,
  TEXT_FIELD_LABELS,
  type TextFieldKey,
} from '../documentFields';
import { getVisibleSteps, getVisibleSubstances, type DocumentContent } from '../documents';
import type { AttachmentCategory } from '../files';
import { filterHazards } from '../hazards';
import { SECTION_LABELS, type SectionKey } from '../sections';
import { WIZARD_STEP_KEYS, type WizardStepKey } from '../wizardSteps';

/** Text that the PDF prints, with the name of its field and a link to it. */
export interface AuthorText {
  label: string;
  text: string;
  target: FindingTarget;
}

/** The step that lists each category of file that Duplicate keeps. */
const ATTACHMENT_STEP_KEYS: Partial<Record<AttachmentCategory, WizardStepKey>> = {
  PAT: 'tools',
  COSHH: 'substances',
  SDS: 'substances',
};

/** Links to the section's own step when it has one, otherwise to the Method statement step. */
export function getSectionTarget(sectionKey: SectionKey): FindingTarget {
  return { stepKey: WIZARD_STEP_KEYS.find((stepKey) => stepKey === sectionKey) ?? 'method', fieldKey: sectionKey };
}

function listFieldTexts({ document, sections }: DocumentContent): AuthorText[] {
  const listTexts = (fieldKeys: readonly TextFieldKey[], stepKey: WizardStepKey) =>
    fieldKeys.map((fieldKey) => ({
      label: `“${TEXT_FIELD_LABELS[fieldKey]}”`,
      text: document[fieldKey],
      target: { stepKey, fieldKey },
    }));
  const isSwms = document.type === 'SWMS';
  return [
    ...listTexts(PROJECT_FIELD_KEYS, 'project'),
    ...(isSwms && document.highRiskWork.includes('other') ? listTexts(['highRiskWorkOther'], 'project') : []),
    ...(isSwms ? listTexts(SWMS_FIELD_KEYS, 'project') : []),
    ...(sections.emergency.notApplicable ? [] : listTexts(EMERGENCY_FIELD_KEYS, 'emergency')),
    { label: 'The PPE list', text: document.customPpe.join('\n'), target: { stepKey: 'tools', fieldKey: 'customPpe' } },
  ];
}

function listAttachmentTitles({ attachments }: DocumentContent): AuthorText[] {
  return attachments.flatMap(({ category, title }) => {
    const stepKey = ATTACHMENT_STEP_KEYS[category];
    return stepKey ? [{ label: `The file “${title}”`, text: title, target: { stepKey } }] : [];
  });
}

/** Leaves out all that is marked not applicable. */
export function listAuthorTexts(content: DocumentContent): AuthorText[] {
  const { sections, hazards } = content;
  const sectionTexts = getKeys(SECTION_LABELS)
    .filter((key) => !sections[key].notApplicable)
    .map((key) => ({ label: `“${SECTION_LABELS[key]}”`, text: sections[key].body, target: getSectionTarget(key) }));
  const stepTexts = getVisibleSteps(content).map(({ id, description }, index): AuthorText => ({
    label: `Step ${index + 1}`,
    text: description,
    target: { stepKey: 'method', fieldKey: id },
  }));
  const hazardTexts = filterHazards(hazards, 'Applicable').map((hazard): AuthorText => ({
    label: `“${hazard.title}”`,
    text: [
      hazard.title,
      hazard.harm,
      ...hazard.atRisk,
      hazard.controls,
      hazard.furtherActions,
      hazard.actionOwner,
    ].join('\n'),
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
    ...listFieldTexts(content),
    ...sectionTexts,
    ...stepTexts,
    ...hazardTexts,
    ...substanceTexts,
    ...listAttachmentTitles(content),
  ];
}
