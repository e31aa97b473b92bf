import sharp from 'sharp';

import { getKeys } from '@/domain/collections';
import { SECTION_LABELS } from '@/domain/sections';

import {
  buildAttachment,
  buildBriefing,
  buildCompany,
  buildContent,
  buildCrewMember,
  buildEvidence,
  buildHazard,
  buildMethodStep,
  buildSubstance,
} from '../../support/builders';

const SIGNATURE_PATH = 'M60 210C120 20 200 60 130 230S260 90 280 180S350 120 380 180L540 140';
export const LOGO_SIZE = { width: 240, height: 120 };
const MARKUP_TEXT = `<script>document.body.remove()</script> & "double" 'single'`;
export const LONG_WORD = 'Z'.repeat(300);
export const LONG_CONTROL_WORDS = Array.from({ length: 5000 }, (_, index) => `w${index}x`);
export const LONG_COMPANY_NAME = `${'Consolidated Northern Roofing '.repeat(8)}Limited`;
export const LONG_ADDRESS = `${'Unit 14, Riverside Industrial Estate, '.repeat(12)}Leeds LS1 4AB`;
export const TEXT_BY_LANGUAGE = {
  Polish: 'Zażółć gęślą jaźń',
  Vietnamese: 'Đội mũ bảo hộ ở công trường',
  Greek: 'Προσοχή στην άκρη της στέγης',
  Arabic: 'ارتد خوذة في الموقع',
  Chinese: '进入工地必须戴安全帽',
};

export function createImage(width, height, format = 'jpeg') {
  return sharp({ create: { width, height, channels: 3, background: '#3b82c4' } })
    .toFormat(format)
    .toBuffer();
}

function buildLink(hazardId, methodStepId) {
  return { documentId: 'document-1', hazardId, methodStepId };
}

function buildSignature(role, signerName, signaturePath = SIGNATURE_PATH) {
  return { role, signerName, signaturePath, signedAt: '2027-01-06T12:00:00.000Z', version: 2 };
}

const SCORES = { likelihood: 4, severity: 5, residualLikelihood: 1, residualSeverity: 5 };

/** An approved RAMS that uses every chapter but the SWMS one. The fake clock reads 10 January 2027. */
export async function buildApprovedFixture() {
  const content = buildContent({
    document: {
      ref: 'ACME-0016-v2',
      version: 2,
      status: 'Approved',
      title: 'Flat roof repair',
      siteAddress: 'Mill Lane, Leeds',
      client: 'Example Academy Trust',
      principalContractor: 'Example Build Ltd',
      scope: 'Strip and replace 40 m² of felt above the east classrooms during half term.',
      endDate: '2027-02-19',
      supervisorWorkerId: 'worker-1',
      emergencyNumber: '999',
      firstAider: 'Lee Marsh',
      assemblyPoint: 'Main gate',
      nearestHospital: 'Example General, A&E',
      rescuePlan: 'Lower the casualty by the tower stair.',
      ppe: ['hardHat', 'gloves', 'safetyFootwear'],
      customPpe: ['Flame-retardant sleeves'],
      authorName: 'Dana Okafor',
      authorRole: 'Supervisor',
      authoredOn: '2027-01-04',
      reviewerName: 'Sam Rivera',
      approverName: 'Priya Nair',
      approvedOn: '2027-01-06',
      revisionNote: 'Roof lights found on survey.',
    },
    sections: {
      permits: { body: 'Obtain a hot work permit each morning.' },
      testing: { body: 'Flood test the roof.', notApplicable: true },
    },
    methodSteps: [
      buildMethodStep({ id: 'step-1', description: 'Set up access and edge protection.' }),
      buildMethodStep({ id: 'step-2', description: 'Strip the existing covering.' }),
    ],
    hazards: [
      buildHazard({
        ...SCORES,
        id: 'fall',
        harm: 'Fatal injury',
        atRisk: ['Operatives'],
        controlTypes: ['engineering'],
      }),
      buildHazard({
        id: 'fragile',
        title: 'Fragile roof surface',
        likelihood: 4,
        severity: 4,
        controls: 'Cover roof lights before access.\nWork from staging.',
        furtherActions: 'Obtain the scaffold certificate.',
        actionOwner: 'Dana Okafor',
        actionDueOn: '2027-02-15',
        actionDone: true,
      }),
      buildHazard({ id: 'trench', category: 'excavation', title: 'Trench collapse', applicability: 'NA' }),
      buildHazard({ id: 'openings', title: 'Floor openings', applicability: 'NA' }),
    ],
    hazardLinks: [buildLink('fall', 'step-1'), buildLink('fall', 'step-2'), buildLink('fragile', 'step-2')],
    crew: [buildCrewMember(), buildCrewMember({ id: 'worker-2', name: 'Lee Marsh' })],
    evidence: [
      buildEvidence({ id: 'expired', title: 'First aid at work', expiresOn: '2027-01-09' }),
      buildEvidence({ id: 'current', title: 'Harness training', expiresOn: '2029-05-01' }),
    ],
    substances: [buildSubstance({ ghsClasses: ['flammable'], controls: 'Keep the lid on.', sdsAttachmentId: 'sds' })],
    attachments: [
      buildAttachment({ id: 'sds' }),
      buildAttachment({
        id: 'photo',
        category: 'Image',
        title: 'East elevation',
        mime: 'image/jpeg',
        filePath: 'files/photo.jpg',
      }),
    ],
    signatures: [buildSignature('approver', 'Priya Nair')],
    briefings: [buildBriefing({ signaturePath: SIGNATURE_PATH })],
    versions: [{ version: 1, status: 'Superseded', approvedOn: '2026-12-14', revisionNote: '' }],
  });
  return {
    content,
    company: buildCompany({ logoPath: 'files/logo.png', address: '12 Example Street\nLeeds', phone: '0113 496 0000' }),
    files: {
      'files/logo.png': await createImage(LOGO_SIZE.width, LOGO_SIZE.height, 'png'),
      'files/photo.jpg': await createImage(2800, 2100),
    },
  };
}

/** A draft JHA on Letter paper with no scores and an unreadable logo. */
export function buildUnscoredFixture() {
  return {
    content: buildContent({
      document: { type: 'JHA' },
      hazards: [buildHazard(), buildHazard({ id: 'hazard-2', title: 'Ladders', applicability: 'Unanswered' })],
    }),
    company: buildCompany({ paperSize: 'Letter', dateFormat: 'MM/dd/yyyy', logoPath: 'files/logo.png' }),
    files: { 'files/logo.png': Buffer.from('not an image') },
  };
}

export function buildMultilingualFixture() {
  const sections = { preStart: { body: Object.values(TEXT_BY_LANGUAGE).join('\n') } };
  return { content: buildContent({ sections, hazards: [buildHazard()] }), company: buildCompany(), files: {} };
}

export function buildOversizedFixture() {
  const hazards = Array.from({ length: 150 }, (_, index) =>
    buildHazard({
      ...SCORES,
      id: `hazard-${index}`,
      title: `Hazard #${index}#`,
      controls: `${'Inspect the work area before each shift.\n'.repeat(1 + (index % 4))}End of row #${index}#`,
    }),
  );
  const longControl = buildHazard({ id: 'long', title: 'Long control', controls: LONG_CONTROL_WORDS.join(' ') });
  return {
    content: buildContent({
      document: { status: 'InReview' },
      sections: { access: { body: LONG_WORD } },
      hazards: [longControl, ...hazards, buildHazard({ id: 'word', title: LONG_WORD })],
    }),
    company: buildCompany({ name: LONG_COMPANY_NAME, address: LONG_ADDRESS }),
    files: {},
  };
}

/** Returns an SWMS in which each text field holds `MARKUP_TEXT` after a unique tag, and the list of those values. */
export function buildMarkupFixture() {
  const values = [];
  function fillFields(fieldNames) {
    const entries = fieldNames.split(' ').map((fieldName) => [fieldName, `${fieldName}${values.length}${MARKUP_TEXT}`]);
    values.push(...entries.map(([, value]) => value));
    return Object.fromEntries(entries);
  }
  const content = buildContent({
    document: {
      type: 'SWMS',
      highRiskWork: ['other'],
      customPpe: Object.values(fillFields('customPpe')),
      ...fillFields('title projectName siteAddress client principalContractor scope revisionNote'),
      ...fillFields('emergencyNumber firstAider assemblyPoint nearestHospital rescuePlan highRiskWorkOther'),
      ...fillFields('complianceOwner complianceMethod controlReviewOwner controlReviewMethod workersConsulted'),
      ...fillFields('authorName authorRole reviewerName reviewerRole approverName approverRole'),
    },
    sections: Object.fromEntries(getKeys(SECTION_LABELS).map((sectionKey) => [sectionKey, fillFields('body')])),
    methodSteps: [buildMethodStep(fillFields('description'))],
    hazards: [
      buildHazard({
        ...fillFields('title harm controls furtherActions actionOwner'),
        atRisk: Object.values(fillFields('atRisk')),
      }),
      buildHazard({ ...fillFields('title'), id: 'hazard-2', applicability: 'NA' }),
    ],
    hazardLinks: [buildLink('hazard-1', 'step-1')],
    crew: [buildCrewMember(fillFields('name trade employer phone'))],
    evidence: [buildEvidence(fillFields('title number'))],
    substances: [buildSubstance(fillFields('product usage controls firstAid'))],
    attachments: [buildAttachment(fillFields('title'))],
    signatures: [{ ...buildSignature('author', '', `"/></svg>${MARKUP_TEXT}`), ...fillFields('signerName') }],
    briefings: [buildBriefing(fillFields('attendeeName briefedBy'))],
  });
  const company = buildCompany({ ...fillFields('name address phone email regNo'), accentColor: '</style><script>' });
  return { content, company, files: {}, values };
}
