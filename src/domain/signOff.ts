import type { CalendarDate, Timestamp } from './dates';

/** The document fields of each sign-off role, in sign-off order. */
export const SIGN_OFF_ROLES = {
  author: { label: 'Author', nameField: 'authorName', roleField: 'authorRole', dateField: 'authoredOn' },
  reviewer: { label: 'Reviewer', nameField: 'reviewerName', roleField: 'reviewerRole', dateField: 'reviewedOn' },
  approver: { label: 'Approver', nameField: 'approverName', roleField: 'approverRole', dateField: 'approvedOn' },
} as const;
export type SignOffRole = keyof typeof SIGN_OFF_ROLES;

export interface SignOffFields {
  authorName: string;
  authorRole: string;
  authoredOn: CalendarDate | null;
  reviewerName: string;
  reviewerRole: string;
  reviewedOn: CalendarDate | null;
  approverName: string;
  approverRole: string;
  approvedOn: CalendarDate | null;
}

/** The coordinate space of every signature. A signature is SVG path data within it. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 } as const;

export interface Signature {
  documentId: string;
  role: SignOffRole;
  signerName: string;
  signaturePath: string;
  signedAt: Timestamp;
  version: number;
}

export interface Briefing {
  documentId: string;
  id: string;
  workerId: string;
  /** The worker's name on the day of the briefing. */
  attendeeName: string;
  briefedOn: CalendarDate;
  briefedBy: string;
  acknowledged: boolean;
  signaturePath: string | null;
  signedAt: Timestamp | null;
}
