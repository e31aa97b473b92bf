import { getDocumentContent } from '@/database/documentContent';
import { buildTemplateContent } from '@/domain/savedTemplateContent';

import { getTimestamp, type ServiceContext } from '../context';
import { writeRecords } from '../transactions';

export function saveAsTemplate(context: ServiceContext, documentId: string, name: string): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const content = buildTemplateContent(await getDocumentContent(transaction, documentId));
    await transaction
      .insertInto('savedTemplates')
      .values({ id: context.generateId(), name, content, createdAt: getTimestamp(context) })
      .execute();
  });
}

export function renameSavedTemplate(context: ServiceContext, templateId: string, name: string): Promise<void> {
  return writeRecords(context, async (transaction) => {
    await transaction.updateTable('savedTemplates').set({ name }).where('id', '=', templateId).execute();
  });
}

export function deleteSavedTemplate(context: ServiceContext, templateId: string): Promise<void> {
  return writeRecords(context, async (transaction) => {
    await transaction.deleteFrom('savedTemplates').where('id', '=', templateId).execute();
  });
}
