import { z } from 'zod/v3';

import { createKeyListSchema } from './schemas';
import { EXPOSURE_ROUTE_LABELS, GHS_CLASS_LABELS } from './substances';

export const substanceFormSchema = z.object({
  product: z.string().trim().min(1, 'Enter the product’s name.'),
  usage: z.string().trim(),
  ghsClasses: createKeyListSchema(GHS_CLASS_LABELS),
  exposureRoutes: createKeyListSchema(EXPOSURE_ROUTE_LABELS),
  controls: z.string().trim(),
  firstAid: z.string().trim(),
  sdsAttachmentId: z.string().nullable(),
});
export type SubstanceValues = z.infer<typeof substanceFormSchema>;
