const DOCUMENT_ID = 'documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE';
const DOCUMENT_TYPES = "('RAMS', 'JSA', 'JHA', 'SWMS')";

const defineText = (...names: string[]) => names.map((name) => `${name} TEXT NOT NULL`).join(', ');
const defineBoolean = (name: string) => `${name} INTEGER NOT NULL CHECK (${name} IN (0, 1))`;
const defineJson = (name: string) => `${name} TEXT NOT NULL CHECK (json_valid(${name}))`;
const defineDate = (name: string) => `${name} TEXT CHECK (${name} IS date(${name}))`;
const defineScore = (name: string) => `${name} INTEGER CHECK (${name} BETWEEN 1 AND 5)`;

const STORED_FILE_COLUMNS = `
  filePath TEXT NOT NULL,
  mime TEXT NOT NULL CHECK (mime IN ('image/jpeg', 'image/png', 'application/pdf', 'application/zip')),
  sizeBytes INTEGER NOT NULL CHECK (sizeBytes > 0),
  thumbnailPath TEXT`;

const EVIDENCE_COLUMNS = `
  kind TEXT NOT NULL CHECK (kind IN ('TradeCard', 'Qualification', 'Licence', 'Certificate', 'Training', 'Other')),
  ${defineText('title', 'number')},
  ${defineDate('issuedOn')},
  ${defineDate('expiresOn')} CHECK (expiresOn >= issuedOn),
  ${STORED_FILE_COLUMNS}`;

const HAZARD_TEXT_COLUMNS = `
  ${defineText('category', 'title', 'harm', 'controls', 'synonyms')},
  ${defineJson('atRisk')},
  ${defineJson('controlTypes')},
  ${defineJson('ppe')}`;

export const VERSION_1_TABLES = [
  `CREATE TABLE appState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastSequence INTEGER NOT NULL CHECK (lastSequence >= 0),
    ${defineBoolean('allowsOrphanCleanup')},
    lastExportedAt TEXT,
    unexportedSince TEXT,
    writeCount INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE company (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    ${defineText('name', 'address', 'phone', 'email', 'regNo', 'refPrefix', 'region', 'dateFormat', 'accentColor')},
    logoPath TEXT,
    defaultType TEXT NOT NULL CHECK (defaultType IN ${DOCUMENT_TYPES}),
    paperSize TEXT NOT NULL CHECK (paperSize IN ('A4', 'Letter'))
  ) STRICT`,

  `CREATE TABLE workers (
    id TEXT PRIMARY KEY,
    ${defineText('name', 'trade', 'employer', 'phone', 'notes', 'searchText')},
    ${defineBoolean('archived')}
  ) STRICT`,
  'CREATE INDEX workersByName ON workers (archived, searchText)',

  `CREATE TABLE evidenceItems (
    id TEXT PRIMARY KEY,
    workerId TEXT NOT NULL REFERENCES workers (id) ON DELETE CASCADE,
    ${EVIDENCE_COLUMNS}
  ) STRICT`,
  'CREATE INDEX evidenceItemsByWorker ON evidenceItems (workerId, expiresOn)',
  'CREATE INDEX evidenceItemsByExpiry ON evidenceItems (expiresOn, workerId)',

  `CREATE TABLE hazardTemplates (
    id TEXT PRIMARY KEY,
    ${HAZARD_TEXT_COLUMNS},
    ${defineBoolean('builtIn')},
    ${defineBoolean('hidden')},
    sortIndex INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE savedTemplates (
    id TEXT PRIMARY KEY,
    ${defineText('name', 'createdAt')},
    ${defineJson('content')}
  ) STRICT`,

  `CREATE TABLE sharePresets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    ${defineBoolean('includePdf')},
    ${defineBoolean('includeEvidence')},
    ${defineJson('categories')}
  ) STRICT`,

  `CREATE TABLE documentSeries (
    sequence INTEGER PRIMARY KEY CHECK (sequence > 0),
    refPrefix TEXT NOT NULL,
    lastIssuedVersion INTEGER NOT NULL CHECK (lastIssuedVersion >= 0)
  ) STRICT`,

  `CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    sequence INTEGER NOT NULL REFERENCES documentSeries (sequence),
    version INTEGER NOT NULL CHECK (version > 0),
    ref TEXT NOT NULL UNIQUE,
    parentId TEXT UNIQUE REFERENCES documents (id),
    status TEXT NOT NULL CHECK (status IN ('Draft', 'InReview', 'Approved', 'Superseded')),
    type TEXT NOT NULL CHECK (type IN ${DOCUMENT_TYPES}),
    ${defineText('createdAt', 'updatedAt', 'searchText', 'currentStepKey')},
    ${defineText('title', 'projectName', 'siteAddress', 'client', 'principalContractor', 'scope', 'revisionNote')},
    ${defineDate('startDate')} NOT NULL,
    ${defineDate('endDate')},
    ${defineDate('reviewDate')},
    supervisorWorkerId TEXT REFERENCES workers (id),
    ${defineText('emergencyNumber', 'firstAider', 'assemblyPoint', 'nearestHospital', 'rescuePlan')},
    ${defineJson('ppe')},
    ${defineJson('customPpe')},
    ${defineJson('highRiskWork')},
    ${defineText('highRiskWorkOther', 'complianceOwner', 'complianceMethod')},
    ${defineText('controlReviewOwner', 'controlReviewMethod', 'workersConsulted')},
    ${defineDate('givenToContractorOn')},
    ${defineText('authorName', 'authorRole', 'reviewerName', 'reviewerRole', 'approverName', 'approverRole')},
    ${defineDate('authoredOn')},
    ${defineDate('reviewedOn')},
    ${defineDate('approvedOn')},
    ${defineJson('previousJobTerms')},
    UNIQUE (sequence, version)
  ) STRICT`,
  "CREATE UNIQUE INDEX oneApprovedVersion ON documents (sequence) WHERE status = 'Approved'",
  'CREATE INDEX documentsByUpdate ON documents (updatedAt, sequence, version, searchText)',
  'CREATE INDEX documentsByStatus ON documents (status, updatedAt, sequence, version, searchText)',
  'CREATE INDEX documentsBySupervisor ON documents (supervisorWorkerId)',

  `CREATE TABLE sectionEntries (
    ${DOCUMENT_ID},
    ${defineText('sectionKey', 'body')},
    ${defineBoolean('notApplicable')},
    PRIMARY KEY (documentId, sectionKey)
  ) STRICT`,

  `CREATE TABLE methodSteps (
    ${DOCUMENT_ID},
    ${defineText('id', 'description')},
    sortIndex INTEGER NOT NULL,
    PRIMARY KEY (documentId, id)
  ) STRICT`,

  // templateId has no foreign key, because deleting a library hazard must not change a document.
  `CREATE TABLE hazardEntries (
    ${DOCUMENT_ID},
    id TEXT NOT NULL,
    templateId TEXT,
    applicability TEXT NOT NULL CHECK (applicability IN ('Unanswered', 'Applicable', 'NA')),
    ${HAZARD_TEXT_COLUMNS},
    ${defineBoolean('hasSuggestedText')},
    ${defineScore('likelihood')},
    ${defineScore('severity')},
    ${defineScore('residualLikelihood')},
    ${defineScore('residualSeverity')},
    ${defineText('furtherActions', 'actionOwner')},
    ${defineDate('actionDueOn')},
    ${defineBoolean('actionDone')},
    sortIndex INTEGER NOT NULL,
    PRIMARY KEY (documentId, id)
  ) STRICT`,

  `CREATE TABLE hazardStepLinks (
    ${DOCUMENT_ID},
    ${defineText('hazardId', 'methodStepId')},
    PRIMARY KEY (documentId, hazardId, methodStepId),
    FOREIGN KEY (documentId, hazardId) REFERENCES hazardEntries (documentId, id) ON DELETE CASCADE,
    FOREIGN KEY (documentId, methodStepId) REFERENCES methodSteps (documentId, id) ON DELETE CASCADE
  ) STRICT`,

  `CREATE TABLE documentWorkers (
    ${DOCUMENT_ID},
    workerId TEXT NOT NULL REFERENCES workers (id),
    PRIMARY KEY (documentId, workerId)
  ) STRICT`,
  'CREATE INDEX documentWorkersByWorker ON documentWorkers (workerId)',

  `CREATE TABLE documentEvidence (
    ${DOCUMENT_ID},
    workerId TEXT NOT NULL,
    evidenceId TEXT NOT NULL REFERENCES evidenceItems (id) ON DELETE CASCADE,
    PRIMARY KEY (documentId, evidenceId),
    FOREIGN KEY (documentId, workerId) REFERENCES documentWorkers (documentId, workerId) ON DELETE CASCADE
  ) STRICT`,
  'CREATE INDEX documentEvidenceByEvidence ON documentEvidence (evidenceId)',

  `CREATE TABLE workerSnapshots (
    ${DOCUMENT_ID},
    ${defineText('id', 'name', 'trade', 'employer', 'phone')},
    PRIMARY KEY (documentId, id)
  ) STRICT`,

  `CREATE TABLE evidenceSnapshots (
    ${DOCUMENT_ID},
    ${defineText('id', 'workerId')},
    ${EVIDENCE_COLUMNS},
    PRIMARY KEY (documentId, id),
    FOREIGN KEY (documentId, workerId) REFERENCES workerSnapshots (documentId, id) ON DELETE CASCADE
  ) STRICT`,

  `CREATE TABLE attachments (
    ${DOCUMENT_ID},
    ${defineText('id', 'title', 'addedAt')},
    category TEXT NOT NULL CHECK (category IN ('PAT', 'COSHH', 'SDS', 'Image', 'Other')),
    ${STORED_FILE_COLUMNS},
    PRIMARY KEY (documentId, id)
  ) STRICT`,

  `CREATE TABLE substances (
    ${DOCUMENT_ID},
    ${defineText('id', 'product', 'usage', 'controls', 'firstAid')},
    ${defineJson('ghsClasses')},
    ${defineJson('exposureRoutes')},
    sdsAttachmentId TEXT,
    sortIndex INTEGER NOT NULL,
    PRIMARY KEY (documentId, id),
    FOREIGN KEY (documentId, sdsAttachmentId) REFERENCES attachments (documentId, id)
  ) STRICT`,

  `CREATE TABLE signatures (
    ${DOCUMENT_ID},
    role TEXT NOT NULL CHECK (role IN ('author', 'reviewer', 'approver')),
    ${defineText('signerName', 'signaturePath', 'signedAt')},
    version INTEGER NOT NULL,
    PRIMARY KEY (documentId, role)
  ) STRICT`,

  `CREATE TABLE briefings (
    ${DOCUMENT_ID},
    ${defineText('id', 'attendeeName', 'briefedBy')},
    workerId TEXT NOT NULL REFERENCES workers (id),
    ${defineDate('briefedOn')} NOT NULL,
    ${defineBoolean('acknowledged')},
    signaturePath TEXT,
    signedAt TEXT CHECK ((signedAt IS NULL) = (signaturePath IS NULL)),
    PRIMARY KEY (documentId, id)
  ) STRICT`,
  'CREATE INDEX briefingsByWorker ON briefings (workerId)',

  `CREATE VIEW referencedFiles (path) AS
    SELECT logoPath FROM company WHERE logoPath IS NOT NULL
    ${['evidenceItems', 'evidenceSnapshots', 'attachments']
      .map(
        (table) => `
          UNION ALL SELECT filePath FROM ${table}
          UNION ALL SELECT thumbnailPath FROM ${table} WHERE thumbnailPath IS NOT NULL`,
      )
      .join('')}`,
];
