import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import { createElement } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';
import { PdfSummary } from '@/components/share/PdfSummary';
import { exportDocumentPdf, type ExportedPdf } from '@/services/share/exportDocumentPdf';

import { useFileViewer } from '../files/useFileViewer';
import { useAction, type Action } from '../useAction';
import { useServiceContext } from '../useServiceContext';
import { useRunExport } from './useRunExport';

const EXPORT_TITLES = { progressTitle: 'Making the PDF', errorTitle: 'Could not make the PDF' };

const DESTINATION_OPTIONS = [
  { value: 'view', label: 'View', icon: Eye },
  { value: 'share', label: 'Share', icon: Share2 },
  { value: 'save', label: 'Save to files', icon: Download },
] as const;

interface PdfActions {
  /** Opens the viewer. */
  previewPdf: Action<[]>;
  /** Opens the share sheet. */
  sharePdf: Action<[]>;
  /** Offers to view, share or save. */
  generatePdf: Action<[]>;
}

/** Each action generates a new PDF that includes pending edits. */
export function usePdfActions(documentId: string): PdfActions {
  const context = useServiceContext();
  const { selectOption, showToast } = useOverlay();
  const openInViewer = useFileViewer();
  const runExport = useRunExport();

  async function shareFile({ path, mime, expiryWarning }: ExportedPdf): Promise<void> {
    if (expiryWarning) showToast({ message: expiryWarning, tone: 'warning' });
    await context.shareSheet.shareFiles([{ path, mime }]);
  }

  function viewFile(pdf: ExportedPdf): Promise<void> {
    return openInViewer({ path: pdf.path, mime: pdf.mime, title: pdf.fileName }, () => shareFile(pdf));
  }

  async function saveFile(pdf: ExportedPdf): Promise<void> {
    const outcome = await context.fileSaver.saveFile({ path: pdf.path, mime: pdf.mime });
    if (outcome === 'saved') showToast({ message: 'PDF saved' });
    else await offerDestinations(pdf);
  }

  async function offerDestinations(pdf: ExportedPdf): Promise<void> {
    const header = createElement(PdfSummary, { pdf });
    const destination = await selectOption({ title: 'PDF ready', header, options: DESTINATION_OPTIONS });
    if (destination) await { view: viewFile, share: shareFile, save: saveFile }[destination](pdf);
  }

  async function exportPdf(deliverPdf: (pdf: ExportedPdf) => Promise<void>): Promise<void> {
    const pdf = await runExport(EXPORT_TITLES, (options) => exportDocumentPdf(context, documentId, options));
    if (pdf) await deliverPdf(pdf);
  }

  return {
    previewPdf: useAction('Could not open the PDF', () => exportPdf(viewFile)),
    sharePdf: useAction('Could not share the PDF', () => exportPdf(shareFile)),
    generatePdf: useAction('Could not export the PDF', () => exportPdf(offerDestinations)),
  };
}
