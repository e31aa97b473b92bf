import { getKeys } from './collections';
import type { CalendarDate } from './dates';
import { getWorkerName, orderEvidenceByWorker, type DocumentDetails } from './documents';
import {
  ATTACHMENT_CATEGORY_LABELS,
  formatFileSize,
  sumSizeBytes,
  type AttachmentCategory,
  type SharePreset,
  type StoredFile,
} from './files';
import { formatCount, joinText } from './text';
import { filterExpiredEvidence, type EvidenceItem } from './workforce';

export const LARGE_PACKAGE_SIZE_BYTES = 100 * 1024 * 1024;

export type PackageFormat = 'files' | 'zip' | 'pdf';

/** A stored file and the name that its recipient sees. */
export interface SharedFile extends Pick<StoredFile, 'filePath' | 'mime'> {
  title: string;
}

export interface PackageSelection {
  includePdf: boolean;
  evidenceIds: string[];
  categories: AttachmentCategory[];
}

export type PresetRule = Omit<SharePreset, 'id' | 'name'>;

type PackageSource = Pick<DocumentDetails, 'crew' | 'evidence' | 'attachments'>;

const ATTACHMENT_CATEGORIES = getKeys(ATTACHMENT_CATEGORY_LABELS);

export const FULL_PRESET: SharePreset = {
  id: 'full',
  name: 'Full',
  includePdf: true,
  includeEvidence: true,
  categories: ATTACHMENT_CATEGORIES,
};

export const BUILT_IN_PRESETS: SharePreset[] = [
  FULL_PRESET,
  { id: 'evidence', name: 'Evidence only', includePdf: false, includeEvidence: true, categories: [] },
  { id: 'chemical', name: 'Chemical only', includePdf: false, includeEvidence: false, categories: ['COSHH', 'SDS'] },
];

/** Tells a recipient what a file called "SCAN" is. */
const FILE_NAME_PREFIXES: Record<AttachmentCategory, string> = {
  PAT: 'PAT',
  COSHH: 'COSHH',
  SDS: 'SDS',
  Image: 'Image',
  Other: '',
};

export function applyPreset(preset: PresetRule, { evidence }: PackageSource): PackageSelection {
  return {
    includePdf: preset.includePdf,
    evidenceIds: preset.includeEvidence ? evidence.map(({ id }) => id) : [],
    categories: preset.categories,
  };
}

/**
 * A preset applies to every document, so it holds all linked evidence or none. It keeps only the categories that have
 * a checkbox, so that it never sends a kind of file that the user did not see selected.
 */
export function createPresetRule(selection: PackageSelection, source: PackageSource): PresetRule {
  return {
    includePdf: selection.includePdf,
    includeEvidence: getSelectedEvidence(selection, source).length > 0,
    categories: groupAttachments(source)
      .map(({ category }) => category)
      .filter((category) => selection.categories.includes(category)),
  };
}

export function describePresetRule({ includePdf, includeEvidence, categories }: PresetRule): string {
  const categoryLabels = categories.map((category) => ATTACHMENT_CATEGORY_LABELS[category]);
  return joinText([includePdf && 'Document PDF', includeEvidence && 'All linked evidence', ...categoryLabels]);
}

/** Returns the categories that have attachments, in display order. */
export function groupAttachments({ attachments }: PackageSource) {
  return ATTACHMENT_CATEGORIES.map((category) => ({
    category,
    attachments: attachments.filter((attachment) => attachment.category === category),
  })).filter((group) => group.attachments.length > 0);
}

function getSelectedEvidence({ evidenceIds }: PackageSelection, source: PackageSource): EvidenceItem[] {
  return orderEvidenceByWorker(source).filter(({ id }) => evidenceIds.includes(id));
}

/** Returns the selected evidence and attachments in package order, titled for the recipient. */
export function getSelectedFiles(selection: PackageSelection, source: PackageSource): (SharedFile & StoredFile)[] {
  const evidence = getSelectedEvidence(selection, source).map((item) => ({
    ...item,
    title: joinText([getWorkerName(item, source), item.title], ' - '),
  }));
  const attachments = groupAttachments(source)
    .filter(({ category }) => selection.categories.includes(category))
    .flatMap((group) => group.attachments)
    .map((item) => ({ ...item, title: joinText([FILE_NAME_PREFIXES[item.category], item.title], ' - ') }));
  return [...evidence, ...attachments];
}

/** Returns null when none of the linked `evidence` has expired. */
export function getPdfExpiryWarning(evidence: readonly EvidenceItem[], today: CalendarDate): string | null {
  const expiredCount = filterExpiredEvidence(evidence, today).length;
  return expiredCount > 0 ? `The PDF marks ${formatCount(expiredCount, 'linked record')} as expired.` : null;
}

/** Returns null when the recipient will see no expired evidence, either as a file or listed in the PDF. */
export function getPackageExpiryWarning(
  selection: PackageSelection,
  source: PackageSource,
  today: CalendarDate,
): string | null {
  const expiredCount = filterExpiredEvidence(getSelectedEvidence(selection, source), today).length;
  if (expiredCount > 0) return `This package includes ${formatCount(expiredCount, 'expired record')}.`;
  return selection.includePdf ? getPdfExpiryWarning(source.evidence, today) : null;
}

/** Returns, for example, "11 pages · 240 KB". */
export function describePdf({ pageCount, sizeBytes }: { pageCount: number; sizeBytes: number }): string {
  return joinText([formatCount(pageCount, 'page'), formatFileSize(sizeBytes)]);
}

export interface PackageTotals {
  fileCount: number;
  sizeBytes: number;
  /** True while `sizeBytes` leaves out a selected PDF that has not been generated. */
  isPdfSizeUnknown: boolean;
}

export function calculatePackageTotals(
  selection: PackageSelection,
  source: PackageSource,
  pdfSizeBytes: number | undefined,
): PackageTotals {
  const pdfFiles = selection.includePdf ? [{ sizeBytes: pdfSizeBytes ?? 0 }] : [];
  const files = [...pdfFiles, ...getSelectedFiles(selection, source)];
  return {
    fileCount: files.length,
    sizeBytes: sumSizeBytes(files),
    isPdfSizeUnknown: selection.includePdf && pdfSizeBytes === undefined,
  };
}
