import { EMERGENCY_SITE_FIELD_KEYS, listLabeledTexts } from '@/domain/documentFields';
import { DOCUMENT_TYPE_LABELS, getSupervisor } from '@/domain/documents';
import { filterHazards, type HazardEntry } from '@/domain/hazards';
import { getInitialRating, getResidualRating } from '@/domain/risk';
import { formatCount, isBlank, joinText } from '@/domain/text';
import { filterExpiredEvidence } from '@/domain/workforce';

import {
  compactBlocks,
  joinBlocks,
  renderFactRows,
  renderParagraphs,
  renderRatingBadge,
  renderSubsection,
  renderText,
} from '../blocks';
import { html, type Html } from '../html';
import { formatDate, type PrintInput } from '../printInput';
import { renderDocumentControl } from './documentControl';

const HIGHEST_RISK_COUNT = 3;

function renderProjectFacts(input: PrintInput): Html[] {
  const { document } = input.content;
  const hasDateRange = document.endDate !== null && document.endDate !== document.startDate;
  const startDate = formatDate(input, document.startDate);
  return renderFactRows([
    ['Project', document.projectName],
    ['Site', document.siteAddress],
    ['Client', document.client],
    ['Principal contractor', document.principalContractor],
    hasDateRange ? ['Dates', `${startDate} to ${formatDate(input, document.endDate)}`] : ['Start date', startDate],
    ['Supervisor', getSupervisor(input.content)?.name ?? ''],
    ['Review date', formatDate(input, document.reviewDate)],
  ]);
}

function renderContents(chapterTitles: string[]): Html {
  const rows = chapterTitles.map(
    (title, index) => html`<div class="contents-row"><b>${index + 1}</b><span>${title}</span></div>`,
  );
  return html`<nav>
    <div class="contents-heading"><div class="label">Contents</div></div>
    ${rows}
  </nav>`;
}

function renderRiskChange(hazard: HazardEntry, initialRating: number): Html {
  const badges = html`${renderRatingBadge(initialRating)}<span class="arrow">→</span
    >${renderRatingBadge(getResidualRating(hazard))}`;
  return html`<div class="risk-change">${renderText(hazard.title)}${badges}</div>`;
}

function renderHighestRisks(hazards: HazardEntry[]): Html | null {
  const rows = filterHazards(hazards, 'Applicable')
    .map((hazard) => ({ hazard, rating: getInitialRating(hazard) ?? 0 }))
    .filter(({ rating }) => rating > 0)
    .sort((first, second) => second.rating - first.rating)
    .slice(0, HIGHEST_RISK_COUNT)
    .map(({ hazard, rating }) => renderRiskChange(hazard, rating));
  if (rows.length === 0) return null;
  return html`<div class="panel risks">
    <h3>Highest risks <span class="note">before and after controls</span></h3>
    ${rows}
  </div>`;
}

function renderEmergencyBox({ content: { document, sections } }: PrintInput): Html | null {
  const lines = listLabeledTexts(document, EMERGENCY_SITE_FIELD_KEYS)
    .filter(([, text]) => !isBlank(text))
    .map(([label, text]) => html`<div class="detail"><span class="note">${label}</span>${renderText(text)}</div>`);
  const hasNumber = !isBlank(document.emergencyNumber);
  if (sections.emergency.notApplicable || (!hasNumber && lines.length === 0)) return null;
  const heading = joinText(['In an emergency', hasNumber && `call ${document.emergencyNumber}`], ' ');
  return html`<div class="panel emergency">
    <h3>${heading}</h3>
    ${lines}
  </div>`;
}

function renderNotice({ content, today }: PrintInput): Html | null {
  const unansweredCount = filterHazards(content.hazards, 'Unanswered').length;
  const expiredCount = filterExpiredEvidence(content.evidence, today).length;
  const sentences = [
    unansweredCount > 0 && `${formatCount(unansweredCount, 'hazard is', 'hazards are')} unanswered and not assessed.`,
    expiredCount > 0 && `${formatCount(expiredCount, 'competency record has', 'competency records have')} expired.`,
  ];
  return renderText(joinText(sentences, ' '), 'notice');
}

export function renderCover(input: PrintInput, chapterTitles: string[], marker: Html): Html[] {
  const { document, hazards } = input.content;
  const panels = joinBlocks([renderHighestRisks(hazards), renderEmergencyBox(input)]);
  return compactBlocks([
    html`
      <div class="masthead">
        <div class="summary">
          <div class="document-type">${DOCUMENT_TYPE_LABELS[document.type]}${marker}</div>
          ${renderText(document.title, 'title')}${renderProjectFacts(input)}
        </div>
        ${renderContents(chapterTitles)}
      </div>
    `,
    renderNotice(input),
    ...renderSubsection('Scope of work', renderParagraphs(document.scope)),
    panels && html`<div class="panels">${panels}</div>`,
    ...renderDocumentControl(input),
  ]);
}
