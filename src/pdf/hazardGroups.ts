import { groupBy } from '@/domain/collections';
import { getVisibleSteps, type DocumentContent } from '@/domain/documents';
import { groupHazardsByCategory } from '@/domain/hazardList';
import { filterHazards, HAZARD_CATEGORY_LABELS, type HazardEntry } from '@/domain/hazards';
import { splitLines } from '@/domain/text';

export interface NumberedHazard extends HazardEntry {
  /** "H1" for the first hazard of the risk table. */
  code: string;
}

export interface HazardGroup {
  title: string;
  /** Null for a category, or for the hazards that have no step. */
  methodStepId: string | null;
  /** The hazards that no earlier group has. Only these are printed in full. */
  hazards: NumberedHazard[];
  repeatedHazards: NumberedHazard[];
}

type UnnumberedGroup = Pick<HazardGroup, 'title' | 'methodStepId'> & { hazards: HazardEntry[] };

function groupByStep(content: DocumentContent, hazards: HazardEntry[]): UnnumberedGroup[] {
  const linksByStepId = groupBy(content.hazardLinks, (link) => link.methodStepId);
  return getVisibleSteps(content).map((step, index) => {
    const hazardIds = new Set(linksByStepId.get(step.id)?.map((link) => link.hazardId));
    return {
      title: `Step ${index + 1} · ${splitLines(step.description)[0]}`,
      methodStepId: step.id,
      hazards: hazards.filter((hazard) => hazardIds.has(hazard.id)),
    };
  });
}

function groupByCategory(hazards: HazardEntry[]): UnnumberedGroup[] {
  return groupHazardsByCategory(hazards).map((group) => ({
    title: HAZARD_CATEGORY_LABELS[group.category],
    methodStepId: null,
    hazards: group.hazards,
  }));
}

function numberHazards(groups: UnnumberedGroup[]): HazardGroup[] {
  const numberedHazards = new Map<string, NumberedHazard>();
  return groups.map((group) => {
    const repeatedHazards = group.hazards.flatMap((hazard) => numberedHazards.get(hazard.id) ?? []);
    const hazards = group.hazards
      .filter((hazard) => !numberedHazards.has(hazard.id))
      .map((hazard, index) => ({ ...hazard, code: `H${numberedHazards.size + index + 1}` }));
    for (const hazard of hazards) numberedHazards.set(hazard.id, hazard);
    return { ...group, hazards, repeatedHazards };
  });
}

/** Groups the applicable hazards by method step when any is linked to one, otherwise by category. */
export function getHazardGroups(content: DocumentContent): HazardGroup[] {
  const hazards = filterHazards(content.hazards, 'Applicable');
  const stepGroups = groupByStep(content, hazards);
  const linkedHazards = new Set(stepGroups.flatMap((group) => group.hazards));
  const unlinkedHazards = hazards.filter((hazard) => !linkedHazards.has(hazard));
  const groups =
    linkedHazards.size > 0
      ? [...stepGroups, { title: 'General hazards', methodStepId: null, hazards: unlinkedHazards }]
      : groupByCategory(hazards);
  return numberHazards(groups.filter((group) => group.hazards.length > 0));
}
