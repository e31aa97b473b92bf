import { getDocument, updateDocumentRow } from '@/database/documents';
import type { Database } from '@/database/schema';
import { deleteSignatures } from '@/database/signatures';
import { getKeys } from '@/domain/collections';
import { RuleError } from '@/domain/errors';
import { SIGN_OFF_ROLES, type SignOffFields, type SignOffRole } from '@/domain/signOff';
import { isBlank } from '@/domain/text';

import { getTimestamp, getToday, type ServiceContext } from '../context';
import { writeDocument } from '../transactions';

/** Allowed until approval. A changed name clears that person's signature. */
export function updateSignOffFields(
  context: ServiceContext,
  documentId: string,
  changes: Partial<SignOffFields>,
): Promise<void> {
  return writeDocument(context, documentId, async (transaction) => {
    const previous = await getDocument(transaction, documentId);
    await updateDocumentRow(transaction, documentId, changes);
    for (const role of getKeys(SIGN_OFF_ROLES)) {
      const { nameField } = SIGN_OFF_ROLES[role];
      const name = changes[nameField] ?? previous[nameField];
      if (name.trim() !== previous[nameField].trim()) await deleteSignatures(transaction, documentId, [role]);
    }
  });
}

/** Returns the name entered for `role`. Throws `RuleError` when it is blank. */
async function requireSignerName(database: Database, documentId: string, role: SignOffRole): Promise<string> {
  const { label, nameField } = SIGN_OFF_ROLES[role];
  const name = (await getDocument(database, documentId))[nameField];
  if (isBlank(name)) {
    throw new RuleError(
      `Cannot sign with a blank ${nameField}`,
      `Add the ${label.toLowerCase()}’s name before signing.`,
    );
  }
  return name.trim();
}

/** Stores the signature under the name entered for `role`, and dates the role today unless it has a date. */
export function signDocument(
  context: ServiceContext,
  documentId: string,
  role: SignOffRole,
  signaturePath: string,
): Promise<void> {
  return writeDocument(context, documentId, async (transaction) => {
    const { dateField } = SIGN_OFF_ROLES[role];
    const signerName = await requireSignerName(transaction, documentId, role);
    const { version, [dateField]: date } = await getDocument(transaction, documentId);
    await transaction
      .insertInto('signatures')
      .orReplace()
      .values({
        documentId,
        role,
        signerName,
        signaturePath,
        signedAt: getTimestamp(context),
        version,
      })
      .execute();
    await updateDocumentRow(transaction, documentId, { [dateField]: date ?? getToday(context) });
  });
}

export function removeSignature(context: ServiceContext, documentId: string, role: SignOffRole): Promise<void> {
  return writeDocument(context, documentId, (transaction) => deleteSignatures(transaction, documentId, [role]));
}
