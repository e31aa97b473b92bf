import type { BuiltInHazard } from '../types';

export const ACCESS_EQUIPMENT_HAZARDS: BuiltInHazard[] = [
  {
    id: 'accessEquipment.ladder',
    title: 'Leaning ladders',
    harm: 'Serious injury when a ladder slips or the user overreaches.',
    atRisk: ['Operatives'],
    synonyms: ['extension ladder', 'portable ladder', 'ladder access'],
    controls: [
      ['substitute', 'Use stairs, a tower or a powered platform for long or heavy work.'],
      ['engineering', 'Stand the ladder on firm, level ground at one out to four up, and tie both stiles.'],
      ['engineering', 'Extend an access ladder above the landing to give a handhold.'],
      ['administrative', 'Check feet, rungs and stiles before use.'],
      ['administrative', 'Keep three points of contact and your body between the stiles; hoist loads separately.'],
    ],
    ppe: [],
  },
];
