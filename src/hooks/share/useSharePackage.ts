import { useOverlay } from '@/components/overlay/useOverlay';
import type { DocumentDetails } from '@/domain/documents';
import { getSelectedFiles, type PackageFormat, type PackageSelection } from '@/domain/sharePackage';
import { formatBulletList, formatCount } from '@/domain/text';
import { SKIP_REASON_LABELS } from '@/services/pdf/mergePdfFiles';
import type { ProgressOptions } from '@/services/progress';
import { buildSharePackage, type SharePackage } from '@/services/share/buildSharePackage';

import { useAction, type Action } from '../useAction';
import { useCompany } from '../useCompany';
import { useDeviceServices } from '../useDeviceServices';
import { useConfirmAvailableFiles } from './useConfirmAvailableFiles';
import { useRunExport } from './useRunExport';

const EXPORT_TITLES = { progressTitle: 'Preparing the package', errorTitle: 'Could not prepare the package' };

export function useSharePackage(
  details: DocumentDetails,
  getPdfPath: (options: ProgressOptions) => Promise<string>,
): Action<[PackageSelection, PackageFormat]> {
  const services = useDeviceServices();
  const { paperSize } = useCompany();
  const { confirm } = useOverlay();
  const confirmAvailableFiles = useConfirmAvailableFiles();
  const runExport = useRunExport();

  async function confirmUnappendedFiles({ unappendedFiles }: SharePackage): Promise<boolean> {
    if (unappendedFiles.length === 0) return true;
    const descriptions = unappendedFiles.map(({ title, reason }) => `${title}. ${SKIP_REASON_LABELS[reason]}.`);
    return confirm({
      title: `${formatCount(unappendedFiles.length, 'file')} will be sent separately`,
      message: `Not added to the PDF:\n${formatBulletList(descriptions)}`,
      confirmLabel: 'Share all',
    });
  }

  return useAction('Could not share', async (selection, format) => {
    const files = await confirmAvailableFiles(getSelectedFiles(selection, details), selection);
    if (!files) return;

    const sharePackage = await runExport(EXPORT_TITLES, async (options) => {
      const pdfPath = selection.includePdf ? await getPdfPath(options) : null;
      return buildSharePackage(services, { document: details.document, pdfPath, files, format, paperSize }, options);
    });
    if (sharePackage && (await confirmUnappendedFiles(sharePackage))) {
      await services.shareSheet.shareFiles(sharePackage.files);
    }
  });
}
