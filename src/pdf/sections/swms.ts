import { getKeys } from '@/domain/collections';
import { listLabeledTexts } from '@/domain/documentFields';
import type { SafetyDocument } from '@/domain/documents';
import { getHighRiskWorkLabel, HIGH_RISK_WORK_LABELS } from '@/domain/swms';

import { renderFactRows, renderSubsection, renderText, splitIntoRows } from '../blocks';
import { html, type Html } from '../html';
import { formatDate, type PrintInput } from '../printInput';

const CHECKLIST_COLUMN_COUNT = 3;

function renderChecklist(items: { label: string; isChecked: boolean }[]): Html[] {
  const cells = items.map(
    ({ label, isChecked }) =>
      html`<div class="check ${isChecked && 'checked'}">
        <div class="checkbox">${isChecked && '✓'}</div>
        ${renderText(label)}
      </div>`,
  );
  const rows = splitIntoRows(cells, CHECKLIST_COLUMN_COUNT).map((row) => html`<div class="checks">${row}</div>`);
  return [html`<div class="unbroken">${rows}</div>`];
}

/** Prints the whole list, as Safe Work Australia's template does, so that a reviewer sees what was ruled out. */
function renderHighRiskWork(document: SafetyDocument): Html[] {
  const { highRiskWork } = document;
  if (highRiskWork.length === 0) return [];
  return renderChecklist(
    getKeys(HIGH_RISK_WORK_LABELS).map((key) => ({
      label: getHighRiskWorkLabel(key, document),
      isChecked: highRiskWork.includes(key),
    })),
  );
}

export function renderSwms(input: PrintInput): Html[] {
  const { document } = input.content;
  if (document.type !== 'SWMS') return [];
  const arrangements = [
    ...renderFactRows(listLabeledTexts(document, ['complianceOwner', 'complianceMethod'])),
    ...renderFactRows(listLabeledTexts(document, ['controlReviewOwner', 'controlReviewMethod'])),
    ...renderFactRows([
      ...listLabeledTexts(document, ['workersConsulted']),
      ['Given to the principal contractor', formatDate(input, document.givenToContractorOn)],
    ]),
  ];
  return [...renderHighRiskWork(document), ...renderSubsection('Monitoring, review and consultation', arrangements)];
}
