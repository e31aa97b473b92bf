import { buildPrintJob } from '@/pdf/buildPrintJob';

import {
  buildBriefing,
  buildCompany,
  buildContent,
  buildCrewMember,
  buildEvidence,
  buildHazard,
  buildMethodStep,
  buildSubstance,
} from '../support/builders';

function buildJob(overrides) {
  const input = {
    content: buildContent(overrides),
    company: buildCompany(),
    today: '2027-01-10',
    logoUri: null,
    photoUris: new Map(),
  };
  return buildPrintJob(input, { engine: 'chromium', fonts: { regular: '', bold: '' } });
}

function renderPlainText(overrides) {
  const [, body] = buildJob(overrides).request.html.split('<body>');
  return body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

function getChapterTitles(overrides) {
  return buildJob(overrides)
    .outline.slice(1)
    .map(({ title }) => title);
}

test('forbids scripts and network requests', () => {
  expect(buildJob().request.html).toMatch(/Content-Security-Policy" content="default-src &#39;none&#39;;/);
});

test('gives an empty document only a cover and a communication record', () => {
  expect(getChapterTitles({ sections: { access: { body: ' \n ' } } })).toEqual(['Communication record']);
});

test('prints a section that is also a wizard step once', () => {
  const text = renderPlainText({ sections: { permits: { body: 'Hot work permit.' } } });

  expect(text.match(/Hot work permit/g)).toHaveLength(1);
});

test('marks a superseded version', () => {
  expect(renderPlainText({ document: { status: 'Superseded' } })).toContain('Superseded – do not use');
});

describe('the cover', () => {
  test('counts the unanswered hazards', () => {
    const hazards = ['first', 'second'].map((id) => buildHazard({ id, applicability: 'Unanswered' }));

    expect(renderPlainText({ hazards })).toContain('2 hazards are unanswered');
  });

  test('lists the three highest risks, highest first', () => {
    const hazards = [2, 5, 1, 4].map((likelihood) =>
      buildHazard({ id: `${likelihood}`, title: `Risk${likelihood}`, likelihood, severity: 5 }),
    );

    const [coverText] = renderPlainText({ hazards }).split('Document control');

    expect(coverText.match(/Risk\d/g)).toEqual(['Risk5', 'Risk4', 'Risk2']);
  });

  test('limits the revision history to this and earlier versions', () => {
    const versions = [3, 2, 1].map((version) => ({
      version,
      status: 'Superseded',
      approvedOn: null,
      revisionNote: `Note${version}`,
    }));

    const text = renderPlainText({ document: { version: 2, revisionNote: 'Note2' }, versions });

    expect(text.match(/Note\d/g)).toEqual(['Note2', 'Note1']);
  });
});

describe('a section that is not applicable', () => {
  test.each([
    ['testing', {}],
    ['methodology', { methodSteps: [buildMethodStep({ description: 'Hidden' })] }],
    ['substances', { substances: [buildSubstance({ product: 'Hidden' })] }],
    ['emergency', { document: { emergencyNumber: 'Hidden', firstAider: 'Hidden', rescuePlan: 'Hidden' } }],
  ])('prints no text or field of %s', (sectionKey, overrides) => {
    const text = renderPlainText({ ...overrides, sections: { [sectionKey]: { body: 'Hidden', notApplicable: true } } });

    expect(text).not.toContain('Hidden');
  });

  test('is named in the list', () => {
    expect(renderPlainText({ sections: { testing: { notApplicable: true } } })).toContain(
      'Marked not applicable Sections Testing',
    );
  });

  test('keeps the PPE of the tools section', () => {
    expect(renderPlainText({ document: { ppe: ['hardHat'] }, sections: { tools: { notApplicable: true } } })).toContain(
      'Hard hat',
    );
  });
});

describe('hazards that are not applicable', () => {
  const ladders = buildHazard({ id: 'ladders', title: 'Ladders', applicability: 'NA' });

  test('names a whole category once', () => {
    const text = renderPlainText({ hazards: [ladders] });

    expect(text).toContain('Whole hazard categories Work at height');
    expect(text).not.toContain('Ladders');
  });

  test('names each hazard of a category that partly applies', () => {
    expect(renderPlainText({ hazards: [ladders, buildHazard()] })).toContain('Work at height Ladders');
  });
});

describe('the risk table', () => {
  test('prints control types in the order of the hierarchy', () => {
    const hazards = [buildHazard({ controlTypes: ['ppe', 'eliminate'] })];

    expect(renderPlainText({ hazards })).toContain('Control types: Eliminate, PPE');
  });

  test('prints the owner, due date and completion of an action', () => {
    const hazards = [
      buildHazard({ furtherActions: 'Order nets.', actionOwner: 'Sam', actionDueOn: '2027-02-01', actionDone: true }),
    ];

    expect(renderPlainText({ hazards })).toContain('Order nets. Sam Due 1 Feb 2027 ✓ Done');
  });

  test('says "Not rated" beside a rated hazard', () => {
    const hazards = [buildHazard({ likelihood: 4, severity: 4 }), buildHazard({ id: 'dust', title: 'Dust' })];

    expect(renderPlainText({ hazards })).toContain('H2 Dust Not rated');
  });

  test('names the hazards of a step in the method statement', () => {
    const hazardLinks = [{ hazardId: 'hazard-1', methodStepId: 'step-1' }];

    const text = renderPlainText({ methodSteps: [buildMethodStep()], hazards: [buildHazard()], hazardLinks });

    expect(text).toContain('1 Set up access. Hazards: H1 Fall from an open edge');
  });
});

describe('the SWMS chapter', () => {
  const swmsFields = { highRiskWork: ['fall'], complianceOwner: 'Site manager' };

  test('ticks only the selected high-risk work', () => {
    const text = renderPlainText({ document: { ...swmsFields, type: 'SWMS' } });

    expect(text.match(/✓ \w+ \w+ \w+/g)).toEqual(['✓ Risk of falling']);
  });

  test.each(['RAMS', 'JSA', 'JHA'])('is absent from a %s', (type) => {
    expect(getChapterTitles({ document: { ...swmsFields, type } })).toEqual(['Communication record']);
  });
});

test.each([
  ['2027-01-09', '9 Jan 2027 Expired'],
  ['2027-01-10', '10 Jan 2027 Expires soon'],
  ['2028-01-10', '10 Jan 2028 In date'],
])('judges evidence that expires on %s on the day of generation', (expiresOn, expectedText) => {
  expect(renderPlainText({ crew: [buildCrewMember()], evidence: [buildEvidence({ expiresOn })] })).toContain(
    expectedText,
  );
});

describe('the communication record', () => {
  test('draws a recorded signature', () => {
    expect(buildJob({ briefings: [buildBriefing({ signaturePath: 'M1 2L3 4' })] }).request.html).toContain(
      'd="M1 2L3 4"',
    );
  });

  test('offers a row to sign only to the crew who have not been briefed', () => {
    const crew = [buildCrewMember(), buildCrewMember({ id: 'worker-2', name: 'Lee Marsh' })];

    const [, blankTableText] = renderPlainText({ crew, briefings: [buildBriefing()] }).split('Further briefings');

    expect(blankTableText).toContain('Lee Marsh');
    expect(blankTableText).not.toContain('Dana Okafor');
  });
});

test('names only the PPE of a hazard that the checklist still has', () => {
  const hazards = [buildHazard({ ppe: ['harness', 'hardHat'] })];
  expect(renderPlainText({ document: { ppe: ['hardHat'] }, hazards })).toMatch(/Wear: Hard hat(?!,)/);
});

test('does not list a hazard as not applicable while a copy of it is assessed', () => {
  const hazards = [buildHazard(), buildHazard({ id: 'copy', applicability: 'NA' })];
  expect(getChapterTitles({ hazards })).not.toContain('Marked not applicable');
});

test('gives no approval date in the revision history of an unapproved version', () => {
  const [, history] = renderPlainText({ document: { approvedOn: '2027-01-04' } }).split('Revision history');
  expect(history).not.toContain('4 Jan 2027');
});
