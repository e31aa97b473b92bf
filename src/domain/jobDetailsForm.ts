import { z } from 'zod/v3';

import { DOCUMENT_TYPE_LABELS } from './documents';
import type { JobDetails } from './drafts';
import { calendarDateSchema, createKeySchema, createLineSchema } from './schemas';

const MAX_LINE_LENGTH = 200;

const lineSchema = createLineSchema(MAX_LINE_LENGTH);

/** Only the title is required. Submitting for review asks for the project name. */
export const jobDetailsSchema = z.object({
  type: createKeySchema(DOCUMENT_TYPE_LABELS),
  title: lineSchema.min(1, 'Enter a title.'),
  projectName: lineSchema,
  siteAddress: lineSchema,
  client: lineSchema,
  startDate: calendarDateSchema,
}) satisfies z.ZodType<JobDetails>;
