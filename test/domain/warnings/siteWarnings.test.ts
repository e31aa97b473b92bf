import {
  findMissingEmergencyDetails,
  findMissingHighRiskWork,
  findMissingMonitoring,
  findReversedDates,
  findSubstancesWithoutSds,
} from '@/domain/warnings/siteWarnings';

import { buildContent, buildSubstance } from '../../support/builders';

const EMERGENCY = { emergencyNumber: '999', firstAider: 'Lee', assemblyPoint: 'Gate', nearestHospital: 'General' };
const MONITORING = {
  complianceOwner: 'Ana',
  complianceMethod: 'Checks',
  controlReviewOwner: 'Sam',
  controlReviewMethod: 'Walks',
};

test('names each missing emergency detail and links to the first', () => {
  const content = buildContent({ document: { ...EMERGENCY, firstAider: '', nearestHospital: ' ' } });
  expect(findMissingEmergencyDetails(content)).toMatchObject([
    { detail: 'No first aider, nearest hospital.', target: { stepKey: 'emergency', fieldKey: 'firstAider' } },
  ]);
});

test.each([
  [false, 0],
  [true, 1],
])('for complete emergency details with notApplicable=%s gives %i warnings', (notApplicable, expectedCount) => {
  const content = buildContent({ document: EMERGENCY, sections: { emergency: { notApplicable } } });
  expect(findMissingEmergencyDetails(content)).toHaveLength(expectedCount);
});

test('names only the substance that has no SDS', () => {
  const substances = [buildSubstance(), buildSubstance({ id: 'diesel', product: 'Diesel', sdsAttachmentId: 'sds' })];
  expect(findSubstancesWithoutSds(buildContent({ substances }))).toMatchObject([
    { message: '“Bitumen primer” has no Safety Data Sheet.' },
  ]);
});

test.each([
  ['SWMS', [], 1],
  ['SWMS', ['fall'], 0],
  ['RAMS', [], 0],
])('for a %s with highRiskWork=%j gives %i warnings', (type, highRiskWork, expectedCount) => {
  expect(findMissingHighRiskWork(buildContent({ document: { type, highRiskWork } }))).toHaveLength(expectedCount);
});

test.each([
  ['SWMS', '', 1],
  ['SWMS', 'Daily walk', 0],
  ['RAMS', '', 0],
])('for a %s with controlReviewMethod="%s" gives %i warnings', (type, controlReviewMethod, expectedCount) => {
  const content = buildContent({ document: { ...MONITORING, type, controlReviewMethod } });
  expect(findMissingMonitoring(content)).toHaveLength(expectedCount);
});

test('links to an end date that precedes the start date', () => {
  const content = buildContent({ document: { startDate: '2027-02-15', endDate: '2027-02-01' } });
  expect(findReversedDates(content)).toEqual([
    { message: 'The end date is before the start date.', target: { stepKey: 'project', fieldKey: 'endDate' } },
  ]);
});
