import { BUILT_IN_HAZARDS } from '@/content/builtInHazards';
import { JOB_TEMPLATES } from '@/content/jobTemplates';
import { TEMPLATE_SECTOR_LABELS } from '@/domain/templates';
import { findDuplicates, getIds, WORDING_RULES } from './contentRules';
import releasedIds from './releasedIds.json';

const hazardsById = new Map(
  Object.values(BUILT_IN_HAZARDS)
    .flat()
    .map((hazard) => [hazard.id, hazard]),
);

function getHazardIds(template) {
  return [...new Set(template.steps.flatMap((step) => step.hazardIds))];
}

function getTexts(template) {
  return [template.scope, ...template.steps.map((step) => step.description), ...Object.values(template.sections)];
}

function findMissingPpe(template) {
  const hazardPpe = getHazardIds(template).flatMap((id) => hazardsById.get(id).ppe);
  return hazardPpe.filter((key) => !template.ppe.includes(key)).map((key) => `${template.id}: ${key}`);
}

describe('job templates', () => {
  it('contains at least 26 templates', () => {
    expect(JOB_TEMPLATES.length).toBeGreaterThanOrEqual(26);
  });

  it('covers every sector', () => {
    const sectors = new Set(JOB_TEMPLATES.map((template) => template.sector));
    expect(sectors).toEqual(new Set(Object.keys(TEMPLATE_SECTOR_LABELS)));
  });

  it.each(['id', 'title'])('gives each template a unique %s', (field) => {
    expect(findDuplicates(JOB_TEMPLATES.map((template) => template[field]))).toEqual([]);
  });

  it('has exactly the IDs pinned in releasedIds.json', () => {
    expect(getIds(JOB_TEMPLATES).sort()).toEqual(releasedIds.jobTemplates);
  });

  it('refers only to built-in hazards', () => {
    expect(JOB_TEMPLATES.flatMap(getHazardIds).filter((id) => !hazardsById.has(id))).toEqual([]);
  });

  it('gives every template six to nine steps', () => {
    expect(getIds(JOB_TEMPLATES.filter(({ steps }) => steps.length < 6 || steps.length > 9))).toEqual([]);
  });

  it('gives every template seven to fourteen hazards', () => {
    const invalidTemplates = JOB_TEMPLATES.filter((template) => {
      const hazardCount = getHazardIds(template).length;
      return hazardCount < 7 || hazardCount > 14;
    });
    expect(getIds(invalidTemplates)).toEqual([]);
  });

  it('links every step to at least one hazard', () => {
    const steps = JOB_TEMPLATES.flatMap((template) => template.steps);
    expect(steps.filter((step) => step.hazardIds.length === 0)).toEqual([]);
  });

  it('links a hazard to a step only once', () => {
    const steps = JOB_TEMPLATES.flatMap((template) => template.steps);
    expect(steps.flatMap((step) => findDuplicates(step.hazardIds))).toEqual([]);
  });

  it('includes the PPE that its hazards list', () => {
    expect(JOB_TEMPLATES.flatMap(findMissingPpe)).toEqual([]);
  });

  it.each(['management', 'preStart', 'tools', 'emergency', 'completion'])('fills the %s section', (sectionKey) => {
    expect(getIds(JOB_TEMPLATES.filter((template) => !template.sections[sectionKey]))).toEqual([]);
  });

  it.each(WORDING_RULES)('has no $name', ({ isViolation }) => {
    expect(JOB_TEMPLATES.flatMap(getTexts).filter(isViolation)).toEqual([]);
  });
});
