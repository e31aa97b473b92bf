import type { SectionEntry } from '@/domain/sections';
import { joinText } from '@/domain/text';

import type { ServiceContext } from '../context';
import { editContent } from '../transactions';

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
