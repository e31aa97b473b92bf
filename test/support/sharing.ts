import { PDFDocument } from '@cantoo/pdf-lib';

import { addCrewMember, linkEvidence } from '@/services/documents/editCrew';

import { insertEvidence, insertWorker } from './services';

export async function createPdfBytes(text) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(text);
  return pdf.save();
}

/** Adds Dana Okafor to the crew, and links one evidence item for each of `evidenceOverrides`. */
export async function insertLinkedEvidence(context, documentId, evidenceOverrides) {
  const worker = await insertWorker(context);
  await addCrewMember(context, documentId, worker.id);
  const evidence = [];
  for (const overrides of evidenceOverrides) evidence.push(await insertEvidence(context, worker.id, overrides));
  await linkEvidence(
    context,
    documentId,
    evidence.map(({ id }) => id),
  );
  return evidence;
}
