import type { BuiltInHazard } from '../types';

export const WELFARE_HAZARDS: BuiltInHazard[] = [
  {
    id: 'welfare.washing',
    title: 'Lack of toilets and washing',
    harm: 'Infection, dermatitis or swallowed contaminants.',
    atRisk: ['Operatives', 'Other trades'],
    synonyms: ['sanitation', 'amenities', 'restroom', 'portable toilet', 'handwashing'],
    controls: [
      [
        'engineering',
        'Provide private toilets and basins with warm running water, soap and towels from the first day.',
      ],
      ['administrative', 'Clean and restock the facilities daily, including sanitary bins.'],
      ['administrative', 'For mobile work, agree which facilities the crew will use before it sets out.'],
    ],
    ppe: [],
  },
  {
    id: 'welfare.drinking-water',
    title: 'Unsafe drinking water or food',
    harm: 'Dehydration or stomach illness.',
    atRisk: ['Operatives', 'Other trades'],
    synonyms: ['potable water', 'canteen', 'crib room', 'break room', 'rest area'],
    controls: [
      ['isolate', 'Provide a clean eating area away from the work, with dirty clothing left outside.'],
      ['engineering', 'Supply drinking water from the mains or sealed containers, and a fridge for food.'],
      ['administrative', 'Label every outlet that is not safe to drink from.'],
    ],
    ppe: [],
  },
  {
    id: 'welfare.first-aid',
    title: 'Delayed first aid',
    harm: 'An injury made worse by slow treatment.',
    atRisk: ['Operatives', 'Other trades', 'Visitors'],
    synonyms: ['first aider', 'AED', 'defibrillator', 'ambulance access', 'emergency response'],
    controls: [
      ['administrative', 'Have a trained first aider and a stocked kit on every shift.'],
      ['administrative', 'Display the site address, access point and nearest defibrillator at the work area.'],
      ['administrative', 'Keep an ambulance route clear and plan how a stretcher reaches each work area.'],
    ],
    ppe: [],
  },
  {
    id: 'welfare.cabins',
    title: 'Site cabins',
    harm: 'Fire, fumes or falls in temporary accommodation.',
    atRisk: ['Operatives', 'Other trades', 'Visitors'],
    synonyms: ['site office', 'trailer', 'drying room', 'portable building'],
    controls: [
      ['engineering', 'Level and anchor cabins, and fit steps with handrails.'],
      ['engineering', 'Fit smoke alarms and fixed, guarded electric heaters, and keep gas cylinders outside.'],
      ['administrative', 'Keep clothing off heaters and switch off appliances at the end of the day.'],
    ],
    ppe: [],
  },
  {
    id: 'welfare.ppe-fit',
    title: 'Badly fitting PPE',
    harm: 'Exposure or snagging when protective equipment does not fit.',
    atRisk: ['Operatives'],
    synonyms: ['face fit', 'fit test', 'RPE', 'sizing', 'worn PPE'],
    controls: [
      ['administrative', 'Offer a range of sizes and check that items still fit when worn together.'],
      [
        'administrative',
        'Fit test each tight-fitting respirator, and issue a powered hood to anyone with facial hair.',
      ],
      ['administrative', 'Store equipment clean and dry, and replace damaged or expired items before work starts.'],
    ],
    ppe: [],
  },
];
