import { getKeys } from './collections';

/** The 16 wizard steps, in order. A key that is also a `SectionKey` edits that section. */
export const WIZARD_STEP_LABELS = {
  project: 'Project',
  workforce: 'Workforce',
  competencies: 'Competencies',
  method: 'Method statement',
  risk: 'Risk assessment',
  permits: 'Permits',
  access: 'Access',
  tools: 'Tools & equipment',
  materials: 'Materials',
  substances: 'Hazardous substances',
  environmental: 'Environmental',
  emergency: 'Emergency',
  inspections: 'Inspections',
  completion: 'Completion & handover',
  review: 'Review & approve',
  communication: 'Communication record',
} as const;
export type WizardStepKey = keyof typeof WIZARD_STEP_LABELS;

export const WIZARD_STEP_KEYS = getKeys(WIZARD_STEP_LABELS);
