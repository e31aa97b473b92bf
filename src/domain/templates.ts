import type { HazardText } from './hazards';
import type { PpeKey } from './ppe';
import type { SectionKey } from './sections';
import type { SubstanceText } from './substances';
import type { HighRiskWorkKey } from './swms';

export const TEMPLATE_SECTOR_LABELS = {
  roofing: 'Roofing and access',
  groundworks: 'Groundworks and civils',
  structure: 'Structure and demolition',
  services: 'Building services',
  finishing: 'Fit-out and finishing',
  facilities: 'Facilities and cleaning',
  industry: 'Warehouses and workshops',
  grounds: 'Grounds and events',
} as const;
export type TemplateSector = keyof typeof TEMPLATE_SECTOR_LABELS;

export interface TemplateHazard extends HazardText {
  /** Becomes the hazard's ID in the document. The hazard replaces a library prompt with this ID or `templateId`. */
  id: string;
  templateId: string | null;
  /** Indexes into `TemplateContent.steps`. */
  stepIndexes: number[];
}

/** What a built-in or saved template adds to a new document. */
export interface TemplateContent {
  scope: string;
  steps: string[];
  hazards: TemplateHazard[];
  sections: Partial<Record<SectionKey, string>>;
  ppe: PpeKey[];
  customPpe: string[];
  substances: SubstanceText[];
  highRiskWork: HighRiskWorkKey[];
}

export interface SavedTemplate {
  id: string;
  name: string;
  content: TemplateContent;
  createdAt: string;
}
