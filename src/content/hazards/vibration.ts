import type { BuiltInHazard } from '../types';

export const VIBRATION_HAZARDS: BuiltInHazard[] = [
  {
    id: 'vibration.hand-arm',
    title: 'Hand-arm vibration',
    harm: 'Permanent numbness, pain and loss of grip.',
    atRisk: ['Operatives'],
    synonyms: ['HAVS', 'white finger', 'trigger time', 'jackhammer', 'breaker', 'wacker plate'],
    controls: [
      ['substitute', 'Use a machine-mounted or remote-controlled tool.'],
      ['engineering', 'Choose low-vibration tools and keep bits sharp and mounts in good repair.'],
      ['administrative', "Set a daily trigger time from each tool's in-use vibration and record it for each person."],
      ['administrative', 'Keep hands warm and dry, and refer tingling or white fingers for a health check.'],
    ],
    ppe: [],
  },
  {
    id: 'vibration.whole-body',
    title: 'Whole-body vibration',
    harm: 'Back pain from jolting in a machine.',
    atRisk: ['Operatives', 'Drivers'],
    synonyms: ['WBV', 'plant seat', 'dumper', 'tractor', 'jolting'],
    controls: [
      ['engineering', 'Grade haul routes and fill potholes.'],
      ['engineering', "Set the suspension seat to the driver's weight."],
      ['administrative', 'Set speed limits for rough ground and break up long spells of driving.'],
    ],
    ppe: [],
  },
  {
    id: 'vibration.ground-vibration',
    title: 'Vibration of nearby structures',
    harm: 'Falling masonry or damaged services.',
    atRisk: ['Operatives', 'Public', 'Occupants'],
    synonyms: ['ground-borne vibration', 'piling', 'compaction', 'cracking'],
    controls: [
      ['substitute', 'Use bored piles, sawing or static rolling near sensitive structures.'],
      ['administrative', 'Record the condition of nearby buildings and services before starting.'],
      ['administrative', 'Monitor vibration and stop at the level that the engineer sets.'],
    ],
    ppe: [],
  },
];
