import { getKeys } from '@/domain/collections';
import { CONTROL_TYPE_LABELS, type HazardEntry } from '@/domain/hazards';
import { PPE_LABELS } from '@/domain/ppe';
import { calculateRiskRating, type RiskScore } from '@/domain/risk';
import { joinText } from '@/domain/text';

import { joinBlocks, prependHeading, renderBadge, renderBullets, renderRatingBadge, renderText } from '../blocks';
import type { HazardGroup, NumberedHazard } from '../hazardGroups';
import { html, type Html } from '../html';
import { formatDate, type PrintInput } from '../printInput';
import { createTableLayout, type Column } from '../table';

function renderRating(likelihood: RiskScore | null, severity: RiskScore | null): Html | null {
  const rating = calculateRiskRating(likelihood, severity);
  return rating === null
    ? null
    : html`${renderRatingBadge(rating)}
        <div class="note">L${likelihood} × S${severity}</div>`;
}

function renderControls({ content }: PrintInput, { controls, controlTypes, ppe: usualPpe }: HazardEntry): Html | null {
  // The author cannot edit a hazard's own PPE, so the document's checklist decides.
  const ppe = usualPpe.filter((key) => content.document.ppe.includes(key));
  const typeLabels = getKeys(CONTROL_TYPE_LABELS)
    .filter((controlType) => controlTypes.includes(controlType))
    .map((controlType) => CONTROL_TYPE_LABELS[controlType]);
  const notes = [
    typeLabels.length > 0 && `Control types: ${typeLabels.join(', ')}`,
    ppe.length > 0 && `Wear: ${ppe.map((key) => PPE_LABELS[key]).join(', ')}`,
  ];
  return joinBlocks([renderBullets(controls), renderText(joinText(notes), 'note')]);
}

function renderAction(input: PrintInput, hazard: HazardEntry): Html | null {
  const dueDate = hazard.actionDueOn && `Due ${formatDate(input, hazard.actionDueOn)}`;
  const action = joinBlocks([
    renderText(hazard.furtherActions),
    renderText(joinText([hazard.actionOwner, dueDate], '\n'), 'note'),
  ]);
  return action && joinBlocks([action, hazard.actionDone && renderBadge('✓ Done', 'outlined')]);
}

function getColumns(input: PrintInput): Column<NumberedHazard>[] {
  return [
    { heading: 'No.', width: 4.4, renderCell: ({ code }) => renderText(code, 'code') },
    {
      heading: 'Hazard and harm',
      width: 15.4,
      renderCell: ({ title, harm }) => joinBlocks([renderText(title, 'strong'), renderText(harm, 'note')]),
    },
    { heading: 'Who is at risk', width: 9.4, renderCell: ({ atRisk }) => renderText(atRisk.join('\n')) },
    {
      heading: 'Before controls',
      width: 9.2,
      placeholder: 'Not rated',
      renderCell: (hazard) => renderRating(hazard.likelihood, hazard.severity),
    },
    { heading: 'Controls', width: 40.4, renderCell: (hazard) => renderControls(input, hazard) },
    {
      heading: 'After controls',
      width: 9.2,
      placeholder: 'Not rated',
      renderCell: (hazard) => renderRating(hazard.residualLikelihood, hazard.residualSeverity),
    },
    { heading: 'Further actions', width: 12, renderCell: (hazard) => renderAction(input, hazard) },
  ];
}

function renderCrossReferences({ repeatedHazards }: HazardGroup): Html | null {
  if (repeatedHazards.length === 0) return null;
  const names = repeatedHazards.map(({ code, title }) => html`<span><b>${code}</b>&nbsp;<bdi>${title}</bdi></span>`);
  return html`<div class="cross-references unbroken">
    <span class="note">Assessed earlier, and also in this step:</span>${names}
  </div>`;
}

/** The column headings are separate because they belong to the frame: WebKit does not repeat a `<thead>`. */
export function renderRiskTable(input: PrintInput, groups: HazardGroup[]): { headingRow: Html; blocks: Html[] } {
  const hazards = groups.flatMap((group) => group.hazards);
  const { headingRow, renderRow } = createTableLayout(getColumns(input), hazards);
  const blocks: Html[] = [];
  for (const group of groups) {
    const heading = html`<div class="group-title">${group.title}</div>
      ${renderCrossReferences(group)}`;
    if (group.hazards.length > 0) {
      blocks.push(...prependHeading(heading, group.hazards.map(renderRow)));
    } else {
      // A step with only cross-references stays with the row before it, so that it never has a page to itself.
      const previousBlock = blocks.pop();
      blocks.push(
        html`<div class="unbroken">
          ${previousBlock}
          <div class="unbroken">${heading}</div>
        </div>`,
      );
    }
  }
  return { headingRow, blocks };
}
