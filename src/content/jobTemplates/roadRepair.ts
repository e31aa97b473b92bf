import type { JobTemplate } from '../types';

export const ROAD_REPAIR_TEMPLATE: JobTemplate = {
  id: 'road-repair',
  title: 'Road surface repair',
  sector: 'groundworks',
  synonyms: ['roadworks', 'asphalt', 'pothole', 'patching', 'street works', 'tarmac'],
  scope: 'Cut out and reinstate a damaged area of road surface under temporary traffic control.',
  steps: [
    {
      description: 'Set out signs, barriers and the pedestrian route to the traffic plan.',
      hazardIds: ['plant.road-traffic', 'public.footway'],
    },
    {
      description: 'Locate and mark buried services.',
      hazardIds: ['excavation.buried-cables', 'excavation.buried-gas'],
    },
    {
      description: 'Saw the edges of the patch with a water feed.',
      hazardIds: ['tools.abrasive-wheel', 'dust.silica', 'noise.noisy-tools'],
    },
    {
      description: 'Break out and load the old surface.',
      hazardIds: ['vibration.hand-arm', 'noise.noisy-tools', 'plant.plant-pedestrians'],
    },
    {
      description: 'Apply the bond coat, then lay and compact the asphalt.',
      hazardIds: ['chemicals.hot-asphalt', 'plant.reversing', 'vibration.hand-arm'],
    },
    {
      description: 'Let the surface cool, sweep up and remove the traffic control.',
      hazardIds: ['plant.road-traffic'],
    },
  ],
  sections: {
    management: 'A person qualified in traffic control sets out and maintains the layout.',
    preStart: "Confirm that the traffic plan matches the road's speed, width and sight lines.",
    permits: "Obtain the road authority's permit and a permit to dig.",
    access: ['Work vehicles enter only at the signed access point.', 'Keep a way through for emergency vehicles.'].join(
      '\n',
    ),
    tools: 'Road saw, breaker, compactor, cable locator, signs and barriers.',
    materials: 'Asphalt, bond coat and joint sealant.',
    environmental: ['Cover drains and collect saw slurry.', 'Test old surfacing for coal tar before disposal.'].join(
      '\n',
    ),
    emergency: 'If a vehicle enters the works, sound the warning and move to the agreed refuge.',
    inspections: 'Check the signs and barriers at the start of the shift and after any disturbance.',
    testing: 'Record the laying temperature and check the finished level.',
    completion: 'Replace road markings and tell the road authority that the road is open.',
  },
  ppe: [
    'hardHat',
    'safetyFootwear',
    'hiVis',
    'gloves',
    'eyeProtection',
    'hearingProtection',
    'respirator',
    'coveralls',
  ],
  highRiskWork: ['trafficCorridor', 'mobilePlant'],
};
