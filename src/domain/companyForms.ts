import { z } from 'zod/v3';

import { workerFormSchema } from './workforceForms';

const MAX_REF_PREFIX_LENGTH = 12;

/** The prefix appears in file names and is read out over the phone, so it has no spaces or symbols. */
export const refPrefixSchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1, 'Enter a prefix, such as your company’s initials.')
  .max(MAX_REF_PREFIX_LENGTH, `Use ${MAX_REF_PREFIX_LENGTH} characters or fewer.`)
  .regex(/^[\p{L}\p{N}]+(-[\p{L}\p{N}]+)*$/u, 'Use letters and numbers, with hyphens only between them.');

const emailSchema = z
  .string()
  .trim()
  .refine(
    (email) => email === '' || /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email),
    'Enter a full address, such as office@example.com.',
  );

export type CompanyTextKey = 'name' | 'address' | 'phone' | 'email' | 'regNo';

const COMPANY_TEXT_SCHEMAS: Partial<Record<CompanyTextKey, z.ZodType>> = {
  phone: workerFormSchema.shape.phone,
  email: emailSchema,
};

/** These fields are only printed, so an error is advice and the text is stored regardless. */
export function getCompanyTextError(field: CompanyTextKey, text: string): string | undefined {
  return COMPANY_TEXT_SCHEMAS[field]?.safeParse(text).error?.issues[0]?.message;
}
