import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { parseCalendarDate, type CalendarDate, type Timestamp } from './dates';
import { AppError } from './errors';
import { FILES_DIRECTORY_NAME } from './files';
import { integerSchema, timestampSchema } from './schemas';

export const BACKUP_FORMAT = 'sitemethod-backup';
export const BACKUP_MIME = 'application/zip';
export const MANIFEST_FILE_NAME = 'manifest.json';
export const TABLES_DIRECTORY_NAME = 'tables';

export const BACKUP_LIMITS = {
  entryCount: 200_000,
  totalBytes: 64 * 1024 ** 3,
  /** The manifest and each page are read into memory, so no single entry of theirs may exceed this. */
  jsonBytes: 64 * 1024 ** 2,
};

export const storedPathSchema = z.string().regex(new RegExp(`^${FILES_DIRECTORY_NAME}/[A-Za-z0-9][\\w.-]{0,127}$`));

const digestShape = { sizeBytes: integerSchema.nonnegative(), sha256: z.string().regex(/^[0-9a-f]{64}$/) };
const pagePathSchema = z.string().regex(new RegExp(`^${TABLES_DIRECTORY_NAME}/\\w{1,64}-\\d{1,9}\\.json$`));

/** The fields that every schema version keeps, so that any app version can recognize a newer backup. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: integerSchema.positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestampSchema,
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()).min(1),
      rowCount: integerSchema.nonnegative(),
      pages: z.array(z.object({ path: pagePathSchema, ...digestShape })),
    }),
  ),
  files: z.array(z.object({ path: storedPathSchema, ...digestShape })),
  missingFiles: z.array(z.object({ path: storedPathSchema, name: z.string() })),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestTable = Manifest['tables'][number];
export type ManifestEntry = Manifest['files'][number];
export type MissingFile = Manifest['missingFiles'][number];

export function getManifestPages(manifest: Manifest): ManifestEntry[] {
  return manifest.tables.flatMap((table) => table.pages);
}

export const RECORD_COUNT_LABELS = {
  documentCount: 'Documents',
  workerCount: 'Workers',
  evidenceCount: 'Evidence',
  attachmentCount: 'Attachments',
  customHazardCount: 'Custom hazards',
  templateCount: 'Saved templates',
} as const;

export interface RecordSummary extends Record<keyof typeof RECORD_COUNT_LABELS, number> {
  companyName: string;
}

const REJECTION_MESSAGES = {
  NewerVersion: 'This backup was made by a newer version of SiteMethod. Update the app, then try again.',
  NotZip: 'This file is not a ZIP file. Choose the ZIP file that SiteMethod exported.',
  NotBackup: 'This ZIP file is not a SiteMethod backup. Look for a file whose name starts with “SiteMethod backup”.',
  RawCopy:
    'This is a raw copy of SiteMethod’s data, which the app cannot import. Keep it: an IT specialist may be able to recover records from it.',
  Truncated: 'This backup is incomplete. It may not have finished downloading. Copy it again, then try again.',
  Encrypted: 'This ZIP file has a password. Unzip it on a computer, then zip it again without one.',
  MissingEntry: 'A file is missing from this backup. Try the original export, or an earlier one.',
  AlteredEntry: 'A file in this backup is damaged or has been changed. Try the original export, or an earlier one.',
  InvalidRows: 'Some records in this backup are not valid. Try an earlier backup.',
  BrokenReferences:
    'Some records in this backup refer to others that are missing or do not match. Try an earlier backup.',
  UnsafePath: 'This ZIP file points to locations outside itself, so it is not safe to open.',
  UnsupportedDirectoryName: 'The folder in this ZIP file has #, ? or % in its name. Rename it, then zip it again.',
  TooManyEntries: 'This ZIP file holds more files than a SiteMethod backup can.',
  TooLarge: 'This ZIP file holds more data than a SiteMethod backup can.',
} as const;
type RejectionCode = keyof typeof REJECTION_MESSAGES;

/** An archive that cannot be imported. */
export class BackupError extends AppError {
  readonly code: RejectionCode;

  constructor(code: RejectionCode, message: string, options?: ErrorOptions) {
    super(message, `${REJECTION_MESSAGES[code]} Nothing on this phone has changed.`, options);
    this.code = code;
  }
}

const REMINDER_INTERVAL_DAYS = 30;

/** A dismissal postpones the reminder by another interval. */
export function isBackupReminderDue(
  unexportedSince: Timestamp | null,
  dismissedAt: Timestamp | null,
  today: CalendarDate,
): boolean {
  const hasIntervalPassed = (timestamp: Timestamp) =>
    differenceInCalendarDays(parseCalendarDate(today), parseISO(timestamp)) >= REMINDER_INTERVAL_DAYS;
  if (unexportedSince === null || !hasIntervalPassed(unexportedSince)) return false;
  return dismissedAt === null || hasIntervalPassed(dismissedAt);
}
