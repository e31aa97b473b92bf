import { getDocument, getDocumentSearchText, updateDocumentRow } from '@/database/documents';
import type { CalendarDate } from '@/domain/dates';
import type { ContentFields } from '@/domain/documents';
import type { SectionEntry, SectionKey } from '@/domain/sections';
import { joinText } from '@/domain/text';

import type { ServiceContext } from '../context';
import { editContent, writeDocument } from '../transactions';

/** The supervisor is set through `setSupervisor`, which also adds them to the crew. */
export type EditableFields = Omit<ContentFields, 'supervisorWorkerId'>;

export function updateContentFields(
  context: ServiceContext,
  documentId: string,
  changes: Partial<EditableFields>,
): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    const searchText = getDocumentSearchText({ ...(await getDocument(transaction, documentId)), ...changes });
    await updateDocumentRow(transaction, documentId, { ...changes, searchText });
  });
}

export function updateSection(
  context: ServiceContext,
  documentId: string,
  sectionKey: SectionKey,
  changes: Partial<Pick<SectionEntry, 'body' | 'notApplicable'>>,
): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    await transaction
      .updateTable('sectionEntries')
      .set(changes)
      .where('documentId', '=', documentId)
      .where('sectionKey', '=', sectionKey)
      .execute();
  });
}

/** Allowed on an Approved version too. */
export function setGivenToContractorDate(
  context: ServiceContext,
  documentId: string,
  givenToContractorOn: CalendarDate | null,
): Promise<void> {
  return writeDocument(context, documentId, (transaction) =>
    updateDocumentRow(transaction, documentId, { givenToContractorOn }),
  );
}

/** Appends `line` to the stored text, unless that text already contains it. */
export function appendSectionLine(
  context: ServiceContext,
  { documentId, sectionKey }: Pick<SectionEntry, 'documentId' | 'sectionKey'>,
  line: string,
): Promise<void> {
  return editContent(context, documentId, async (transaction) => {
    const { body } = await transaction
      .selectFrom('sectionEntries')
      .select('body')
      .where('documentId', '=', documentId)
      .where('sectionKey', '=', sectionKey)
      .executeTakeFirstOrThrow();
    if (body.includes(line)) return;
    await transaction
      .updateTable('sectionEntries')
      .set({ body: joinText([body.trimEnd(), line], '\n') })
      .where('documentId', '=', documentId)
      .where('sectionKey', '=', sectionKey)
      .execute();
  });
}
