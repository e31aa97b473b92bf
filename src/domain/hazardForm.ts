import { z } from 'zod';

import { getKeys } from './collections';
import { CONTROL_TYPE_LABELS, HAZARD_CATEGORY_LABELS, type HazardText } from './hazards';
import { PPE_LABELS } from './ppe';

const MAX_TITLE_LENGTH = 120;

export const hazardFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Enter a title for the hazard.')
    .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`),
  category: z.enum(getKeys(HAZARD_CATEGORY_LABELS)),
  harm: z.string().trim(),
  atRisk: z.array(z.string()),
  controls: z.string().trim(),
  controlTypes: z.array(z.enum(getKeys(CONTROL_TYPE_LABELS))),
  ppe: z.array(z.enum(getKeys(PPE_LABELS))),
  synonyms: z.string().trim(),
}) satisfies z.ZodType<HazardText>;
