import { isHazardLinked, type DocumentDetails } from '@/domain/documents';
import { filterHazards, type HazardEntry } from '@/domain/hazards';
import type { MethodStep } from '@/domain/sections';

import { useHazards } from '../documents/documentQueries';

const selectApplicable = (hazards: HazardEntry[]) => filterHazards(hazards, 'Applicable');

export function useApplicableHazards(documentId: string) {
  return useHazards(documentId, selectApplicable);
}

/** Returns the titles of the Applicable hazards that are linked to `step`. */
export function useLinkedHazardTitles(details: DocumentDetails, step: MethodStep): string[] {
  const { data: hazards = [] } = useApplicableHazards(step.documentId);
  return hazards.filter((hazard) => isHazardLinked(details, hazard.id, step.id)).map((hazard) => hazard.title);
}
