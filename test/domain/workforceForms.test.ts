import {
  EMPTY_WORKER_VALUES,
  evidenceFormSchema,
  getEvidenceFormInput,
  getPhoneUrl,
  parseInterruptedForm,
  workerFormSchema,
} from '@/domain/workforceForms';

import { buildEvidence } from '../support/builders';

test.each([
  ['07700 900123', 'tel:07700900123'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(555) 010-0123 ext. 4', 'tel:5550100123'],
  ['07700 900123 / 07700 900456', 'tel:07700900123'],
  ['ask the office', null],
])('getPhoneUrl converts %s to %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['a blank name', { name: '  ' }, 'name'],
  ['a phone number without digits', { name: 'Dana', phone: 'none' }, 'phone'],
])('the worker form rejects %s', (_description, values, expectedField) => {
  expect(workerFormSchema.safeParse({ ...EMPTY_WORKER_VALUES, ...values }).error.issues).toMatchObject([
    { path: [expectedField] },
  ]);
});

test('evidence can expire on its issue date', () => {
  const input = getEvidenceFormInput(buildEvidence({ issuedOn: '2027-01-10', expiresOn: '2027-01-10' }));
  expect(evidenceFormSchema.safeParse(input).success).toBe(true);
});

test('the evidence form reports the order of its dates while other fields are still invalid', () => {
  const input = { ...getEvidenceFormInput(null), issuedOn: '2027-01-10', expiresOn: '2027-01-09' };
  expect(evidenceFormSchema.safeParse(input).error.issues.map(({ path }) => path[0])).toEqual([
    'title',
    'file',
    'expiresOn',
  ]);
});

test.each([null, '{"params":', '{"params":{"workerId":1}}'])(
  'parseInterruptedForm returns null for %s',
  (storedValue) => {
    expect(parseInterruptedForm(storedValue)).toBeNull();
  },
);
