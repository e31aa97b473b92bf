import { compareVersions } from '@/domain/comparison/compareVersions';

import {
  buildAttachment,
  buildContent,
  buildCrewMember,
  buildEvidence,
  buildHazard,
  buildMethodStep,
  buildSubstance,
} from '../../support/builders';

function compareContent(previousOverrides, currentOverrides) {
  return compareVersions(buildContent(previousOverrides), buildContent(currentOverrides), 'd MMM yyyy');
}

function compareHazard(previousOverrides, currentOverrides) {
  return compareContent({ hazards: [buildHazard(previousOverrides)] }, { hazards: [buildHazard(currentOverrides)] })
    .hazards;
}

function compareSteps(previousIds, currentIds) {
  const buildSteps = (ids) => ({ methodSteps: ids.map((id) => buildMethodStep({ id, description: id })) });
  return compareContent(buildSteps(previousIds), buildSteps(currentIds)).steps;
}

test('ignores the fields that belong to one version', () => {
  const changes = compareContent(
    { document: { status: 'Superseded', approverName: 'Priya Nair' }, hazards: [buildHazard({ actionDone: true })] },
    { document: { version: 2, revisionNote: 'Annual review' }, hazards: [buildHazard()] },
  );
  expect(Object.values(changes).flat()).toEqual([]);
});

describe('hazards', () => {
  test('reports a hazard that became Applicable as added, with its controls', () => {
    expect(compareHazard({ applicability: 'NA' }, {})).toMatchObject([
      { kind: 'added', title: 'Fall from an open edge', summary: 'Fit guardrails to every open edge.' },
    ]);
  });

  test('reports a hazard that became N/A as removed', () => {
    expect(compareHazard({}, { applicability: 'NA' })).toMatchObject([{ kind: 'removed' }]);
  });

  test('ignores a hazard that applies to neither version', () => {
    expect(compareHazard({ applicability: 'Unanswered' }, { applicability: 'NA', controls: 'Other' })).toEqual([]);
  });

  test('reports changed scores that have the same product', () => {
    const previous = { likelihood: 2, severity: 3 };
    const current = { likelihood: 3, severity: 2 };
    expect(compareHazard(previous, current)[0].ratingChanges).toEqual([
      { label: 'Before controls', previous, current },
    ]);
  });

  test('reports a changed residual rating', () => {
    expect(compareHazard({ residualSeverity: 2 }, { residualSeverity: 3 })[0].ratingChanges).toMatchObject([
      { label: 'After controls' },
    ]);
  });

  test('reports only the controls that differ', () => {
    expect(compareHazard({ controls: 'Guardrail\nLadder' }, { controls: 'Guardrail\nTower' })[0].textChanges).toEqual([
      { label: 'Controls', removedLines: ['Ladder'], addedLines: ['Tower'] },
    ]);
  });

  test('reports controls that only changed order', () => {
    expect(compareHazard({ controls: 'Net\nHarness' }, { controls: 'Harness\nNet' })[0].textChanges).toEqual([
      { label: 'Controls', removedLines: ['Net', 'Harness'], addedLines: ['Harness', 'Net'] },
    ]);
  });

  test('ignores blank lines and surrounding spaces', () => {
    expect(compareHazard({ controls: 'Net\nHarness' }, { controls: 'Net \n\nHarness\n' })).toEqual([]);
  });

  test('ignores the order in which groups at risk were selected', () => {
    expect(compareHazard({ atRisk: ['Public', 'Drivers'] }, { atRisk: ['Drivers', 'Public'] })).toEqual([]);
  });

  test('does not report a hazard when a linked step is reworded', () => {
    const buildLinked = (description) => ({
      hazards: [buildHazard()],
      methodSteps: [buildMethodStep({ description })],
      hazardLinks: [{ hazardId: 'hazard-1', methodStepId: 'step-1' }],
    });
    expect(compareContent(buildLinked('Set up.'), buildLinked('Set up the tower.')).hazards).toEqual([]);
  });
});

describe('steps', () => {
  test('reports an inserted step, and not the renumbered ones', () => {
    expect(compareSteps(['Cut', 'Fix'], ['Isolate', 'Cut', 'Fix'])).toMatchObject([
      { kind: 'added', title: 'Step 1', summary: 'Isolate' },
    ]);
  });

  test('reports a removed step under its previous number', () => {
    expect(compareSteps(['Cut', 'Fix'], ['Cut'])).toMatchObject([{ kind: 'removed', title: 'Step 2', summary: 'Fix' }]);
  });

  test('reports the steps that changed order', () => {
    expect(compareSteps(['Cut', 'Isolate', 'Fix'], ['Isolate', 'Cut', 'Fix'])).toMatchObject([
      { title: 'Order of steps', textChanges: [{ removedLines: ['Cut', 'Isolate'], addedLines: ['Isolate', 'Cut'] }] },
    ]);
  });
});

describe('text', () => {
  test('reports a date in the given format', () => {
    expect(compareContent({}, { document: { endDate: '2027-03-01' } }).text).toMatchObject([
      { title: 'Project', textChanges: [{ label: 'End date', removedLines: [], addedLines: ['1 Mar 2027'] }] },
    ]);
  });

  test('reports the details that a section marked not applicable now hides', () => {
    const document = { firstAider: 'Dana Okafor' };
    const { text } = compareContent({ document }, { document, sections: { emergency: { notApplicable: true } } });
    expect(text[0].textChanges).toMatchObject([
      { addedLines: ['Not applicable'] },
      { label: 'First aider', removedLines: ['Dana Okafor'] },
    ]);
  });

  test('reports high-risk work in an SWMS', () => {
    const { text } = compareContent(
      { document: { type: 'SWMS' } },
      { document: { type: 'SWMS', highRiskWork: ['diving'] } },
    );
    expect(text).toMatchObject([{ title: 'SWMS details', textChanges: [{ addedLines: ['Diving work'] }] }]);
  });
});

test.each([
  ['ppe', { document: { ppe: ['hardHat'] } }, 'Hard hat'],
  ['substances', { substances: [buildSubstance()] }, 'Bitumen primer'],
  ['crew', { crew: [buildCrewMember()] }, 'Dana Okafor'],
  ['evidence', { evidence: [buildEvidence()] }, 'Work at height training'],
  ['files', { attachments: [buildAttachment()] }, 'Primer SDS'],
])('reports an item added to %s', (groupKey, overrides, title) => {
  expect(compareContent({}, overrides)[groupKey]).toMatchObject([{ kind: 'added', title }]);
});

test('reports a new supervisor', () => {
  const crew = [buildCrewMember()];
  expect(compareContent({ crew }, { crew, document: { supervisorWorkerId: 'worker-1' } }).crew).toMatchObject([
    { title: 'Dana Okafor', textChanges: [{ label: 'Role', addedLines: ['Supervisor'] }] },
  ]);
});

test('reports evidence whose file was replaced', () => {
  const changes = compareContent(
    { evidence: [buildEvidence()] },
    { evidence: [buildEvidence({ filePath: 'files/new.pdf' })] },
  );
  expect(changes.evidence.map(({ kind }) => kind)).toEqual(['added', 'removed']);
});

test('ignores the description of other high-risk work while Other is not ticked', () => {
  const changes = compareContent(
    { document: { type: 'SWMS' } },
    { document: { type: 'SWMS', highRiskWorkOther: 'Rail corridor' } },
  );
  expect(changes.text).toEqual([]);
});
