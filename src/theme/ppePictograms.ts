import type { PpeKey } from '@/domain/ppe';

/**
 * Stroked SVG path data on a 24 × 24 grid, shared by the screens and the PDF.
 * `hardHat`, `gloves`, `hearingProtection` and `sunProtection` are adapted from Lucide (ISC licence).
 */
export const PPE_PICTOGRAMS: Record<PpeKey, string> = {
  hardHat: 'M10 10V5a1 1 0 0 1 1-1h2a1 1 0 0 1 1 1v5 M14 6a6 6 0 0 1 6 6v3 M4 15v-3a6 6 0 0 1 6-6 M2 15h20v4H2z',
  safetyFootwear: 'M4 3h8v7l7 3a4 4 0 0 1 3 4v4H4z M4 17h18 M9 7h3 M9.5 11H12',
  hiVis: 'M9 3H6c0 4-1 6-2 7v11h16V10c-1-1-2-3-2-7h-3l-3 7z M12 10v11 M4 14h16 M4 17.5h16',
  gloves:
    'M18 11V6a2 2 0 0 0-4 0 M14 10V4a2 2 0 0 0-4 0v2 M10 10.5V6a2 2 0 0 0-4 0v8 M18 8a2 2 0 1 1 4 0v6a8 8 0 0 1-8 8h-2c-2.8 0-4.5-.86-5.99-2.34l-3.6-3.6a2 2 0 0 1 2.83-2.82L7 15',
  eyeProtection:
    'M5 7h14a3 3 0 0 1 3 3v4a3 3 0 0 1-3 3h-3l-2.5-3h-3L8 17H5a3 3 0 0 1-3-3v-4a3 3 0 0 1 3-3z M6 12l1.5-1.5',
  faceShield: 'M4 8a8 5 0 0 1 16 0z M4 8v7c0 4 4 6 8 6s8-2 8-6V8 M8 14l2-2 M10 17l5-5',
  hearingProtection:
    'M3 14h3a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-7a9 9 0 0 1 18 0v7a2 2 0 0 1-2 2h-1a2 2 0 0 1-2-2v-3a2 2 0 0 1 2-2h3',
  respirator:
    'M7 13c1-4 3-8 5-8s4 4 5 8 M8.5 19c2 1.5 5 1.5 7 0 M5.5 13a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z M18.5 13a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z M12 12v3',
  harness: 'M7 2l2 12 M17 2l-2 12 M8 7h8 M5 14h14 M8 14c-4 3-4 7-1 7s5-3 5-7c0 4 2 7 5 7s3-4-1-7',
  coveralls: 'M9 2 5 4l-2 8h3l2-4v14h3l1-7 1 7h3V8l2 4h3l-2-8-4-2-3 2z M12 4v7',
  weldingMask: 'M5 8a7 6 0 0 1 14 0v8l-4 6H9l-4-6z M9 8h6v4H9z M5 10H3 M19 10h2',
  kneePads: 'M6 2l5 10-4 10 M14 2l2 5 M16 17l-2 5 M15 7h1a5 5 0 0 1 0 10h-1z M9 8.5h6 M10 15h5',
  lifeJacket: 'M10 21H6a2 2 0 0 1-2-2v-9a8 8 0 0 1 16 0v9a2 2 0 0 1-2 2h-4V11a3 3 0 1 0-4 0z M4 16h16',
  sunProtection:
    'M12 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8z M12 2v2 M12 20v2 M2 12h2 M20 12h2 M5 5l1.4 1.4 M17.6 17.6 19 19 M5 19l1.4-1.4 M17.6 6.4 19 5',
};
