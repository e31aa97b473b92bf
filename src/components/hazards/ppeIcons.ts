import type { LucideIcon } from 'lucide-react-native';

import type { PpeKey } from '@/domain/ppe';
import { PPE_PICTOGRAMS } from '@/theme/ppePictograms';

import { createLineIcon } from './createLineIcon';

export const PPE_ICONS: Record<PpeKey, LucideIcon> = {
  hardHat: createLineIcon(PPE_PICTOGRAMS.hardHat),
  safetyFootwear: createLineIcon(PPE_PICTOGRAMS.safetyFootwear),
  hiVis: createLineIcon(PPE_PICTOGRAMS.hiVis),
  gloves: createLineIcon(PPE_PICTOGRAMS.gloves),
  eyeProtection: createLineIcon(PPE_PICTOGRAMS.eyeProtection),
  faceShield: createLineIcon(PPE_PICTOGRAMS.faceShield),
  hearingProtection: createLineIcon(PPE_PICTOGRAMS.hearingProtection),
  respirator: createLineIcon(PPE_PICTOGRAMS.respirator),
  harness: createLineIcon(PPE_PICTOGRAMS.harness),
  coveralls: createLineIcon(PPE_PICTOGRAMS.coveralls),
  weldingMask: createLineIcon(PPE_PICTOGRAMS.weldingMask),
  kneePads: createLineIcon(PPE_PICTOGRAMS.kneePads),
  lifeJacket: createLineIcon(PPE_PICTOGRAMS.lifeJacket),
  sunProtection: createLineIcon(PPE_PICTOGRAMS.sunProtection),
};
