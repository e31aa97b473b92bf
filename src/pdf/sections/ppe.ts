import type { SafetyDocument } from '@/domain/documents';
import { PPE_LABELS } from '@/domain/ppe';
import { isBlank } from '@/domain/text';
import { PPE_PICTOGRAMS } from '@/theme/ppePictograms';

import { renderText, splitIntoRows } from '../blocks';
import { html, type Html } from '../html';

const ITEMS_PER_ROW = 4;

/** An exclamation mark, as on the general mandatory action sign. */
const CUSTOM_PPE_PICTOGRAM = 'M12 3v12 M12 20v.5';

function renderPpeItem(label: string, pathData: string): Html {
  const sign = html`<svg viewBox="-7 -7 38 38">
    <circle cx="12" cy="12" r="19" />
    <path d="${pathData}" />
  </svg>`;
  return html`<div class="ppe-item">${sign}${renderText(label, 'strong')}</div>`;
}

export function renderPpe({ ppe, customPpe }: SafetyDocument): Html[] {
  const items = [
    ...ppe.map((key) => renderPpeItem(PPE_LABELS[key], PPE_PICTOGRAMS[key])),
    ...customPpe.filter((label) => !isBlank(label)).map((label) => renderPpeItem(label, CUSTOM_PPE_PICTOGRAM)),
  ];
  const rows = splitIntoRows(items, ITEMS_PER_ROW).map((row) => html`<div class="ppe-row unbroken">${row}</div>`);
  // One block, so that nobody reads part of the list as the whole.
  return rows.length > 0 ? [html`${rows}`] : [];
}
