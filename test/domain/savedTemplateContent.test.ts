import { buildTemplateContent } from '@/domain/savedTemplateContent';

import {
  buildAttachment,
  buildContent,
  buildCrewMember,
  buildHazard,
  buildMethodStep,
  buildSubstance,
} from '../support/builders';

test('keeps only the Applicable hazards', () => {
  const hazards = ['Applicable', 'NA', 'Unanswered'].map((applicability) =>
    buildHazard({ id: applicability, applicability }),
  );
  expect(buildTemplateContent(buildContent({ hazards })).hazards.map(({ id }) => id)).toEqual(['Applicable']);
});

test('leaves out the scores', () => {
  const ratedContent = buildContent({ hazards: [buildHazard({ likelihood: 4, severity: 4, residualLikelihood: 1 })] });
  expect(buildTemplateContent(ratedContent)).toEqual(buildTemplateContent(buildContent({ hazards: [buildHazard()] })));
});

test('links hazards to step indexes that skip blank steps', () => {
  const content = buildContent({
    methodSteps: [buildMethodStep({ id: 'blank', description: ' ' }), buildMethodStep({ id: 'access' })],
    hazards: [buildHazard()],
    hazardLinks: ['blank', 'access'].map((methodStepId) => ({ hazardId: 'hazard-1', methodStepId })),
  });
  expect(buildTemplateContent(content)).toMatchObject({ steps: ['Set up access.'], hazards: [{ stepIndexes: [0] }] });
});

test('leaves out what a section marked not applicable hides', () => {
  const hiddenSection = { body: 'Hidden text', notApplicable: true };
  const content = buildContent({
    sections: { methodology: hiddenSection, substances: hiddenSection, access: { body: 'Use the north gate.' } },
    methodSteps: [buildMethodStep()],
    substances: [buildSubstance()],
  });
  const { sections, steps, substances } = buildTemplateContent(content);
  expect({ sections, steps, substances }).toEqual({
    sections: { access: 'Use the north gate.' },
    steps: [],
    substances: [],
  });
});

test('leaves out people, files and site details', () => {
  const privateText = 'PRIVATE';
  const fieldNames = [
    'projectName',
    'siteAddress',
    'client',
    'principalContractor',
    'firstAider',
    'rescuePlan',
    'authorName',
  ];
  const content = buildContent({
    document: Object.fromEntries(fieldNames.map((name) => [name, privateText])),
    hazards: [buildHazard({ actionOwner: privateText, furtherActions: privateText })],
    crew: [buildCrewMember({ name: privateText })],
    attachments: [buildAttachment({ id: privateText })],
    substances: [buildSubstance({ sdsAttachmentId: privateText })],
  });
  expect(JSON.stringify(buildTemplateContent(content))).not.toContain(privateText);
});
