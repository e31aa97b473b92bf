export const PPE_LABELS = {
  hardHat: 'Hard hat',
  safetyFootwear: 'Safety footwear',
  hiVis: 'High-visibility clothing',
  gloves: 'Gloves',
  eyeProtection: 'Eye protection',
  faceShield: 'Face shield',
  hearingProtection: 'Hearing protection',
  respirator: 'Respirator',
  harness: 'Harness and lanyard',
  coveralls: 'Protective clothing',
  weldingMask: 'Welding mask',
  kneePads: 'Knee pads',
  lifeJacket: 'Life jacket',
  sunProtection: 'Sun protection',
} as const;
export type PpeKey = keyof typeof PPE_LABELS;
