import { getKeys } from '@/domain/collections';
import { EMERGENCY_CONTACT_FIELD_KEYS, listLabeledTexts } from '@/domain/documentFields';
import { getVisibleSteps, type DocumentContent } from '@/domain/documents';
import { METHOD_SECTION_LABELS, type SectionKey } from '@/domain/sections';

import { prependHeading, renderFactRows, renderParagraphs, renderText } from '../blocks';
import type { HazardGroup } from '../hazardGroups';
import { html, type Html } from '../html';

function renderSteps(content: DocumentContent, hazardGroups: HazardGroup[]): Html[] {
  return getVisibleSteps(content).map((step, index) => {
    const group = hazardGroups.find(({ methodStepId }) => methodStepId === step.id);
    const hazardNames =
      group && [...group.repeatedHazards, ...group.hazards].map(({ code, title }) => `${code}\u00a0${title}`);
    return html`
      <div class="step">
        <div class="step-number">${index + 1}</div>
        <div class="step-text">
          ${renderText(step.description)}${hazardNames && renderText(`Hazards: ${hazardNames.join(' · ')}`, 'note')}
        </div>
      </div>
    `;
  });
}

function renderEmergencySection({ document, sections }: DocumentContent): Html[] {
  const procedure = [
    ...renderParagraphs(sections.emergency.body),
    ...prependHeading(html`<h3>Rescue plan</h3>`, renderParagraphs(document.rescuePlan)),
  ];
  // The cover has the same details, so they alone do not justify a section.
  if (procedure.length === 0) return [];
  const details = renderFactRows(listLabeledTexts(document, EMERGENCY_CONTACT_FIELD_KEYS));
  return details.length > 0 ? [html`<div class="panel emergency unbroken">${details}</div>`, ...procedure] : procedure;
}

function renderSectionBody(content: DocumentContent, sectionKey: SectionKey, hazardGroups: HazardGroup[]): Html[] {
  const { body, notApplicable } = content.sections[sectionKey];
  if (notApplicable) return [];
  if (sectionKey === 'emergency') return renderEmergencySection(content);
  return [...renderParagraphs(body), ...(sectionKey === 'methodology' ? renderSteps(content, hazardGroups) : [])];
}

/** Puts `title` in the left margin, beside the first of `blocks`. */
function renderMethodSection(title: string, blocks: Html[]): Html[] {
  const [firstBlock, ...otherBlocks] = blocks.map((block) => html`<div class="method-block">${block}</div>`);
  return firstBlock
    ? [
        html`<div class="method-start unbroken">
          <h2>${title}</h2>
          ${firstBlock}
        </div>`,
        ...otherBlocks,
      ]
    : [];
}

export function renderMethodStatement(content: DocumentContent, hazardGroups: HazardGroup[]): Html[] {
  return getKeys(METHOD_SECTION_LABELS).flatMap((sectionKey) =>
    renderMethodSection(METHOD_SECTION_LABELS[sectionKey], renderSectionBody(content, sectionKey, hazardGroups)),
  );
}
