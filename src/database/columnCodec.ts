import type { SqlValue } from '@/platform/storage';

// SQLite has no boolean or JSON type, so the driver decodes by column name. A name has one type in every table.
const BOOLEAN_COLUMNS = new Set([
  'acknowledged',
  'actionDone',
  'allowsOrphanCleanup',
  'archived',
  'builtIn',
  'hasSuggestedText',
  'hidden',
  'includeEvidence',
  'includePdf',
  'notApplicable',
]);

const JSON_COLUMNS = new Set([
  'atRisk',
  'categories',
  'content',
  'controlTypes',
  'customPpe',
  'exposureRoutes',
  'ghsClasses',
  'highRiskWork',
  'ppe',
  'previousJobTerms',
]);

export function encodeParameter(value: unknown): SqlValue {
  if (value === null || value === undefined) return null;
  if (typeof value === 'number') return value;
  if (typeof value === 'boolean') return Number(value);
  // The native library truncates text at the first NUL when it reads it back.
  if (typeof value === 'string') return value.replaceAll('\0', '');
  return JSON.stringify(value);
}

/** Decodes the boolean and JSON columns of `rows` in place. */
export function decodeRows(rows: Record<string, unknown>[]): void {
  for (const column of Object.keys(rows[0] ?? {})) {
    if (BOOLEAN_COLUMNS.has(column)) {
      for (const row of rows) row[column] = row[column] === 1;
    } else if (JSON_COLUMNS.has(column)) {
      for (const row of rows) row[column] = JSON.parse(String(row[column]));
    }
  }
}
