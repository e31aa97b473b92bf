import type { AtRiskGroup, ControlType } from '@/domain/hazards';
import type { PpeKey } from '@/domain/ppe';
import type { SectionKey } from '@/domain/sections';
import type { HighRiskWorkKey } from '@/domain/swms';
import type { TemplateSector } from '@/domain/templates';

export interface BuiltInHazard {
  /** Stored in users' databases, so it never changes. */
  id: string;
  title: string;
  harm: string;
  atRisk: AtRiskGroup[];
  synonyms: string[];
  /** Three to six controls, most effective first. */
  controls: [type: ControlType, text: string][];
  ppe: PpeKey[];
}

export interface JobTemplate {
  id: string;
  title: string;
  sector: TemplateSector;
  synonyms: string[];
  scope: string;
  /** The template's hazards are the union of the steps' `hazardIds`. */
  steps: { description: string; hazardIds: string[] }[];
  sections: Partial<Record<SectionKey, string>>;
  ppe: PpeKey[];
  /** Preselected in an SWMS only. */
  highRiskWork: HighRiskWorkKey[];
}
