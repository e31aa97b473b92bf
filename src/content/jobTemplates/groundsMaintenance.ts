import type { JobTemplate } from '../types';

export const GROUNDS_MAINTENANCE_TEMPLATE: JobTemplate = {
  id: 'grounds-maintenance',
  title: 'Mowing and grounds care',
  sector: 'grounds',
  synonyms: ['landscaping', 'gardening', 'lawn', 'hedge cutting', 'strimming'],
  scope: 'Mow grass, trim edges and hedges, and spot-treat weeds.',
  steps: [
    { description: 'Unload the machines and put out warning signs.', hazardIds: ['plant.low-loader'] },
    {
      description: 'Walk the area for litter, nests, holes and harmful plants.',
      hazardIds: ['biological.sharps', 'biological.bites', 'biological.plants'],
    },
    { description: 'Check the guards and refuel with the engines cold.', hazardIds: ['fire.refuelling'] },
    {
      description: 'Mow the open areas, keeping ride-on machines off steep banks.',
      hazardIds: ['grounds.mower', 'grounds.slopes', 'weather.sun'],
    },
    {
      description: 'Trim edges and hedges from the ground.',
      hazardIds: ['grounds.mower', 'vibration.hand-arm', 'noise.noisy-tools'],
    },
    { description: 'Spot-treat weeds in calm, dry weather.', hazardIds: ['grounds.pesticides'] },
    { description: 'Clear the paths, then load and strap down the machines.', hazardIds: ['plant.low-loader'] },
  ],
  sections: {
    management: 'The team leader marks the slopes and water edges that must be cut by hand.',
    preStart: 'Agree times when the grounds are least used.',
    access: 'Remove keys from unattended machines.',
    tools: 'Mower, line trimmer, hedge trimmer, blower, sprayer and slope gauge.',
    substances: [
      'Petrol is extremely flammable: carry it in sealed fuel cans.',
      'Use herbicide only as its label directs.',
    ].join('\n'),
    environmental: 'Keep spray, fuel and clippings away from drains and water.',
    emergency: 'Carry a first aid kit and eyewash, and call an ambulance for a severe reaction to a sting.',
    inspections: 'Check blades, guards and cut-out switches daily.',
    completion: 'Record any herbicide used and remove signs once the area is safe to enter.',
  },
  ppe: [
    'safetyFootwear',
    'hiVis',
    'gloves',
    'eyeProtection',
    'faceShield',
    'hearingProtection',
    'coveralls',
    'sunProtection',
  ],
  highRiskWork: [],
};
