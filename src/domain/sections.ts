/** The 12 method statement sections, in print order. */
export const METHOD_SECTION_LABELS = {
  management: 'Management and supervision',
  preStart: 'Pre-start',
  methodology: 'Methodology and sequence',
  permits: 'Permits and approvals',
  access: 'Access and security',
  tools: 'Tools and equipment',
  materials: 'Materials and substances',
  environmental: 'Environmental controls',
  emergency: 'Emergencies',
  inspections: 'Inspections',
  testing: 'Testing',
  completion: 'Completion and reinstatement',
} as const;

/** Every stored text section. A wizard step and the method section with the same key share one value. */
export const SECTION_LABELS = { ...METHOD_SECTION_LABELS, substances: 'Hazardous substances' } as const;
export type SectionKey = keyof typeof SECTION_LABELS;

export interface SectionEntry {
  documentId: string;
  sectionKey: SectionKey;
  body: string;
  /** Hides `body` and the section's structured fields without deleting them. */
  notApplicable: boolean;
}

export interface MethodStep {
  documentId: string;
  id: string;
  description: string;
  sortIndex: number;
}
