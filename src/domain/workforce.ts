import { addCalendarDays, type CalendarDate } from './dates';
import type { StoredFile } from './files';

export interface Worker {
  id: string;
  name: string;
  trade: string;
  employer: string;
  phone: string;
  notes: string;
  archived: boolean;
}

/** A worker as a document shows them: the current record, or the snapshot taken at approval. */
export type CrewMember = Pick<Worker, 'id' | 'name' | 'trade' | 'employer' | 'phone'>;

export const EVIDENCE_KIND_LABELS = {
  TradeCard: 'Trade card',
  Qualification: 'Qualification',
  Licence: 'Licence',
  Certificate: 'Certificate',
  Training: 'Training',
  Other: 'Other',
} as const;
export type EvidenceKind = keyof typeof EVIDENCE_KIND_LABELS;

export interface EvidenceItem extends StoredFile {
  id: string;
  workerId: string;
  kind: EvidenceKind;
  title: string;
  number: string;
  issuedOn: CalendarDate | null;
  expiresOn: CalendarDate | null;
}

export const EXPIRY_WARNING_DAYS = 30;

export type ExpiryStatus = 'expired' | 'expiring' | 'valid';

/** Evidence that expires today is expiring, not expired. */
export function getExpiryStatus(expiresOn: CalendarDate | null, today: CalendarDate): ExpiryStatus {
  if (expiresOn === null) return 'valid';
  if (expiresOn < today) return 'expired';
  return expiresOn <= addCalendarDays(today, EXPIRY_WARNING_DAYS) ? 'expiring' : 'valid';
}

export function filterExpiredEvidence(evidence: readonly EvidenceItem[], today: CalendarDate): EvidenceItem[] {
  return evidence.filter((item) => getExpiryStatus(item.expiresOn, today) === 'expired');
}
