/** The nine GHS pictogram classes. */
export const GHS_CLASS_LABELS = {
  explosive: 'Explosive',
  flammable: 'Flammable',
  oxidising: 'Oxidising',
  gasUnderPressure: 'Gas under pressure',
  corrosive: 'Corrosive',
  acuteToxicity: 'Acute toxicity',
  irritant: 'Harmful or irritant',
  healthHazard: 'Serious health hazard',
  environmental: 'Hazardous to the environment',
} as const;
export type GhsClass = keyof typeof GHS_CLASS_LABELS;

export const EXPOSURE_ROUTE_LABELS = {
  inhalation: 'Breathing in',
  skin: 'Skin contact',
  eyes: 'Eye contact',
  ingestion: 'Swallowing',
} as const;
export type ExposureRoute = keyof typeof EXPOSURE_ROUTE_LABELS;

export interface SubstanceText {
  product: string;
  usage: string;
  ghsClasses: GhsClass[];
  exposureRoutes: ExposureRoute[];
  controls: string;
  firstAid: string;
}

export interface Substance extends SubstanceText {
  documentId: string;
  id: string;
  sdsAttachmentId: string | null;
  sortIndex: number;
}
