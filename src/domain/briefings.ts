import { getSupervisor, type DocumentDetails, type DocumentStatus } from './documents';
import type { Briefing } from './signOff';
import type { CrewMember } from './workforce';

export type Attendee = Pick<CrewMember, 'id' | 'name'>;

export type BriefingValues = Pick<Briefing, 'briefedOn' | 'briefedBy' | 'acknowledged'>;

export function canEditBriefings(status: DocumentStatus): boolean {
  return status === 'Draft' || status === 'Approved';
}

/** Returns the crew members who have no row in this version's communication record. */
export function getUnlistedCrew({ crew, briefings }: Pick<DocumentDetails, 'crew' | 'briefings'>): CrewMember[] {
  return crew.filter((member) => !briefings.some((row) => row.workerId === member.id));
}

/** Returns the crew members who have not acknowledged a briefing on this version. */
export function getUnbriefedCrew({ crew, briefings }: Pick<DocumentDetails, 'crew' | 'briefings'>): CrewMember[] {
  return crew.filter((member) => !briefings.some((row) => row.workerId === member.id && row.acknowledged));
}

/** Suggests who gives a briefing: whoever gave the last one, or else the supervisor, or else the author. */
export function getDefaultBriefer(details: DocumentDetails): string {
  return details.briefings.at(-1)?.briefedBy || getSupervisor(details)?.name || details.document.authorName;
}
