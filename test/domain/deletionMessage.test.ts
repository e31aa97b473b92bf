import { getDeletionMessage } from '@/domain/deletionMessage';

import { buildAttachment, buildContent, buildDocument } from '../support/builders';

test('names the document and its attachment count', () => {
  const content = buildContent({ attachments: [buildAttachment(), buildAttachment()] });
  expect(getDeletionMessage(content)).toBe(
    '“Roof repair” (DOC-0001-v1) and its 2 attachments will be deleted. This cannot be undone.',
  );
});

test('says that the previous remaining version stays Superseded', () => {
  const versions = [buildDocument({ version: 3 }), buildDocument({ version: 1, status: 'Superseded' })];
  expect(getDeletionMessage(buildContent({ document: { version: 3 }, versions }))).toContain(
    'DOC-0001-v1 will stay Superseded.',
  );
});

test.each(['Approved', 'Superseded'])('mentions the law for status %s', (status) => {
  expect(getDeletionMessage(buildContent({ document: { status } }))).toContain('keep such records by law');
});
