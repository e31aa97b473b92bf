import { screen, within } from '@testing-library/react-native';

import { addCrewMember } from '@/services/documents/editCrew';
import { LIGHT_TONES } from '@/theme/colors';

import { closePrintBrowser } from '../../dev/printing/chromium';
import { createChromiumHtmlPrinter } from '../../dev/printing/chromiumHtmlPrinter';
import { readPdf } from '../pdf/support/readPdf';
import { openStep, press, renderApp } from '../support/renderApp';
import { createDraft, insertEvidence, insertWorker, startTestServices } from '../support/services';
import { waitForViewedFile } from '../support/shareFlows';

const YESTERDAY = '2027-01-09';

afterAll(closePrintBrowser);

test('check 6: evidence that expired yesterday has a red badge when linked, and the PDF marks it', async () => {
  const context = await startTestServices();
  context.htmlPrinter = createChromiumHtmlPrinter(context.fileStorage);
  const worker = await insertWorker(context);
  await insertEvidence(context, worker.id, { title: 'First aid at work', kind: 'Certificate', expiresOn: YESTERDAY });
  await addCrewMember(context, await createDraft(context), worker.id);
  await renderApp(context);

  await openStep('Competencies');
  await press(/First aid at work/, 'checkbox');

  const row = await screen.findByRole('checkbox', { name: /First aid at work/, checked: true });
  let badge = within(row).getByText('Expired');
  while (badge.type !== 'View') badge = badge.parent;
  expect(badge).toHaveStyle({ backgroundColor: LIGHT_TONES.danger.background });

  await press(/Preview/);

  const pdf = readPdf((await waitForViewedFile(context)).bytes);
  expect(pdf.text).toContain('First aid at work Certificate 9 Jan 2027 Expired');
});
