import { getKeys } from '@/domain/collections';
import { filterHazards, type HazardEntry } from '@/domain/hazards';
import {
  formatRiskRating,
  getInitialRating,
  getResidualRating,
  getRiskBand,
  LIKELIHOOD_LABELS,
  RISK_BANDS,
  RISK_SCORES,
  SEVERITY_LABELS,
  type RiskScore,
} from '@/domain/risk';

import { renderBadge } from '../blocks';
import { html, type Html } from '../html';

export function hasRatedHazard(hazards: HazardEntry[]): boolean {
  return filterHazards(hazards, 'Applicable').some(
    (hazard) => getInitialRating(hazard) !== null || getResidualRating(hazard) !== null,
  );
}

export function renderRatingKey(): Html {
  const badges = getKeys(RISK_BANDS).map((band) => {
    const { label, minRating, maxRating } = RISK_BANDS[band];
    return renderBadge(`${minRating}–${maxRating} ${label}`, band);
  });
  return html`<div class="rating-key"><span class="note">Rating = likelihood (L) × severity (S)</span>${badges}</div>`;
}

function renderMatrixRow(likelihood: RiskScore): Html {
  const cells = RISK_SCORES.map((severity) => likelihood * severity).map(
    (rating) => html`<div class="${getRiskBand(rating)}">${formatRiskRating(rating)}</div>`,
  );
  return html`<div class="matrix-row">
    <div class="axis">L${likelihood} ${LIKELIHOOD_LABELS[likelihood]}</div>
    ${cells}
  </div>`;
}

export function renderRiskMatrix(): Html {
  const headings = RISK_SCORES.map((severity) => html`<div>S${severity} ${SEVERITY_LABELS[severity]}</div>`);
  return html`
    <div class="unbroken">
      <div class="matrix-row">
        <div class="axis note">Likelihood × severity</div>
        ${headings}
      </div>
      ${[...RISK_SCORES].reverse().map(renderMatrixRow)}
    </div>
  `;
}
