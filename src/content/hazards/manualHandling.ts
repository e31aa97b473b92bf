import type { BuiltInHazard } from '../types';

export const MANUAL_HANDLING_HAZARDS: BuiltInHazard[] = [
  {
    id: 'manualHandling.heavy-loads',
    title: 'Lifting and carrying',
    harm: 'Back injury, strains or crushed hands and feet.',
    atRisk: ['Operatives'],
    synonyms: ['manual handling', 'manual tasks', 'heavy lifting', 'MSD', 'ergonomics'],
    controls: [
      ['eliminate', 'Have materials delivered to the point of use.'],
      ['substitute', 'Order smaller packs or lighter units.'],
      ['engineering', 'Move loads by trolley, hoist or pallet truck.'],
      ['administrative', 'Check the weight and clear the route first; agree who gives the calls in a team lift.'],
      ['ppe', 'Wear grip gloves and footwear with toe protection.'],
    ],
    ppe: ['gloves', 'safetyFootwear'],
  },
];
