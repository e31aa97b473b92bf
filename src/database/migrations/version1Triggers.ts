// These triggers enforce the status rules for every writer. A row whose document does not exist passes them, which
// lets a delete cascade, and lets a restore insert child rows first with foreign keys deferred.

const NOT_DRAFT = "IN ('InReview', 'Approved', 'Superseded')";
const ISSUED = "IN ('Approved', 'Superseded')";
const NOT_DRAFT_OR_APPROVED = "IN ('InReview', 'Superseded')";

function createGuard(name: string, event: string, table: string, condition: string): string {
  return `CREATE TRIGGER ${name} BEFORE ${event} ON ${table} WHEN ${condition}
    BEGIN SELECT RAISE(ABORT, 'DOCUMENT_READ_ONLY: ${name}'); END`;
}

function matchStatus(row: 'OLD' | 'NEW', lockedStatuses: string): string {
  return `(SELECT status FROM documents WHERE id = ${row}.documentId) ${lockedStatuses}`;
}

function createTableGuards(
  table: string,
  lockedStatuses: string,
  { updateEvent = 'UPDATE', deleteCondition = 'TRUE' } = {},
): string[] {
  return [
    createGuard(`${table}InsertGuard`, 'INSERT', table, matchStatus('NEW', lockedStatuses)),
    createGuard(`${table}UpdateGuard`, updateEvent, table, matchStatus('OLD', lockedStatuses)),
    createGuard(`${table}DeleteGuard`, 'DELETE', table, `${matchStatus('OLD', lockedStatuses)} AND ${deleteCondition}`),
  ];
}

const DOCUMENT_CONTENT_COLUMNS = `type, title, projectName, siteAddress, client, principalContractor, scope, revisionNote,
  startDate, endDate, reviewDate, supervisorWorkerId, emergencyNumber, firstAider, assemblyPoint, nearestHospital,
  rescuePlan, ppe, customPpe, highRiskWork, highRiskWorkOther, complianceOwner, complianceMethod, controlReviewOwner,
  controlReviewMethod, workersConsulted, previousJobTerms`;

const SIGN_OFF_COLUMNS = `authorName, authorRole, authoredOn, reviewerName, reviewerRole, reviewedOn, approverName,
  approverRole, approvedOn`;

const HAZARD_CONTENT_COLUMNS = `documentId, id, templateId, applicability, category, title, harm, controls, synonyms,
  atRisk, controlTypes, ppe, hasSuggestedText, likelihood, severity, residualLikelihood, residualSeverity,
  furtherActions, actionOwner, actionDueOn, sortIndex`;

// ON DELETE SET NULL would also clear substances.documentId, which is part of the same foreign key.
const UNLINK_SDS = `BEGIN
  UPDATE substances SET sdsAttachmentId = NULL WHERE documentId = OLD.documentId AND sdsAttachmentId = OLD.id; END`;

export const VERSION_1_TRIGGERS = [
  createGuard('identityGuard', 'UPDATE OF id, sequence, version, ref, parentId, createdAt', 'documents', 'TRUE'),
  createGuard('contentGuard', `UPDATE OF ${DOCUMENT_CONTENT_COLUMNS}`, 'documents', `OLD.status ${NOT_DRAFT}`),
  createGuard('signOffGuard', `UPDATE OF ${SIGN_OFF_COLUMNS}`, 'documents', `OLD.status ${ISSUED}`),
  createGuard(
    'contractorDateGuard',
    'UPDATE OF givenToContractorOn',
    'documents',
    `OLD.status ${NOT_DRAFT_OR_APPROVED}`,
  ),
  createGuard(
    'transitionGuard',
    'UPDATE OF status',
    'documents',
    `(OLD.status, NEW.status) NOT IN (VALUES
      ('Draft', 'InReview'), ('InReview', 'Draft'), ('InReview', 'Approved'), ('Approved', 'Superseded'))`,
  ),

  ...['sectionEntries', 'methodSteps', 'hazardStepLinks', 'documentWorkers', 'attachments', 'substances'].flatMap(
    (table) => createTableGuards(table, NOT_DRAFT),
  ),
  ...createTableGuards('hazardEntries', NOT_DRAFT, { updateEvent: `UPDATE OF ${HAZARD_CONTENT_COLUMNS}` }),
  createGuard('actionDoneGuard', 'UPDATE OF actionDone', 'hazardEntries', matchStatus('OLD', NOT_DRAFT_OR_APPROVED)),
  // Deleting an evidence record removes its links. An issued version keeps its snapshot.
  ...createTableGuards('documentEvidence', NOT_DRAFT, {
    deleteCondition: 'EXISTS (SELECT 1 FROM evidenceItems WHERE id = OLD.evidenceId)',
  }),
  ...['workerSnapshots', 'evidenceSnapshots', 'signatures'].flatMap((table) => createTableGuards(table, ISSUED)),
  ...createTableGuards('briefings', NOT_DRAFT_OR_APPROVED),

  `CREATE TRIGGER unlinkDeletedSds BEFORE DELETE ON attachments ${UNLINK_SDS}`,
  `CREATE TRIGGER unlinkRecategorizedSds AFTER UPDATE OF category ON attachments WHEN NEW.category <> 'SDS' ${UNLINK_SDS}`,
];
