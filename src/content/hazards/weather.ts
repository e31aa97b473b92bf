import type { BuiltInHazard } from '../types';

export const WEATHER_HAZARDS: BuiltInHazard[] = [
  {
    id: 'weather.wind',
    title: 'High winds',
    harm: 'Falls, or injury from blown materials and overturned equipment.',
    atRisk: ['Operatives', 'Other trades', 'Public'],
    synonyms: ['gusts', 'gale', 'storm', 'wind speed'],
    controls: [
      ['engineering', 'Tie down or ballast sheets, insulation, fencing and loose materials.'],
      [
        'administrative',
        "Set a stop-work wind speed from the equipment makers' limits and measure it at working height.",
      ],
      ['administrative', 'Stop handling sheets in gusts, and inspect temporary structures after a storm.'],
    ],
    ppe: [],
  },
];
