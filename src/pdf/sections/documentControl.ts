import { getKeys } from '@/domain/collections';
import { formatContactLine } from '@/domain/company';
import { formatTimestamp } from '@/domain/dates';
import { DOCUMENT_STATUS_LABELS, isIssued, type DocumentVersion } from '@/domain/documents';
import { SIGN_OFF_ROLES, type SignOffRole } from '@/domain/signOff';
import { isBlank, joinText } from '@/domain/text';

import { renderSignature, renderSubsection, renderText } from '../blocks';
import { html, type Html } from '../html';
import { formatDate, type PrintInput } from '../printInput';
import { renderTable, type Column } from '../table';

function renderRoleSignature({ content, company }: PrintInput, role: SignOffRole): Html | null {
  const signature = content.signatures.find((candidate) => candidate.role === role);
  if (!signature) return null;
  const caption = joinText([signature.signerName, formatTimestamp(signature.signedAt, company.dateFormat)], '\n');
  return renderSignature(signature.signaturePath, caption);
}

function renderSignOffTable(input: PrintInput): Html[] {
  const { document } = input.content;
  const columns: Column<SignOffRole>[] = [
    { heading: 'Sign-off', width: 13, renderCell: (role) => renderText(SIGN_OFF_ROLES[role].label, 'strong') },
    { heading: 'Name', width: 20, renderCell: (role) => renderText(document[SIGN_OFF_ROLES[role].nameField]) },
    { heading: 'Role', width: 20, renderCell: (role) => renderText(document[SIGN_OFF_ROLES[role].roleField]) },
    {
      heading: 'Date',
      width: 15,
      renderCell: (role) => renderText(formatDate(input, document[SIGN_OFF_ROLES[role].dateField])),
    },
    { heading: 'Signature', width: 32, renderCell: (role) => renderRoleSignature(input, role) },
  ];
  const writableColumns = columns.map((column) => ({ ...column, isWritable: true }));
  return renderTable(writableColumns, getKeys(SIGN_OFF_ROLES), 'signing');
}

function renderIssuer({ company }: PrintInput): Html | null {
  const details = joinText([
    company.name,
    formatContactLine(company),
    !isBlank(company.regNo) && `Registration no. ${company.regNo}`,
  ]);
  return renderText(details && `Prepared by ${details}`, 'note caption');
}

function renderRevisionHistory(input: PrintInput): Html[] {
  const { document, versions } = input.content;
  const columns: Column<DocumentVersion>[] = [
    { heading: 'Version', width: 13, renderCell: ({ version }) => renderText(String(version), 'strong') },
    { heading: 'Status', width: 20, renderCell: ({ status }) => renderText(DOCUMENT_STATUS_LABELS[status]) },
    {
      heading: 'Approved',
      width: 20,
      renderCell: ({ status, approvedOn }) => (isIssued(status) ? renderText(formatDate(input, approvedOn)) : null),
    },
    {
      heading: 'What changed',
      width: 47,
      renderCell: ({ version, revisionNote }) => renderText(revisionNote || (version === 1 ? 'First issue.' : '')),
    },
  ];
  return renderTable(columns, [document, ...versions.filter(({ version }) => version < document.version)]);
}

export function renderDocumentControl(input: PrintInput): Html[] {
  return [
    ...renderSubsection('Document control', [html`${renderSignOffTable(input)}${renderIssuer(input)}`]),
    ...renderSubsection('Revision history', renderRevisionHistory(input)),
  ];
}
