// No print API reports the page on which an element lands. A marker is an invisible square whose opacity encodes an
// index. A PDF lists each page's opacities in that page's resources, so assembly finds it without decoding content.
// The stylesheet must therefore use no other opacity.
import { html, type Html } from './html';

/** Wide enough to survive an engine's rounding of opacity to 8 bits. */
const OPACITY_STEP = 0.02;

export function renderMarker(markerIndex: number): Html {
  const opacity = ((markerIndex + 1) * OPACITY_STEP).toFixed(2);
  return html`<svg class="marker"><rect width="2" height="2" fill="#fff" fill-opacity="${opacity}" /></svg>`;
}

export function getMarkerIndex(opacity: number): number {
  return Math.round(opacity / OPACITY_STEP) - 1;
}
