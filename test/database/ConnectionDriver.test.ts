import { sql } from 'kysely';

import { getCompany } from '@/database/company';

import { createDraft, startTestServices } from '../support/services';

test('keeps a concurrent read out of a transaction that rolls back', async () => {
  const { database } = await startTestServices();
  let concurrentRead;
  const transactionResult = database.transaction().execute(async (transaction) => {
    await transaction.updateTable('company').set({ name: 'Uncommitted' }).execute();
    concurrentRead = getCompany(database);
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('Abort');
  });
  await expect(transactionResult).rejects.toThrow('Abort');
  expect((await concurrentRead).name).toBe('');
});

test('reports a full disk as DiskFull, not as a failed rollback', async () => {
  const context = await startTestServices();
  await sql`PRAGMA max_page_count = 1`.execute(context.database);
  await expect(createDraft(context)).rejects.toMatchObject({ code: 'DiskFull' });
});

test('drops a NUL character instead of the text after it', async () => {
  const { database } = await startTestServices();
  await database.updateTable('company').set({ name: 'Acme\0 Roofing' }).execute();
  expect((await getCompany(database)).name).toBe('Acme Roofing');
});
