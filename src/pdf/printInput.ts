import type { Company } from '@/domain/company';
import { formatOptionalDate, type CalendarDate } from '@/domain/dates';
import type { DocumentContent } from '@/domain/documents';

export interface PrintInput {
  content: DocumentContent;
  company: Company;
  /** The day of generation, on which expiry is judged. */
  today: CalendarDate;
  /** A `data:` URI, or null when the logo is absent or unreadable. */
  logoUri: string | null;
  /** `data:` URIs by attachment ID. An unreadable photo has no entry. */
  photoUris: Map<string, string>;
}

/** Returns `date` in the company's format, or an empty string for null. */
export function formatDate({ company }: PrintInput, date: CalendarDate | null): string {
  return formatOptionalDate(date, company.dateFormat);
}
