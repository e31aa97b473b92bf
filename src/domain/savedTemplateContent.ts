import { getVisibleSteps, getVisibleSubstances, isHazardLinked, type DocumentContent } from './documents';
import { filterHazards, getHazardText } from './hazards';
import type { SubstanceText } from './substances';
import type { TemplateContent } from './templates';
import { isBlank } from './text';

function getSubstanceText({ product, usage, ghsClasses, exposureRoutes, controls, firstAid }: SubstanceText) {
  return { product, usage, ghsClasses, exposureRoutes, controls, firstAid };
}

/** Keeps how the job is done. Leaves out scores, people, files, site details and all that is marked not applicable. */
export function buildTemplateContent(content: DocumentContent): TemplateContent {
  const { document, sections } = content;
  const steps = getVisibleSteps(content);
  const writtenSections = Object.values(sections).filter(({ body, notApplicable }) => !notApplicable && !isBlank(body));

  function getStepIndexes(hazardId: string): number[] {
    return steps.flatMap((step, index) => (isHazardLinked(content, hazardId, step.id) ? [index] : []));
  }

  return {
    scope: document.scope,
    steps: steps.map(({ description }) => description),
    hazards: filterHazards(content.hazards, 'Applicable').map((hazard) => ({
      ...getHazardText(hazard),
      id: hazard.id,
      templateId: hazard.templateId,
      stepIndexes: getStepIndexes(hazard.id),
    })),
    sections: Object.fromEntries(writtenSections.map(({ sectionKey, body }) => [sectionKey, body])),
    ppe: document.ppe,
    customPpe: document.customPpe,
    substances: getVisibleSubstances(content).map(getSubstanceText),
    // "Other" means nothing without its description, which is particular to the job.
    highRiskWork: document.highRiskWork.filter((key) => key !== 'other'),
  };
}
