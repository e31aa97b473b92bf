// A section renders to a flat list of blocks, so that a heading can be kept on one page with the block after it.
// Each function returns null or an empty list for blank input, which is how empty headings and columns disappear.
import { formatRiskRating, getRiskBand } from '@/domain/risk';
import { SIGNATURE_VIEW_BOX } from '@/domain/signOff';
import { isBlank, splitLines } from '@/domain/text';

import { html, type Html } from './html';

const BULLET_PREFIX = /^[-•*]\s+/;

export function compactBlocks(blocks: readonly (Html | null | false)[]): Html[] {
  return blocks.filter((block) => block !== null && block !== false);
}

export function joinBlocks(blocks: readonly (Html | null | false)[]): Html | null {
  const presentBlocks = compactBlocks(blocks);
  return presentBlocks.length > 0 ? html`${presentBlocks}` : null;
}

/** WebKit ignores `break-after: avoid`, so `heading` shares an unbreakable wrapper with the first block. */
export function prependHeading(heading: Html, blocks: readonly Html[]): Html[] {
  const [firstBlock, ...otherBlocks] = blocks;
  return firstBlock ? [html`<div class="with-heading">${heading}${firstBlock}</div>`, ...otherBlocks] : [];
}

export function renderSubsection(title: string, blocks: readonly Html[]): Html[] {
  return prependHeading(html`<h2>${title}</h2>`, blocks);
}

/** Keeps the line breaks of `text`. */
export function renderText(text: string, className = ''): Html | null {
  return isBlank(text) ? null : html`<div class="text ${className}" dir="auto">${text.trim()}</div>`;
}

function renderBullet(line: string): Html {
  return html`<div class="bullet" dir="auto">${line.replace(BULLET_PREFIX, '')}</div>`;
}

export function renderBullets(text: string): Html | null {
  return joinBlocks(splitLines(text).map(renderBullet));
}

/** Returns one block per line. A line that starts with a dash or a bullet becomes a list item. */
export function renderParagraphs(text: string): Html[] {
  return splitLines(text).map((line) =>
    BULLET_PREFIX.test(line) ? renderBullet(line) : html`<p dir="auto">${line}</p>`,
  );
}

export function renderFact(label: string, value: Html | null): Html | null {
  return (
    value &&
    html`<div class="fact">
      <div class="label">${label}</div>
      ${value}
    </div>`
  );
}

export function splitIntoRows<Item>(items: readonly Item[], rowLength: number): Item[][] {
  const rowCount = Math.ceil(items.length / rowLength);
  return Array.from({ length: rowCount }, (_, index) => items.slice(index * rowLength, (index + 1) * rowLength));
}

/** Returns the non-blank `[label, text]` pairs, two to a row. */
export function renderFactRows(facts: readonly (readonly [string, string])[]): Html[] {
  const cells = compactBlocks(facts.map(([label, text]) => renderFact(label, renderText(text))));
  return splitIntoRows(cells, 2).map((row) => html`<div class="facts">${row}</div>`);
}

export function renderBadge(label: string, className: string): Html {
  return html`<span class="badge ${className}">${label}</span>`;
}

export function renderRatingBadge(rating: number | null): Html {
  return renderBadge(formatRiskRating(rating), rating === null ? 'unrated' : getRiskBand(rating));
}

export function renderSignature(signaturePath: string, caption: string): Html {
  const viewBox = `0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`;
  const drawing = html`<svg viewBox="${viewBox}"><path d="${signaturePath}" /></svg>`;
  return html`<div class="signature">${drawing}${renderText(caption, 'note')}</div>`;
}
