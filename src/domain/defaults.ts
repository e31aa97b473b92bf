import { getKeys } from './collections';
import type { ContentFields } from './documents';
import type { HazardEntry, HazardText } from './hazards';
import { SECTION_LABELS, type SectionEntry, type SectionKey } from './sections';
import type { SignOffFields } from './signOff';
import type { SubstanceText } from './substances';

export const EMPTY_CONTENT_FIELDS: Omit<ContentFields, 'type' | 'title' | 'startDate'> = {
  projectName: '',
  siteAddress: '',
  client: '',
  principalContractor: '',
  scope: '',
  endDate: null,
  reviewDate: null,
  supervisorWorkerId: null,
  emergencyNumber: '',
  firstAider: '',
  assemblyPoint: '',
  nearestHospital: '',
  rescuePlan: '',
  ppe: [],
  customPpe: [],
  highRiskWork: [],
  highRiskWorkOther: '',
  complianceOwner: '',
  complianceMethod: '',
  controlReviewOwner: '',
  controlReviewMethod: '',
  workersConsulted: '',
  revisionNote: '',
};

export const EMPTY_SIGN_OFF_FIELDS: SignOffFields = {
  authorName: '',
  authorRole: '',
  authoredOn: null,
  reviewerName: '',
  reviewerRole: '',
  reviewedOn: null,
  approverName: '',
  approverRole: '',
  approvedOn: null,
};

export const EMPTY_HAZARD_TEXT: HazardText = {
  category: 'other',
  title: '',
  harm: '',
  atRisk: [],
  controls: '',
  controlTypes: [],
  ppe: [],
  synonyms: '',
};

export const EMPTY_HAZARD_ASSESSMENT = {
  likelihood: null,
  severity: null,
  residualLikelihood: null,
  residualSeverity: null,
  furtherActions: '',
  actionOwner: '',
  actionDueOn: null,
  actionDone: false,
} satisfies Partial<HazardEntry>;

export const EMPTY_SUBSTANCE_TEXT: SubstanceText = {
  product: '',
  usage: '',
  ghsClasses: [],
  exposureRoutes: [],
  controls: '',
  firstAid: '',
};

/** Indexes `entries` by key, with an empty section for each key that has no entry. */
export function indexSections(documentId: string, entries: readonly SectionEntry[]): Record<SectionKey, SectionEntry> {
  const sections = getKeys(SECTION_LABELS).map((sectionKey) => [
    sectionKey,
    entries.find((entry) => entry.sectionKey === sectionKey) ?? {
      documentId,
      sectionKey,
      body: '',
      notApplicable: false,
    },
  ]);
  return Object.fromEntries(sections);
}
