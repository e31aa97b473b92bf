import { getUnlistedCrew } from '@/domain/briefings';
import { formatTimestamp } from '@/domain/dates';
import type { Briefing } from '@/domain/signOff';

import { renderSignature, renderSubsection, renderText, splitIntoRows } from '../blocks';
import { html, type Html } from '../html';
import { formatDate, type PrintInput } from '../printInput';
import { renderTable, type Column } from '../table';

const BLANK_ROW_COUNT = 6;

/** A table of this many signing rows fits on one page, so a row to fill in is never parted from its headings. */
const MAX_ROWS_PER_TABLE = 16;

/** A recorded briefing, or a row to fill in on paper. */
type SigningRow = Pick<Briefing, 'attendeeName'> & Partial<Briefing>;

function renderAttendeeSignature({ company }: PrintInput, { signaturePath, signedAt }: SigningRow): Html | null {
  if (!signaturePath) return null;
  return renderSignature(signaturePath, signedAt ? formatTimestamp(signedAt, company.dateFormat) : '');
}

function renderAcknowledgement({ acknowledged }: SigningRow): Html | null {
  return acknowledged === undefined ? null : renderText(acknowledged ? 'Yes' : 'No');
}

function renderSigningTable(input: PrintInput, rows: SigningRow[]): Html[] {
  const columns: Column<SigningRow>[] = [
    { heading: 'Attendee', width: 21, renderCell: ({ attendeeName }) => renderText(attendeeName, 'strong') },
    { heading: 'Date', width: 14, renderCell: ({ briefedOn = null }) => renderText(formatDate(input, briefedOn)) },
    { heading: 'Briefed by', width: 19, renderCell: ({ briefedBy = '' }) => renderText(briefedBy) },
    { heading: 'Acknowledged', width: 14, renderCell: renderAcknowledgement },
    { heading: 'Signature', width: 32, renderCell: (row) => renderAttendeeSignature(input, row) },
  ];
  const writableColumns = columns.map((column) => ({ ...column, isWritable: true }));
  return renderTable(writableColumns, rows, 'signing ruled');
}

function renderBlankTables(input: PrintInput): Html[] {
  const unlistedNames = getUnlistedCrew(input.content).map(({ name }) => name);
  const names = [...unlistedNames, ...Array.from({ length: BLANK_ROW_COUNT }, () => '')];
  const rows = names.map((attendeeName) => ({ attendeeName }));
  return splitIntoRows(rows, MAX_ROWS_PER_TABLE).map(
    (tableRows) => html`<div class="blank-table unbroken">${renderSigningTable(input, tableRows)}</div>`,
  );
}

export function renderCommunicationRecord(input: PrintInput): Html[] {
  const { document, briefings } = input.content;
  const declaration = html`<p class="declaration">
    By signing, I confirm that I have been briefed on ${document.ref}, that I understand the hazards and controls, and
    that I will stop work and tell my supervisor if anything changes.
  </p>`;
  const blankTables = renderBlankTables(input);
  const tables =
    briefings.length > 0
      ? [...renderSigningTable(input, briefings), ...renderSubsection('Further briefings', blankTables)]
      : blankTables;
  return [declaration, ...tables];
}
