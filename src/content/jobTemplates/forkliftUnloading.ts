import type { JobTemplate } from '../types';

export const FORKLIFT_UNLOADING_TEMPLATE: JobTemplate = {
  id: 'forklift-unloading',
  title: 'Loading and unloading vehicles',
  sector: 'industry',
  synonyms: ['forklift', 'deliveries', 'goods in', 'warehouse', 'truck', 'lorry'],
  scope: 'Load and unload palletised goods by forklift and place them in storage.',
  steps: [
    { description: 'Check the forklift and clear people from the loading area.', hazardIds: ['warehousing.forklift'] },
    {
      description: "Guide the vehicle in, secure it and take the driver's keys.",
      hazardIds: ['plant.reversing', 'warehousing.loading-dock'],
    },
    {
      description: 'Inspect the load, then release the curtains and straps from the ground.',
      hazardIds: ['warehousing.shifted-load', 'height.vehicle-bed'],
    },
    {
      description: 'Send the driver to the waiting area and move the pallets evenly from the bed.',
      hazardIds: ['warehousing.forklift', 'public.visitors', 'warehousing.loading-dock'],
    },
    {
      description: 'Check each pallet and place it in the racking.',
      hazardIds: ['warehousing.racking', 'warehousing.stacks', 'manualHandling.pushing'],
    },
    {
      description: 'Secure any outgoing load, clear the area and return the keys.',
      hazardIds: ['warehousing.shifted-load', 'warehousing.loading-dock'],
    },
  ],
  sections: {
    management: 'The forklift operator controls the loading area and stops if anyone enters it.',
    preStart: 'Confirm load weights and whether any goods are hazardous.',
    access: 'People on foot use the marked walkways and personnel doors.',
    tools: 'Forklift, pallet truck, wheel chocks, dock plate and safety knife.',
    environmental: 'Keep a spill kit at the bay and collect wrapping as it is removed.',
    emergency: [
      'If a seated forklift tips, stay belted in the seat, hold on and lean away from the fall.',
      'If racking is hit, clear the aisles on both sides.',
    ].join('\n'),
    inspections: 'Record the forklift check each shift and look over the trailer floor before driving on to it.',
    completion: 'Park with the forks lowered and the key removed.',
  },
  ppe: ['safetyFootwear', 'hiVis', 'gloves'],
  highRiskWork: ['mobilePlant'],
};
