import { z } from 'zod/v3';

import { CONTROL_TYPE_LABELS, HAZARD_CATEGORY_LABELS, type HazardText } from './hazards';
import { PPE_LABELS } from './ppe';
import { createKeyListSchema, createKeySchema, createLineSchema } from './schemas';

const MAX_TITLE_LENGTH = 120;

export const hazardFormSchema = z.object({
  title: createLineSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title for the hazard.'),
  category: createKeySchema(HAZARD_CATEGORY_LABELS),
  harm: z.string().trim(),
  atRisk: z.array(z.string()),
  controls: z.string().trim(),
  controlTypes: createKeyListSchema(CONTROL_TYPE_LABELS),
  ppe: createKeyListSchema(PPE_LABELS),
  synonyms: z.string().trim(),
}) satisfies z.ZodType<HazardText>;
