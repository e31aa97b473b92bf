import { getCompany } from '@/database/company';
import type { Company } from '@/domain/company';
import { refPrefixSchema } from '@/domain/companyForms';
import { RuleError } from '@/domain/errors';
import type { PickedFile } from '@/platform/media';
import type { ServiceContext } from '@/services/context';
import { releaseFiles } from '@/services/files/fileCleanup';
import { importLogo } from '@/services/files/importFile';
import { writeRecords } from '@/services/transactions';

/** The fields that need no rule of their own. */
export type CompanyFields = Omit<Company, 'logoPath' | 'refPrefix'>;

/** Returns the company as it was before `changes`. */
function writeCompany(context: ServiceContext, changes: Partial<Company>): Promise<Company> {
  return writeRecords(context, async (transaction) => {
    const previousCompany = await getCompany(transaction);
    await transaction.updateTable('company').set(changes).execute();
    return previousCompany;
  });
}

export async function updateCompany(context: ServiceContext, changes: Partial<CompanyFields>): Promise<void> {
  await writeCompany(context, changes);
}

/** Existing documents and their revisions keep the prefix that they were created with. */
export async function setRefPrefix(context: ServiceContext, text: string): Promise<void> {
  const result = refPrefixSchema.safeParse(text);
  if (!result.success) {
    throw new RuleError(`Invalid refPrefix=${JSON.stringify(text)}`, result.error.issues[0]?.message ?? '');
  }
  await writeCompany(context, { refPrefix: result.data });
}

async function setLogoPath(context: ServiceContext, logoPath: string | null): Promise<void> {
  const previousCompany = await writeCompany(context, { logoPath });
  if (previousCompany.logoPath !== null) await releaseFiles(context, [previousCompany.logoPath]);
}

/** A failure keeps the current logo and leaves no new file. */
export async function replaceLogo(context: ServiceContext, pickedFile: PickedFile): Promise<void> {
  const { filePath } = await importLogo(context, pickedFile);
  try {
    await setLogoPath(context, filePath);
  } catch (error) {
    await releaseFiles(context, [filePath]);
    throw error;
  }
}

export function removeLogo(context: ServiceContext): Promise<void> {
  return setLogoPath(context, null);
}
