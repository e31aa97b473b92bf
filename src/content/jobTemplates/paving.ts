import type { JobTemplate } from '../types';

export const PAVING_TEMPLATE: JobTemplate = {
  id: 'paving',
  title: 'Paving and kerb laying',
  sector: 'groundworks',
  synonyms: ['curbs', 'block paving', 'driveway', 'patio', 'hard landscaping'],
  scope: 'Prepare a sub-base and lay kerbs and paving.',
  steps: [
    {
      description: 'Fence the area, divert pedestrians and mark buried services.',
      hazardIds: ['public.footway', 'excavation.buried-cables', 'excavation.buried-gas'],
    },
    {
      description: 'Excavate to level and load away the spoil.',
      hazardIds: ['plant.slewing', 'excavation.buried-cables', 'excavation.buried-gas'],
    },
    { description: 'Spread and compact the sub-base.', hazardIds: ['vibration.hand-arm', 'noise.noisy-tools'] },
    {
      description: 'Bed and haunch the kerbs using a mechanical lifter.',
      hazardIds: ['manualHandling.heavy-units', 'chemicals.wet-cement'],
    },
    {
      description: 'Lay the paving from the finished surface outwards.',
      hazardIds: ['manualHandling.kneeling', 'manualHandling.heavy-units'],
    },
    {
      description: 'Split or wet-cut the edge pieces.',
      hazardIds: ['dust.silica', 'tools.abrasive-wheel', 'noise.noisy-tools'],
    },
    {
      description: 'Fill the joints, compact and clean down.',
      hazardIds: ['vibration.hand-arm', 'environment.runoff'],
    },
  ],
  sections: {
    management: 'The supervisor records time on vibrating tools and rotates the crew.',
    preStart: 'Check utility plans, levels and the direction of drainage.',
    permits: "Obtain a permit to dig, and the road authority's permission for work on a public footway.",
    access: 'Keep a firm, ramped route to each entrance.',
    tools: 'Mini excavator, plate compactor, kerb lifter, block splitter and a saw with a water feed.',
    materials: 'Kerbs, paving, aggregate and concrete, with packs on level ground.',
    substances: ['Cutting and jointing release silica dust.', 'Wet concrete and mortar burn skin.'].join('\n'),
    environmental: 'Guard drains against sand and slurry.',
    emergency: 'After a service strike, clear the area and call the utility owner.',
    completion: 'Check falls and remove trip edges before opening the area.',
  },
  ppe: [
    'safetyFootwear',
    'hiVis',
    'gloves',
    'eyeProtection',
    'hearingProtection',
    'respirator',
    'coveralls',
    'kneePads',
  ],
  highRiskWork: ['mobilePlant'],
};
