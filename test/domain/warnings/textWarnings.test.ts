import { findEmptySections, findPreviousJobNames, findVagueTexts } from '@/domain/warnings/textWarnings';

import { buildAttachment, buildContent, buildHazard, buildMethodStep } from '../../support/builders';

describe('vague wording', () => {
  test.each([
    [{ document: { client: 'TBC' } }, { stepKey: 'project', fieldKey: 'client' }],
    [{ sections: { permits: { body: 'Permit TBD.' } } }, { stepKey: 'permits', fieldKey: 'permits' }],
    [{ sections: { testing: { body: 'Test as required.' } } }, { stepKey: 'method', fieldKey: 'testing' }],
    [{ methodSteps: [buildMethodStep({ description: 'Take care.' })] }, { stepKey: 'method', fieldKey: 'step-1' }],
    [{ hazards: [buildHazard({ controls: 'Wear appropriate PPE.' })] }, { stepKey: 'risk', hazardId: 'hazard-1' }],
  ])('links to its field %#', (overrides, expectedTarget) => {
    expect(findVagueTexts(buildContent(overrides)).map(({ target }) => target)).toEqual([expectedTarget]);
  });

  test('is ignored in a section marked not applicable', () => {
    expect(findVagueTexts(buildContent({ sections: { permits: { body: 'TBC', notApplicable: true } } }))).toEqual([]);
  });
});

test.each([
  [{ body: ' ' }, true],
  [{ body: 'Hot work permit.' }, false],
  [{ notApplicable: true }, false],
])('reports the section %j as empty=%s', (permits, expected) => {
  const warnings = findEmptySections(buildContent({ sections: { permits } }));
  expect(warnings.some(({ target }) => target.fieldKey === 'permits')).toBe(expected);
});

describe('after Duplicate', () => {
  function findMessages(body, documentOverrides = {}) {
    const previousJobTerms = ['Café Royal', 'Quay Road, Hull', 'BT'];
    const content = buildContent({
      document: { previousJobTerms, ...documentOverrides },
      sections: { access: { body } },
    });
    return findPreviousJobNames(content).map(({ message }) => message);
  }

  test.each([
    ['Sign in at the CAFE ROYAL desk.', 'Café Royal'],
    ['Park on Quay Road.', 'Quay Road'],
    ['Ask BT’s manager.', 'BT'],
  ])('finds the previous job in "%s"', (body, expectedName) => {
    expect(findMessages(body)).toEqual([`“Access and security” still names “${expectedName}” from the previous job.`]);
  });

  test.each([
    ['a kept file', {}, { attachments: [buildAttachment({ category: 'COSHH', title: 'Café Royal assessment' })] }],
    ['the people at risk', {}, { hazards: [buildHazard({ atRisk: ['Café Royal guests'] })] }],
    ['a custom PPE item', { customPpe: ['Café Royal vest'] }, {}],
    ['other high-risk work', { type: 'SWMS', highRiskWork: ['other'], highRiskWorkOther: 'Café Royal lift' }, {}],
  ])('finds the previous job in %s', (_description, documentOverrides, overrides) => {
    const document = { previousJobTerms: ['Café Royal'], ...documentOverrides };
    expect(findPreviousJobNames(buildContent({ document, ...overrides }))).toHaveLength(1);
  });

  test('does not match part of a word', () => {
    expect(findMessages('Obtain a pass.')).toEqual([]);
  });

  test('accepts a client that the new job shares', () => {
    expect(findMessages('Ask BT for a pass.', { client: 'BT' })).toEqual([]);
  });
});
