import { getKeys, getUniqueItems } from '@/domain/collections';
import type { HazardTemplate } from '@/domain/hazards';

import { BUILT_IN_HAZARDS } from './builtInHazards';

/** Returns the built-in hazards as library rows. */
export function getBuiltInHazardTemplates(): HazardTemplate[] {
  return getKeys(BUILT_IN_HAZARDS)
    .flatMap((category) => BUILT_IN_HAZARDS[category].map((hazard) => ({ ...hazard, category })))
    .map((hazard, sortIndex) => ({
      ...hazard,
      controls: hazard.controls.map(([, text]) => text).join('\n'),
      controlTypes: getUniqueItems(hazard.controls.map(([type]) => type)),
      synonyms: hazard.synonyms.join(' '),
      builtIn: true,
      hidden: false,
      sortIndex,
    }));
}
