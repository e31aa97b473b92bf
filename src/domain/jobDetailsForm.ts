import { z } from 'zod';

import { getKeys } from './collections';
import { DOCUMENT_TYPE_LABELS } from './documents';
import type { JobDetails } from './drafts';

const MAX_LINE_LENGTH = 200;

const lineSchema = z.string().trim().max(MAX_LINE_LENGTH, `Use ${MAX_LINE_LENGTH} characters or fewer.`);

/** Only the title is required. Submitting for review asks for the project name. */
export const jobDetailsSchema = z.object({
  type: z.enum(getKeys(DOCUMENT_TYPE_LABELS)),
  title: lineSchema.min(1, 'Enter a title.'),
  projectName: lineSchema,
  siteAddress: lineSchema,
  client: lineSchema,
  startDate: z.iso.date('Choose a start date.'),
}) satisfies z.ZodType<JobDetails>;
