import { formatContactLine } from '@/domain/company';
import { DOCUMENT_STATUS_LABELS, type DocumentStatus } from '@/domain/documents';
import { PDF_DISCLAIMER } from '@/domain/disclaimer';

import { renderBadge } from '../blocks';
import { POINTS_PER_EM, type PageGeometry } from '../geometry';
import { html, type Html } from '../html';
import { formatDate, type PrintInput } from '../printInput';

const STATUS_WARNINGS: Record<DocumentStatus, string | null> = {
  Draft: 'Draft – not approved for use',
  InReview: 'In review – not approved for use',
  Approved: null,
  Superseded: 'Superseded – do not use',
};

/** The header has a fixed height and truncates long details. The cover prints them in full. */
function renderHeader({ company, content: { document }, logoUri }: PrintInput): Html {
  const contactLine = formatContactLine(company);
  const warning = STATUS_WARNINGS[document.status];
  return html`
    <header>
      ${logoUri && html`<img src="${logoUri}" alt="" />`}
      <div class="company">
        <div class="company-name" dir="auto">${company.name}</div>
        <div class="company-contact note" dir="auto">${contactLine}</div>
      </div>
      <div class="identity">
        <div class="strong">${document.ref}</div>
        ${renderBadge(DOCUMENT_STATUS_LABELS[document.status], warning ? 'outlined' : 'approved')}
      </div>
    </header>
    ${warning && html`<div class="status-warning"><span>${warning}</span></div>`}
  `;
}

function renderFooter(input: PrintInput): Html {
  const { ref, version } = input.content.document;
  return html`
    <div class="strong">${ref} · Version ${version} · Generated ${formatDate(input, input.today)}</div>
    <div>${PDF_DISCLAIMER}</div>
  `;
}

/** Returns what assembly repeats on every page of one orientation. `tableHeading` sits directly above the content. */
export function renderFrame(input: PrintInput, { paper, content }: PageGeometry, tableHeading?: Html): Html {
  // A percentage padding refers to the width, so the footer's position does not depend on the engine's pixel size.
  const footerOffsetPercent = (100 * (content.top + content.height)) / content.width;
  return html`
    <div class="frame" style="width:${(100 * content.width) / paper.width}%">
      <div class="frame-top" style="height:${content.top / POINTS_PER_EM}em">${renderHeader(input)}${tableHeading}</div>
      <footer style="padding-top:${footerOffsetPercent}%"><div>${renderFooter(input)}</div></footer>
    </div>
  `;
}
