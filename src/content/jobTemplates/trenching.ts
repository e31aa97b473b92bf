import type { JobTemplate } from '../types';

export const TRENCHING_TEMPLATE: JobTemplate = {
  id: 'trenching',
  title: 'Trench excavation',
  sector: 'groundworks',
  synonyms: ['digging', 'drainage', 'pipe laying', 'utilities', 'excavating'],
  scope: 'Excavate and support a deep trench, lay pipes or ducts, then backfill and reinstate the surface.',
  steps: [
    {
      description: 'Fence the work area and set out the machine route and spoil area.',
      hazardIds: ['excavation.excavation-fall', 'plant.plant-pedestrians'],
    },
    {
      description: 'Notify the utility owners, check their plans, scan and mark services, and issue the permit to dig.',
      hazardIds: ['excavation.buried-cables', 'excavation.buried-gas', 'electricity.overhead-lines'],
    },
    {
      description: 'Expose known services with trial holes and support them.',
      hazardIds: ['excavation.buried-cables', 'excavation.buried-gas'],
    },
    {
      description: 'Excavate in short lengths, installing support from the surface as the dig proceeds.',
      hazardIds: [
        'excavation.trench-collapse',
        'excavation.plant-at-edge',
        'plant.slewing',
        'plant.quick-hitch',
        'lifting.suspended-load',
      ],
    },
    {
      description: 'Inspect the supports, pump out water, test the air and secure the ladder before entry.',
      hazardIds: ['excavation.trench-collapse', 'excavation.water-ingress', 'excavation.excavation-fall'],
    },
    {
      description: 'Lay bedding and pipes from inside the supported length.',
      hazardIds: ['excavation.trench-collapse', 'manualHandling.heavy-loads', 'lifting.suspended-load'],
    },
    {
      description: 'Clear the trench of people, then backfill and compact in layers as the support is withdrawn.',
      hazardIds: ['excavation.plant-at-edge', 'vibration.hand-arm', 'noise.noisy-tools'],
    },
    { description: 'Reinstate the surface and remove the fencing.', hazardIds: ['plant.plant-pedestrians'] },
  ],
  sections: {
    management: [
      'A supervisor trained in excavation support is present whenever anyone is in the trench.',
      'A signaller controls machine movements.',
    ].join('\n'),
    preStart: [
      'Review the ground information and the support design.',
      'Confirm that all support equipment is on site before digging.',
    ].join('\n'),
    permits: "Obtain a permit to dig, and the utility owners' consent for work near their assets.",
    access: ['Enter by a secured ladder inside the supports.', 'Cover or fence the trench when it is unattended.'].join(
      '\n',
    ),
    tools: [
      'Excavator, trench boxes or sheets and frames, pump and compactor.',
      'Cable locator, insulated hand tools and gas detector.',
    ].join('\n'),
    materials: 'Pipes, bedding and marker tape, chocked and stored back from the edge.',
    environmental: 'Settle silt from pumped water and discharge it only at an approved point.',
    emergency: [
      'After a collapse, call the emergency services and keep everyone out of unsupported ground.',
      'After a service strike, clear the area and call the utility owner.',
    ].join('\n'),
    inspections: 'Record an inspection before each shift and after rain or any fall of ground.',
    testing: 'Check levels and test the pipe before backfilling.',
    completion: 'Record the line and depth of new and discovered services, and close the permit.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'gloves', 'hearingProtection', 'coveralls'],
  highRiskWork: ['trench', 'mobilePlant'],
};
