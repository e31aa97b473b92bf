import type { BuiltInHazard } from '../types';

export const FIRE_HAZARDS: BuiltInHazard[] = [
  {
    id: 'fire.gas-cylinders',
    title: 'Gas cylinders',
    harm: 'Fire or explosion from leaking or heated cylinders.',
    atRisk: ['Operatives', 'Other trades', 'Public'],
    synonyms: ['LPG', 'propane', 'acetylene', 'oxygen', 'gas bottles'],
    controls: [
      ['isolate', 'Store cylinders upright in a locked outdoor cage, with oxygen apart from fuel gas.'],
      ['engineering', 'Secure cylinders in use upright, away from heat, drains and basements.'],
      ['administrative', 'Check hoses and joints with leak detection fluid before lighting up.'],
      ['administrative', 'Close cylinder valves at every break and return cylinders to the store after the shift.'],
    ],
    ppe: [],
  },
];
