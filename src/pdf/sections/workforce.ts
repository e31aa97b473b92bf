import { getWorkerName, orderEvidenceByWorker } from '@/domain/documents';
import { joinText } from '@/domain/text';
import { EVIDENCE_KIND_LABELS, getExpiryStatus, type CrewMember, type EvidenceItem } from '@/domain/workforce';

import { joinBlocks, renderBadge, renderSubsection, renderText } from '../blocks';
import { html, type Html } from '../html';
import { formatDate, type PrintInput } from '../printInput';
import { renderTable, type Column } from '../table';

function renderCrew({ content: { crew, document } }: PrintInput): Html[] {
  const columns: Column<CrewMember>[] = [
    {
      heading: 'Name',
      width: 28,
      renderCell: ({ id, name }) =>
        joinBlocks([
          renderText(name, 'strong'),
          id === document.supervisorWorkerId && renderText('Supervises this job', 'note'),
        ]),
    },
    { heading: 'Trade', width: 26, renderCell: ({ trade }) => renderText(trade) },
    { heading: 'Employer', width: 27, renderCell: ({ employer }) => renderText(employer) },
    { heading: 'Phone', width: 19, renderCell: ({ phone }) => renderText(phone) },
  ];
  return renderTable(columns, crew);
}

function renderExpiryStatus({ today }: PrintInput, { expiresOn }: EvidenceItem): Html | null {
  if (expiresOn === null) return null;
  const status = getExpiryStatus(expiresOn, today);
  if (status === 'expired') return renderBadge('Expired', 'veryHigh');
  return status === 'expiring' ? renderBadge('Expires soon', 'medium') : renderText('In date');
}

function renderEvidence(input: PrintInput): Html[] {
  const rows = orderEvidenceByWorker(input.content);
  const columns: Column<EvidenceItem>[] = [
    {
      heading: 'Held by',
      width: 20,
      renderCell: (item) => renderText(getWorkerName(item, input.content) ?? '', 'strong'),
    },
    {
      heading: 'Evidence',
      width: 37,
      renderCell: ({ title, kind, number }) =>
        joinBlocks([renderText(title), renderText(joinText([EVIDENCE_KIND_LABELS[kind], number]), 'note')]),
    },
    { heading: 'Issued', width: 14, renderCell: ({ issuedOn }) => renderText(formatDate(input, issuedOn)) },
    { heading: 'Expires', width: 14, renderCell: ({ expiresOn }) => renderText(formatDate(input, expiresOn)) },
    { heading: 'Status', width: 15, renderCell: (item) => renderExpiryStatus(input, item) },
  ];
  const caption = html`<div class="note caption">Expiry checked on ${formatDate(input, input.today)}.</div>`;
  return rows.length > 0 ? [...renderTable(columns, rows), caption] : [];
}

export function renderWorkforce(input: PrintInput): Html[] {
  return [...renderCrew(input), ...renderSubsection('Competency evidence', renderEvidence(input))];
}
