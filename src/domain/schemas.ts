import { z } from 'zod/v3';

export const calendarDateSchema = z.string().date('Choose a date.');
export const timestampSchema = z.string().datetime();
export const integerSchema = z.number().int().safe();

/** Accepts any key of the label table `labels`. */
export function createKeySchema<Key extends string>(labels: Readonly<Record<Key, unknown>>) {
  return z.custom<Key>((value) => typeof value === 'string' && Object.hasOwn(labels, value));
}

export function createKeyListSchema<Key extends string>(labels: Readonly<Record<Key, unknown>>) {
  return z.array(createKeySchema(labels));
}

/** A trimmed single-line form field. */
export function createLineSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}
