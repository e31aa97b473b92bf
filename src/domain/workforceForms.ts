import { z } from 'zod/v3';

import type { StoredFile } from './files';
import { calendarDateSchema, createKeySchema, createLineSchema } from './schemas';
import { EVIDENCE_KIND_LABELS, type EvidenceItem } from './workforce';

const MAX_LINE_LENGTH = 120;

const lineSchema = createLineSchema(MAX_LINE_LENGTH);

/** Returns the first number in `phone` as a `tel:` URL, or null when it has too few digits to dial. */
export function getPhoneUrl(phone: string): string | null {
  // In "+44 (0)20 7946 0000", the bracketed trunk prefix is not dialled.
  const [number = ''] = phone.replace(/(\+\d+\s*)\(0\)/, '$1').match(/\+?\d[\d\s().\-–]*/) ?? [];
  const dialString = number.replace(/[^+\d]/g, '');
  return /\d{3}/.test(dialString) ? `tel:${dialString}` : null;
}

export const workerFormSchema = z.object({
  name: lineSchema.min(1, 'Enter the worker’s name.'),
  trade: lineSchema,
  employer: lineSchema,
  phone: lineSchema.refine((phone) => phone === '' || getPhoneUrl(phone) !== null, 'Enter a phone number in digits.'),
  notes: z.string().trim(),
});
export type WorkerValues = z.infer<typeof workerFormSchema>;

export const EMPTY_WORKER_VALUES: WorkerValues = { name: '', trade: '', employer: '', phone: '', notes: '' };

/** The evidence form's fields except the file, with no rule that a half-filled form could break. */
const evidenceDraftSchema = z.object({
  kind: createKeySchema(EVIDENCE_KIND_LABELS),
  title: z.string(),
  number: z.string(),
  issuedOn: calendarDateSchema.nullable(),
  expiresOn: calendarDateSchema.nullable(),
});

export const evidenceFormSchema = evidenceDraftSchema
  .extend({
    title: lineSchema.min(1, 'Enter a title.'),
    number: lineSchema,
    file: z.custom<StoredFile | null>().refine((file) => file !== null, 'Add a photo or a file of this record.'),
  })
  .refine(({ issuedOn, expiresOn }) => issuedOn === null || expiresOn === null || expiresOn >= issuedOn, {
    path: ['expiresOn'],
    message: 'The expiry date cannot be before the issue date.',
  });
export type EvidenceFormInput = z.input<typeof evidenceFormSchema>;
export type EvidenceValues = z.output<typeof evidenceFormSchema>;

/** Returns the starting values for editing `item`, or for new evidence when it is null. */
export function getEvidenceFormInput(item: EvidenceItem | null): EvidenceFormInput {
  if (!item) return { kind: 'TradeCard', title: '', number: '', issuedOn: null, expiresOn: null, file: null };
  const { kind, title, number, issuedOn, expiresOn, filePath, mime, sizeBytes, thumbnailPath } = item;
  return { kind, title, number, issuedOn, expiresOn, file: { filePath, mime, sizeBytes, thumbnailPath } };
}

const interruptedFormSchema = z.object({
  params: z.object({ workerId: z.string(), evidenceId: z.string().optional() }),
  draft: evidenceDraftSchema,
});
export type InterruptedForm = z.infer<typeof interruptedFormSchema>;

/** Returns null for a missing or malformed value, which must not stop the app from starting. */
export function parseInterruptedForm(storedValue: string | null): InterruptedForm | null {
  if (storedValue === null) return null;
  try {
    return interruptedFormSchema.parse(JSON.parse(storedValue));
  } catch {
    return null;
  }
}
