import type { CalendarDate, Timestamp } from './dates';
import { RuleError } from './errors';
import type { Attachment } from './files';
import type { HazardEntry, HazardStepLink } from './hazards';
import type { PpeKey } from './ppe';
import type { MethodStep, SectionEntry, SectionKey } from './sections';
import type { Briefing, Signature, SignOffFields } from './signOff';
import type { Substance } from './substances';
import type { HighRiskWorkKey } from './swms';
import { isBlank } from './text';
import type { WizardStepKey } from './wizardSteps';
import type { CrewMember, EvidenceItem } from './workforce';

export const DOCUMENT_TYPE_LABELS = {
  RAMS: 'Risk Assessment & Method Statement',
  JSA: 'Job Safety Analysis',
  JHA: 'Job Hazard Analysis',
  SWMS: 'Safe Work Method Statement',
} as const;
export type DocumentType = keyof typeof DOCUMENT_TYPE_LABELS;

export const DOCUMENT_STATUS_LABELS = {
  Draft: 'Draft',
  InReview: 'In review',
  Approved: 'Approved',
  Superseded: 'Superseded',
} as const;
export type DocumentStatus = keyof typeof DOCUMENT_STATUS_LABELS;

/** The fields of the document row that only a Draft can change. */
export interface ContentFields {
  type: DocumentType;
  title: string;
  projectName: string;
  siteAddress: string;
  client: string;
  principalContractor: string;
  scope: string;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  reviewDate: CalendarDate | null;
  supervisorWorkerId: string | null;
  emergencyNumber: string;
  firstAider: string;
  assemblyPoint: string;
  nearestHospital: string;
  rescuePlan: string;
  ppe: PpeKey[];
  customPpe: string[];
  highRiskWork: HighRiskWorkKey[];
  highRiskWorkOther: string;
  complianceOwner: string;
  complianceMethod: string;
  controlReviewOwner: string;
  controlReviewMethod: string;
  workersConsulted: string;
  revisionNote: string;
}

/** One version of a document. All versions share a `sequence`. */
export interface SafetyDocument extends ContentFields, SignOffFields {
  id: string;
  sequence: number;
  version: number;
  ref: string;
  parentId: string | null;
  status: DocumentStatus;
  givenToContractorOn: CalendarDate | null;
  /** The `listJobTerms` of each document that this one descends from through Duplicate. */
  previousJobTerms: string[];
  currentStepKey: WizardStepKey;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type DocumentVersion = Pick<SafetyDocument, 'id' | 'version' | 'ref' | 'status' | 'approvedOn' | 'revisionNote'>;

/** A document and its child rows, except the hazards, which are large enough to load and cache separately. */
export interface DocumentDetails {
  document: SafetyDocument;
  sections: Record<SectionKey, SectionEntry>;
  methodSteps: MethodStep[];
  hazardLinks: HazardStepLink[];
  /** Includes the supervisor. The approval snapshot for an issued version. */
  crew: CrewMember[];
  /** The linked evidence. The approval snapshot for an issued version. */
  evidence: EvidenceItem[];
  attachments: Attachment[];
  substances: Substance[];
  signatures: Signature[];
  briefings: Briefing[];
  /** Every remaining version with this sequence, newest first. */
  versions: DocumentVersion[];
}

export interface DocumentContent extends DocumentDetails {
  hazards: HazardEntry[];
}

export function formatDocumentReference(prefix: string, sequence: number, version: number): string {
  return `${prefix}-${String(sequence).padStart(4, '0')}-v${version}`;
}

/** An issued version has been approved, and its content is immutable. */
export function isIssued(status: DocumentStatus): boolean {
  return status === 'Approved' || status === 'Superseded';
}

export function assertStatus({ id, status }: SafetyDocument, allowedStatuses: DocumentStatus[]): void {
  if (allowedStatuses.includes(status)) return;
  throw new RuleError(
    `documentId=${id} has status=${status}; expected ${allowedStatuses.join(' or ')}`,
    `That is not possible while this document’s status is ${DOCUMENT_STATUS_LABELS[status]}.`,
  );
}

export function isLatestVersion({ document, versions }: Pick<DocumentDetails, 'document' | 'versions'>): boolean {
  return versions[0]?.id === document.id;
}

export function isReviewOverdue(document: Pick<SafetyDocument, 'status' | 'reviewDate'>, today: CalendarDate): boolean {
  return document.status === 'Approved' && document.reviewDate !== null && document.reviewDate < today;
}

export function getSupervisor({ document, crew }: Pick<DocumentDetails, 'document' | 'crew'>): CrewMember | undefined {
  return crew.find((member) => member.id === document.supervisorWorkerId);
}

/** The author can clear a Draft's title in the wizard. */
export function getDisplayTitle({ title }: Pick<SafetyDocument, 'title'>): string {
  return title.trim() || 'Untitled document';
}

/** The latest version, unless that is this one. */
export function getLaterVersion({ document, versions }: DocumentDetails): DocumentVersion | undefined {
  return versions.find(({ version }) => version > document.version);
}

/** The newest remaining version below this one. A deleted issued version leaves a gap in the numbers. */
export function getPreviousVersion({ document, versions }: DocumentDetails): DocumentVersion | undefined {
  return versions.find(({ version }) => version < document.version);
}

/** The method steps that a reader sees: none that is blank, and none while their section is not applicable. */
export function getVisibleSteps({ sections, methodSteps }: DocumentDetails): MethodStep[] {
  return sections.methodology.notApplicable ? [] : methodSteps.filter(({ description }) => !isBlank(description));
}

/** The substances that a reader sees: none while their section is not applicable. */
export function getVisibleSubstances({ sections, substances }: DocumentDetails): Substance[] {
  return sections.substances.notApplicable ? [] : substances;
}

export function getWorkerName({ workerId }: EvidenceItem, { crew }: Pick<DocumentDetails, 'crew'>): string | undefined {
  return crew.find(({ id }) => id === workerId)?.name;
}

/** Returns the linked evidence with each worker's items together, in crew order. */
export function orderEvidenceByWorker({ crew, evidence }: Pick<DocumentDetails, 'crew' | 'evidence'>): EvidenceItem[] {
  return crew.flatMap((member) => evidence.filter(({ workerId }) => workerId === member.id));
}

export function isHazardLinked({ hazardLinks }: DocumentDetails, hazardId: string, methodStepId: string): boolean {
  return hazardLinks.some((link) => link.hazardId === hazardId && link.methodStepId === methodStepId);
}
