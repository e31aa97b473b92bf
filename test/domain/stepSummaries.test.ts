import { getStepSummaries } from '@/domain/stepSummaries';

import {
  buildBriefing,
  buildContent,
  buildCrewMember,
  buildEvidence,
  buildHazard,
  buildMethodStep,
  buildSubstance,
} from '../support/builders';

const TODAY = '2027-01-10';
const UNANSWERED = buildHazard({ id: 'hazard-2', applicability: 'Unanswered' });
const CREW = [buildCrewMember(), buildCrewMember({ id: 'worker-2' })];

describe('getStepSummaries', () => {
  it('reports every step but Project as not started for a new document', () => {
    const summaries = getStepSummaries(
      buildContent({ document: { emergencyNumber: '999' }, hazards: [UNANSWERED] }),
      TODAY,
    );

    expect(Object.keys(summaries).filter((stepKey) => summaries[stepKey].state !== 'notStarted')).toEqual(['project']);
  });

  it.each([
    ['project', 'complete', 'Mill Lane Primary', {}],
    ['project', 'needsAttention', 'No title', { document: { title: ' ' } }],
    ['project', 'needsAttention', 'Check the dates', { document: { endDate: '2027-02-14' } }],
    ['workforce', 'complete', '2 workers', { crew: CREW }],
    ['competencies', 'complete', '1 record', { evidence: [buildEvidence({ expiresOn: TODAY })] }],
    ['competencies', 'needsAttention', '1 expired', { evidence: [buildEvidence({ expiresOn: '2027-01-09' })] }],
    [
      'method',
      'inProgress',
      '2 of 12',
      { methodSteps: [buildMethodStep()], sections: { testing: { notApplicable: true } } },
    ],
    ['method', 'notStarted', 'Not started', { methodSteps: [buildMethodStep({ description: '' })] }],
    ['risk', 'needsAttention', '1 unanswered', { hazards: [buildHazard(), UNANSWERED] }],
    ['risk', 'needsAttention', 'None applicable', { hazards: [buildHazard({ applicability: 'NA' })] }],
    ['risk', 'needsAttention', '1 without controls', { hazards: [buildHazard({ controls: '' })] }],
    ['risk', 'complete', '1 hazard', { hazards: [buildHazard()] }],
    ['permits', 'complete', '2 items', { sections: { permits: { body: 'Hot work\n\nPermit to dig' } } }],
    ['permits', 'complete', 'Not applicable', { sections: { permits: { body: 'Hot work', notApplicable: true } } }],
    ['tools', 'inProgress', 'PPE only', { document: { ppe: ['gloves'] } }],
    ['substances', 'complete', '1 substance', { substances: [buildSubstance()] }],
    ['emergency', 'complete', '1 site detail', { document: { firstAider: 'Dana Okafor' } }],
    ['review', 'inProgress', 'In review', { document: { status: 'InReview' } }],
    ['review', 'complete', 'Approved', { document: { status: 'Approved' } }],
    ['communication', 'inProgress', '1 of 2 briefed', { crew: CREW, briefings: [buildBriefing()] }],
    ['communication', 'inProgress', '0 of 1 briefed', { briefings: [buildBriefing({ acknowledged: false })] }],
    ['communication', 'complete', '1 briefed', { crew: [CREW[0]], briefings: [buildBriefing()] }],
  ])('reports %s as %s with "%s"', (stepKey, state, text, overrides) => {
    expect(getStepSummaries(buildContent(overrides), TODAY)[stepKey]).toEqual({ state, text });
  });
});
