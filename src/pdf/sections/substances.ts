import { getVisibleSubstances, type DocumentContent } from '@/domain/documents';
import type { Attachment } from '@/domain/files';
import { EXPOSURE_ROUTE_LABELS, GHS_CLASS_LABELS, type Substance } from '@/domain/substances';

import { joinBlocks, renderBadge, renderFact, renderParagraphs, renderText } from '../blocks';
import { html, type Html } from '../html';

function renderFacts(facts: (Html | null)[]): Html | null {
  const cells = joinBlocks(facts);
  return cells && html`<div class="facts">${cells}</div>`;
}

function renderSubstance(substance: Substance, attachments: Attachment[]): Html {
  const dataSheet = attachments.find(({ id }) => id === substance.sdsAttachmentId);
  const routes = substance.exposureRoutes.map((route) => EXPOSURE_ROUTE_LABELS[route]).join(', ');
  const classes = joinBlocks(substance.ghsClasses.map((ghsClass) => renderBadge(GHS_CLASS_LABELS[ghsClass], 'ghs')));
  const rows = [
    [renderFact('Used for', renderText(substance.usage)), renderFact('Exposure routes', renderText(routes))],
    [renderFact('Controls', renderText(substance.controls)), renderFact('First aid', renderText(substance.firstAid))],
    [renderFact('Safety Data Sheet', renderText(dataSheet?.title ?? ''))],
  ];
  return html`
    <div class="substance unbroken">
      <div class="substance-name">${renderText(substance.product, 'strong')}${classes}</div>
      ${rows.map(renderFacts)}
    </div>
  `;
}

export function renderSubstances(content: DocumentContent): Html[] {
  const { body, notApplicable } = content.sections.substances;
  return [
    ...(notApplicable ? [] : renderParagraphs(body)),
    ...getVisibleSubstances(content).map((substance) => renderSubstance(substance, content.attachments)),
  ];
}
