import { createDefaultCompany } from '@/domain/company';
import {
  EMPTY_CONTENT_FIELDS,
  EMPTY_HAZARD_ASSESSMENT,
  EMPTY_HAZARD_TEXT,
  EMPTY_SIGN_OFF_FIELDS,
  EMPTY_SUBSTANCE_TEXT,
  indexSections,
} from '@/domain/defaults';

const DOCUMENT_ID = 'document-1';
const TIMESTAMP = '2027-01-10T09:00:00.000Z';

export function buildCompany(overrides = {}) {
  return { ...createDefaultCompany('GB'), name: 'Acme Roofing Ltd', ...overrides };
}

export function buildDocument(overrides = {}) {
  return {
    ...EMPTY_CONTENT_FIELDS,
    ...EMPTY_SIGN_OFF_FIELDS,
    id: DOCUMENT_ID,
    sequence: 1,
    version: 1,
    ref: 'DOC-0001-v1',
    parentId: null,
    type: 'RAMS',
    status: 'Draft',
    title: 'Roof repair',
    projectName: 'Mill Lane Primary',
    startDate: '2027-02-15',
    givenToContractorOn: null,
    previousJobTerms: [],
    currentStepKey: 'project',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildHazard(overrides = {}) {
  return {
    ...EMPTY_HAZARD_TEXT,
    ...EMPTY_HAZARD_ASSESSMENT,
    documentId: DOCUMENT_ID,
    id: 'hazard-1',
    templateId: null,
    category: 'height',
    title: 'Fall from an open edge',
    controls: 'Fit guardrails to every open edge.',
    applicability: 'Applicable',
    hasSuggestedText: false,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildMethodStep(overrides = {}) {
  return { documentId: DOCUMENT_ID, id: 'step-1', description: 'Set up access.', sortIndex: 0, ...overrides };
}

export function buildCrewMember(overrides = {}) {
  return { id: 'worker-1', name: 'Dana Okafor', trade: 'Roofer', employer: '', phone: '', ...overrides };
}

function buildStoredFile(id) {
  return { filePath: `files/${id}.pdf`, mime: 'application/pdf', sizeBytes: 1024, thumbnailPath: null };
}

export function buildEvidence(overrides = {}) {
  const id = overrides.id ?? 'evidence-1';
  return {
    ...buildStoredFile(id),
    id,
    workerId: 'worker-1',
    kind: 'Training',
    title: 'Work at height training',
    number: '',
    issuedOn: null,
    expiresOn: null,
    ...overrides,
  };
}

export function buildAttachment(overrides = {}) {
  const id = overrides.id ?? 'attachment-1';
  return {
    ...buildStoredFile(id),
    documentId: DOCUMENT_ID,
    id,
    category: 'SDS',
    title: 'Primer SDS',
    addedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSubstance(overrides = {}) {
  return {
    ...EMPTY_SUBSTANCE_TEXT,
    documentId: DOCUMENT_ID,
    id: 'substance-1',
    product: 'Bitumen primer',
    sdsAttachmentId: null,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildBriefing(overrides = {}) {
  return {
    documentId: DOCUMENT_ID,
    id: 'briefing-1',
    workerId: 'worker-1',
    attendeeName: 'Dana Okafor',
    briefedOn: '2027-02-15',
    briefedBy: 'Sam Rivera',
    acknowledged: true,
    signaturePath: null,
    signedAt: null,
    ...overrides,
  };
}

/** `document` overrides document fields. `sections` maps a section key to its `body` and `notApplicable` overrides. */
export function buildContent({ document: documentOverrides = {}, sections = {}, ...overrides } = {}) {
  const document = buildDocument(documentOverrides);
  const sectionEntries = Object.entries(sections).map(([sectionKey, section]) => ({
    documentId: document.id,
    sectionKey,
    body: '',
    notApplicable: false,
    ...section,
  }));
  return {
    document,
    sections: indexSections(document.id, sectionEntries),
    methodSteps: [],
    hazards: [],
    hazardLinks: [],
    crew: [],
    evidence: [],
    attachments: [],
    substances: [],
    signatures: [],
    briefings: [],
    versions: [document],
    ...overrides,
  };
}
