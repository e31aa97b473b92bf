import type { Kysely } from 'kysely';

import type { Company } from '@/domain/company';
import type { Timestamp } from '@/domain/dates';
import type { SafetyDocument } from '@/domain/documents';
import type { Attachment, SharePreset } from '@/domain/files';
import type { HazardEntry, HazardStepLink, HazardTemplate } from '@/domain/hazards';
import type { MethodStep, SectionEntry } from '@/domain/sections';
import type { Briefing, Signature } from '@/domain/signOff';
import type { Substance } from '@/domain/substances';
import type { SavedTemplate } from '@/domain/templates';
import type { CrewMember, EvidenceItem, Worker } from '@/domain/workforce';

export interface AppState {
  /** The highest sequence ever assigned. It only increases. */
  lastSequence: number;
  /** False when the database was created beside stored files, which an earlier database may refer to. */
  allowsOrphanCleanup: boolean;
  lastExportedAt: Timestamp | null;
  /** The time of the first write since the last export. */
  unexportedSince: Timestamp | null;
  /** Increases with every write, so that an export can tell whether its snapshot is still current. */
  writeCount: number;
}

/** What the versions of one document share. */
export interface DocumentSeries {
  sequence: number;
  refPrefix: string;
  /** The highest version ever approved, including a deleted one. Zero before the first approval. */
  lastIssuedVersion: number;
}

/** The output of `normalizeSearchText`. */
interface Searchable {
  searchText: string;
}

/** Row types as the driver returns them, with boolean and JSON columns decoded. */
export interface Tables {
  appState: AppState & { id: 1 };
  company: Company & { id: 1 };
  workers: Worker & Searchable;
  evidenceItems: EvidenceItem;
  hazardTemplates: HazardTemplate;
  savedTemplates: SavedTemplate;
  sharePresets: SharePreset;
  documentSeries: DocumentSeries;
  documents: SafetyDocument & Searchable;
  sectionEntries: SectionEntry;
  methodSteps: MethodStep;
  hazardEntries: HazardEntry;
  hazardStepLinks: HazardStepLink;
  documentWorkers: { documentId: string; workerId: string };
  documentEvidence: { documentId: string; workerId: string; evidenceId: string };
  workerSnapshots: CrewMember & { documentId: string };
  evidenceSnapshots: EvidenceItem & { documentId: string };
  attachments: Attachment;
  substances: Substance;
  signatures: Signature;
  briefings: Briefing;
}

interface Views {
  /** One row for each reference to a stored file. */
  referencedFiles: { path: string };
}

export type Schema = Tables & Views;

/** The open database, or a transaction on it. */
export type Database = Kysely<Schema>;

/** The part of an ordered result that a read returns. */
export interface Page {
  offset: number;
  limit: number;
}
