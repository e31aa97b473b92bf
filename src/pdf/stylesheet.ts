// Every length is in em, because regions are printed at different scales. 1em is 10 pt on the paper, except inside an
// element that sets its own font size. Opacity is reserved for markers.
import type { HtmlPrinter, PrintFontWeight } from '@/platform/printing';

import { getAccentColors } from './accentColors';
import { CONTENTS_LIST, POINTS_PER_EM } from './geometry';
import { Html } from './html';

const POINTS_PER_CSS_PIXEL = { chromium: 0.75, webkit: 0.8 } as const;

function toEm(points: number): string {
  return `${points / POINTS_PER_EM}em`;
}

// One element wider than the sheet would shrink the whole document, hence `overflow-wrap` and `min-width`.
// An engine lays out for the screen before it prints. Showing only the first frame there still loads both fonts.
const BASE_RULES = `
@page { margin: 0 }
@media screen { section + section { display: none } }
* { box-sizing: border-box; margin: 0; min-width: 0 }
html {
  --ink: #1a1a2e; --muted: #525b69; --panel: #f1f4f8; --red: #b91c1c; --rule: 0.07em solid #cdd3dc;
  color: var(--ink); font-family: Inter, sans-serif; line-height: 1.4; overflow-wrap: anywhere;
  text-rendering: geometricPrecision; -webkit-text-size-adjust: none; text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
.new-page { break-before: page }
.continued { margin-top: 2.2em }
section { display: flow-root }
.unbroken, .with-heading, .row, .facts, .step, .panels, .named-list { break-inside: avoid }
/* Otherwise Chromium leaves the heading alone on a page when the block after it is taller than a page. */
.with-heading > :last-child { break-inside: auto }
.marker { width: 2px; height: 2px; vertical-align: middle }
.anchor { height: 0 }
h1, h2, h3, b, .strong { font-weight: 600 }
h1 { font-size: 1.5em; line-height: 1.3; padding-bottom: 0.55em; letter-spacing: -0.01em }
.chapter-number { margin-right: 0.6em; color: var(--accent-text) }
h2 { font-size: 1.08em; padding: 1.25em 0 0.45em; color: var(--accent-text) }
h1 + .with-heading > h2 { padding-top: 0 }
h3 { font-size: 0.95em; padding: 0.3em 0 }
p { font-size: 0.95em; line-height: 1.48; padding-bottom: 0.45em }
.text { white-space: pre-line }
.bullet { padding-inline-start: 1em; text-indent: -1em; padding-bottom: 0.15em }
.bullet::before { content: '•'; margin-inline-end: 0.44em; color: var(--accent-text) }
:not(.cell) > .bullet { font-size: 0.95em; padding-bottom: 0.35em }
.note { font-size: 0.86em; font-weight: 400; color: var(--muted) }
.caption { font-size: 0.75em; padding-top: 0.7em }
.label { font-size: 0.76em; font-weight: 600; letter-spacing: 0.04em; text-transform: uppercase; color: var(--muted) }
`;

// The bands get darker with the risk, so their order survives a black and white printer.
const COMPONENT_RULES = `
.badge {
  display: inline-block; padding: 0.18em 0.6em; border-radius: 0.4em;
  font-size: 0.88em; font-weight: 600; white-space: nowrap;
}
.low { background: #c9f0d3; color: #0b4a24 }
.medium { background: #fbc740 }
.high { background: #f98131 }
.veryHigh { background: var(--red); color: #fff }
.approved { background: #d1fae5; color: #065f46 }
.outlined { border: 0.12em solid; padding: 0.06em 0.5em }
.ghs { border: 0.12em solid var(--red); background: #fff; padding: 0.06em 0.5em }
.row { display: flex; font-size: 0.86em; line-height: 1.3; border-bottom: var(--rule) }
.cell { flex: none; padding: 0.6em 0.7em }
.cell .note { padding-top: 0.2em }
.cell .outlined { margin-top: 0.4em }
.headings { background: var(--accent); color: var(--on-accent); font-size: 0.76em; font-weight: 600; border: 0 }
.headings .cell { padding: 0.65em 0 0.65em 0.79em; white-space: nowrap }
.signing { min-height: 3.9em }
.signing .cell { display: flex; align-items: center; padding-top: 0.2em; padding-bottom: 0.2em }
.ruled .cell + .cell { border-left: var(--rule) }
.declaration { padding-bottom: 0.9em }
.blank-table + .blank-table { padding-top: 1.5em }
.signature { display: flex; align-items: center }
.signature svg {
  flex: none; width: 6.8em; height: 3.4em; margin-right: 0.6em;
  fill: none; stroke: #14213d; stroke-width: 9; stroke-linecap: round; stroke-linejoin: round;
}
.facts { display: flex; font-size: 0.9em; padding: 0.6em 0; border-top: var(--rule) }
.fact { flex: 1; padding-right: 1.2em }
.fact .label { padding-bottom: 0.15em }
.panel { padding: 0.8em 1.1em; border-radius: 0.5em; background: var(--panel) }
.emergency { background: #fdf1f1; border-left: 0.3em solid var(--red); border-radius: 0 0.5em 0.5em 0 }
.emergency.unbroken { margin-bottom: 0.7em; padding: 0.4em 1.1em }
.emergency .facts { border: 0; padding: 0.4em 0 }
`;

const FRAME_RULES = `
.frame { position: relative; margin: 0 auto }
.frame-top { position: absolute; top: 0; width: 100%; display: flex; flex-direction: column; padding-top: 2.2em }
.frame-top > * { flex: none }
header { display: flex; align-items: center; height: 4.4em; padding-bottom: 0.5em; border-bottom: 0.18em solid var(--accent) }
header img { flex: none; max-width: 12em; max-height: 3.4em; margin-right: 1em }
.company { flex: 1 }
.company-name, .company-contact { overflow: hidden; text-align: left }
.company-name { font-size: 1.15em; font-weight: 600; line-height: 1.3; white-space: nowrap; text-overflow: ellipsis }
.company-contact {
  font-size: 0.74em; line-height: 1.3; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2;
}
.identity { flex: none; padding-left: 1.5em; font-size: 0.9em; text-align: right }
.status-warning { background: var(--ink); color: #fff; height: 1.4em; display: flex; align-items: center; justify-content: center }
.status-warning span { font-size: 0.78em; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase }
.table-title { flex: 1; display: flex; align-items: center; justify-content: space-between }
.table-title h1 { padding: 0 }
.rating-key { font-size: 0.82em }
.rating-key .badge { margin-left: 0.6em }
footer > div { margin-top: 1.43em; font-size: 0.7em; color: var(--muted); padding-top: 0.8em; border-top: var(--rule) }
`;

const COVER_RULES = `
.masthead { display: flex; align-items: flex-start }
.summary { flex: 1; padding-right: 2.2em }
.document-type { font-size: 0.92em; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; color: var(--accent-text) }
.title { font-size: 2.3em; font-weight: 600; line-height: 1.15; letter-spacing: -0.02em; padding: 0.2em 0 0.55em }
.summary .text { font-weight: 600 }
nav {
  flex: none; width: ${toEm(CONTENTS_LIST.width)}; padding: ${toEm(CONTENTS_LIST.padding)};
  border-radius: 0.5em; background: var(--panel);
}
.contents-heading { height: ${toEm(CONTENTS_LIST.headingHeight)} }
.contents-row { display: flex; align-items: center; height: ${toEm(CONTENTS_LIST.rowHeight)}; border-top: var(--rule) }
.contents-row > * { font-size: 0.8em; white-space: nowrap }
.contents-row b { width: 1.7em; color: var(--accent-text) }
.notice {
  margin-top: 0.9em; padding: 0.6em 1em; font-size: 0.88em; font-weight: 600;
  background: #fef3c7; color: #78350f; border-left: 0.34em solid #b45309;
}
.panels { display: flex; padding-top: 1em }
.panels .panel { flex: 1 }
.panels .risks { flex: 1.3 }
.panels .panel + .panel { margin-left: 1em }
.panels h3 { padding-top: 0 }
.panels .emergency h3 { color: #991b1b }
.risk-change, .detail { display: flex; align-items: baseline; font-size: 0.84em; padding: 0.22em 0 }
.risk-change .text, .detail .text { flex: 1 }
.risk-change .text { padding-right: 0.6em }
.risk-change .badge { flex: none; width: 7.3em; padding-inline: 0; text-align: center }
.unrated { font-weight: 400; color: var(--muted) }
.arrow { flex: none; padding: 0 0.35em; color: var(--muted) }
.detail .note { flex: none; width: 9em }
`;

const CHAPTER_RULES = `
.method-start { clear: both; padding-top: 0.8em; margin-top: 0.45em; border-top: var(--rule) }
h1 + .method-start { margin-top: 0 }
.method-start h2 { float: left; width: 23.5%; padding: 0 0 0.3em; font-size: 0.95em; line-height: 1.48 }
.method-block { margin-left: 27% }
.method-block p { padding-bottom: 0.3em }
.step { display: flex; font-size: 0.95em; padding-bottom: 0.6em }
.step-number {
  flex: none; width: 2.1em; height: 2.1em; line-height: 2.1; margin-right: 1em; border-radius: 50%; text-align: center;
  font-size: 0.82em; font-weight: 600; background: var(--accent); color: var(--on-accent);
}
.step-text { flex: 1; padding-top: 0.12em }
.step-text .note { font-size: 0.8em; padding-top: 0.15em }
.checks { display: flex; font-size: 0.86em }
.check { display: flex; width: 33.33%; padding: 0.35em 1em 0.35em 0; color: var(--muted) }
.checkbox {
  flex: none; width: 1.35em; height: 1.35em; line-height: 1.2; margin-right: 0.6em; text-align: center;
  border: 0.1em solid #8a93a1; border-radius: 0.25em;
}
.checked { color: var(--ink); font-weight: 600 }
.checked .checkbox { background: var(--accent-text); border-color: var(--accent-text); color: #fff }
.ppe-row { display: flex; font-size: 0.86em }
.ppe-item { display: flex; align-items: center; width: 25%; padding: 0.35em 0.8em 0.35em 0; line-height: 1.25 }
.ppe-item svg { flex: none; width: 3.5em; height: 3.5em; margin-right: 0.8em }
.ppe-item circle { fill: #0a56a0 }
.ppe-item path { fill: none; stroke: #fff; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round }
.substance { padding-top: 0.5em }
.substance-name { display: flex; flex-wrap: wrap; align-items: center; padding: 0.5em 0.8em; font-size: 0.9em; background: var(--panel) }
.substance-name .text { flex: auto; font-size: 1.08em }
.substance-name .badge { margin: 0.1em 0 0.1em 0.5em; font-size: 0.8em }
.substance .facts { font-size: 0.86em; padding: 0.55em 0.84em; border-top: 0; border-bottom: var(--rule) }
.group-title { padding: 0.5em 0.7em; font-size: 0.86em; font-weight: 600; background: #e6ebf2 }
.code, .cross-references b { font-weight: 600; color: var(--accent-text) }
.code { white-space: nowrap }
.cross-references { padding: 0.55em 0.7em; font-size: 0.86em; border-bottom: var(--rule) }
.cross-references span { margin-right: 1.2em }
.matrix-row { display: flex; font-size: 0.8em; font-weight: 600 }
.matrix-row > div { flex: 1; padding: 0.5em 0; margin: 0.12em; border-radius: 0.3em; text-align: center }
.matrix-row > .axis { flex: 1.15; text-align: left; font-size: 1em }
.named-list { display: flex; font-size: 0.8em; padding: 0.45em 0; border-top: var(--rule) }
.named-list .strong { flex: none; width: 27%; padding-right: 1em }
.named-list .text { flex: 1; color: var(--muted) }
.photos { display: flex; justify-content: space-between; padding-bottom: 1em }
figure { width: 49% }
.photo { display: flex; align-items: center; justify-content: center; height: 18.9em; background: var(--panel) }
.photo img { max-width: 100%; max-height: 18.9em }
figcaption { display: flex; font-size: 0.8em; padding-top: 0.5em }
figcaption b { flex: none; padding-right: 0.7em }
`;

/** `fonts` holds base64 WOFF2 data. */
export function renderStylesheet(
  engine: HtmlPrinter['engine'],
  fonts: Record<PrintFontWeight, string>,
  accentColor: string,
): Html {
  const accent = getAccentColors(accentColor);
  return new Html(`<style>
@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(data:font/woff2;base64,${fonts.regular}) }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url(data:font/woff2;base64,${fonts.bold}) }
html {
  font-size: ${POINTS_PER_EM / POINTS_PER_CSS_PIXEL[engine]}px;
  --accent: ${accent.fill}; --on-accent: ${accent.textOnFill}; --accent-text: ${accent.textOnWhite};
}
${BASE_RULES}${COMPONENT_RULES}${FRAME_RULES}${COVER_RULES}${CHAPTER_RULES}
</style>`);
}
