import type { BuiltInHazard } from '../types';

export const WATER_HAZARDS: BuiltInHazard[] = [
  {
    id: 'water.drowning',
    title: 'Fall into water',
    harm: 'Drowning or cold water shock.',
    atRisk: ['Operatives'],
    synonyms: ['river', 'canal', 'dock', 'pond', 'lagoon', 'PFD', 'over water', 'life vest'],
    controls: [
      ['isolate', "Fit guard rails along the water's edge and round platforms."],
      ['administrative', 'Keep a lifebuoy, throw line and means of climbing out at the work position.'],
      [
        'administrative',
        'Work with a second person, and have a crewed rescue boat for work over deep or moving water.',
      ],
      [
        'administrative',
        'In a powered platform over water, decide beforehand whether to clip on, as a lanyard can hold you under.',
      ],
      ['ppe', 'Wear a fastened life jacket that will turn an unconscious wearer face up.'],
    ],
    ppe: ['lifeJacket'],
  },
  {
    id: 'water.tides',
    title: 'Tides, currents and soft mud',
    harm: 'Being swept away, cut off or trapped.',
    atRisk: ['Operatives'],
    synonyms: ['wading', 'foreshore', 'weir', 'river level', 'estuary'],
    controls: [
      ['eliminate', 'Work from the bank with long-reach equipment.'],
      ['administrative', 'Check tide times and planned releases, and set a time at which everyone leaves.'],
      ['administrative', 'Probe the bed ahead, keep an exit behind you and post a lookout on the bank.'],
      ['ppe', 'Wear a fastened life jacket when wading or on the foreshore.'],
    ],
    ppe: ['lifeJacket'],
  },
  {
    id: 'water.boats',
    title: 'Work boats and pontoons',
    harm: 'Drowning or crushing in a capsize or transfer.',
    atRisk: ['Operatives'],
    synonyms: ['barge', 'vessel', 'floating platform', 'man overboard'],
    controls: [
      ['engineering', 'Moor securely and board by a gangway with handrails.'],
      ['administrative', "Keep within the craft's load limit and have its stability checked before plant goes aboard."],
      ['administrative', 'Use a qualified skipper with a radio, and set weather limits for stopping.'],
      ['ppe', 'Wear a life jacket on deck and during transfers.'],
    ],
    ppe: ['lifeJacket'],
  },
  {
    id: 'water.cofferdam',
    title: 'Cofferdam failure',
    harm: 'Drowning in a sudden inrush of water.',
    atRisk: ['Operatives'],
    synonyms: ['temporary dam', 'sheet piles', 'overtopping', 'breach'],
    controls: [
      ['engineering', "Build to an engineer's design, with standby pumps and two ways out."],
      ['engineering', 'Fit a water level alarm that can be heard inside.'],
      ['administrative', 'Inspect for seepage and movement before each shift and leave at the trigger level.'],
      ['ppe', 'Wear a life jacket when working on the perimeter.'],
    ],
    ppe: [],
  },
  {
    id: 'water.diving',
    title: 'Diving',
    harm: 'Drowning, entrapment at an intake or decompression illness.',
    atRisk: ['Operatives'],
    synonyms: ['commercial diver', 'underwater', 'delta P', 'differential pressure'],
    controls: [
      ['eliminate', 'Use a remotely operated vehicle or drain the structure.'],
      ['isolate', 'Lock off pumps, intakes, gates and propellers, and confirm that there is no flow.'],
      ['administrative', 'Use a qualified dive team with a supervisor, a standby diver and a written dive plan.'],
      ['administrative', 'Confirm the route to a recompression chamber before the dive.'],
    ],
    ppe: [],
  },
];
