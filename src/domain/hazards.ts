import type { CalendarDate } from './dates';
import type { PpeKey } from './ppe';
import type { RiskScore } from './risk';

/** Categories in display order. */
export const HAZARD_CATEGORY_LABELS = {
  height: 'Work at height',
  roofs: 'Roof work',
  accessEquipment: 'Access equipment',
  excavation: 'Excavation',
  structures: 'Structures and demolition',
  electricity: 'Electricity',
  plant: 'Plant and traffic',
  lifting: 'Lifting operations',
  tools: 'Tools and machinery',
  manualHandling: 'Manual handling',
  slips: 'Slips and trips',
  fire: 'Fire and hot work',
  confinedSpaces: 'Confined spaces',
  dust: 'Dust and fume',
  asbestosAndLead: 'Asbestos and lead',
  chemicals: 'Chemicals',
  biological: 'Biological',
  noise: 'Noise',
  vibration: 'Vibration',
  storedEnergy: 'Stored energy',
  weather: 'Weather',
  water: 'Work near water',
  public: 'The public',
  loneWorking: 'Lone working and fitness for work',
  welfare: 'Welfare',
  environment: 'Environment',
  facilities: 'Facilities and cleaning',
  warehousing: 'Warehousing',
  workshops: 'Workshops',
  grounds: 'Grounds and agriculture',
  events: 'Events',
  other: 'Other',
} as const;
export type HazardCategory = keyof typeof HAZARD_CATEGORY_LABELS;

/** The hierarchy of controls, most effective first. */
export const CONTROL_TYPE_LABELS = {
  eliminate: 'Eliminate',
  substitute: 'Substitute',
  isolate: 'Isolate',
  engineering: 'Engineering',
  administrative: 'Administrative',
  ppe: 'PPE',
} as const;
export type ControlType = keyof typeof CONTROL_TYPE_LABELS;

/** The groups offered as chips. `atRisk` also accepts any text that the author adds. */
export const AT_RISK_GROUPS = ['Operatives', 'Other trades', 'Public', 'Occupants', 'Visitors', 'Drivers'] as const;
export type AtRiskGroup = (typeof AT_RISK_GROUPS)[number];

export const APPLICABILITIES = ['Unanswered', 'Applicable', 'NA'] as const;
export type Applicability = (typeof APPLICABILITIES)[number];

/** The fields that a document copies from the library. */
export interface HazardText {
  category: HazardCategory;
  title: string;
  harm: string;
  atRisk: string[];
  /** One control per line. */
  controls: string;
  controlTypes: ControlType[];
  ppe: PpeKey[];
  /** Space-separated search terms. */
  synonyms: string;
}

/** A prompt in the hazard library. */
export interface HazardTemplate extends HazardText {
  id: string;
  builtIn: boolean;
  hidden: boolean;
  sortIndex: number;
}

/** A hazard in one document. `id` is unique within the document and is kept by revisions and duplicates. */
export interface HazardEntry extends HazardText {
  documentId: string;
  id: string;
  templateId: string | null;
  applicability: Applicability;
  /** True until the author edits or confirms the controls that were copied from the library. */
  hasSuggestedText: boolean;
  likelihood: RiskScore | null;
  severity: RiskScore | null;
  residualLikelihood: RiskScore | null;
  residualSeverity: RiskScore | null;
  furtherActions: string;
  actionOwner: string;
  actionDueOn: CalendarDate | null;
  actionDone: boolean;
  sortIndex: number;
}

export interface HazardStepLink {
  documentId: string;
  hazardId: string;
  methodStepId: string;
}

export function getHazardText(hazard: HazardText): HazardText {
  const { category, title, harm, atRisk, controls, controlTypes, ppe, synonyms } = hazard;
  return { category, title, harm, atRisk, controls, controlTypes, ppe, synonyms };
}

export function filterHazards<Hazard extends Pick<HazardEntry, 'applicability'>>(
  hazards: readonly Hazard[],
  applicability: Applicability,
): Hazard[] {
  return hazards.filter((hazard) => hazard.applicability === applicability);
}
