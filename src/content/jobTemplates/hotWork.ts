import type { JobTemplate } from '../types';

export const HOT_WORK_TEMPLATE: JobTemplate = {
  id: 'hot-work',
  title: 'Welding and cutting on site',
  sector: 'services',
  synonyms: ['hot work', 'burning', 'brazing', 'fabrication', 'welder'],
  scope: 'Cut, weld and grind metalwork in place under a hot work permit.',
  steps: [
    {
      description: 'Inspect both sides of the work and test any pipe or container for flammable vapour.',
      hazardIds: ['fire.used-containers', 'fire.hot-work'],
    },
    {
      description: 'Remove or cover combustibles, put up screens and obtain the permit.',
      hazardIds: ['fire.hot-work', 'fire.fire-systems'],
    },
    {
      description: 'Set up and check the cylinders, hoses and welding leads.',
      hazardIds: ['fire.gas-cylinders', 'fire.flashback', 'electricity.portable-equipment'],
    },
    {
      description: 'Test old coatings, remove them from the joint and position the extraction.',
      hazardIds: ['asbestosAndLead.lead-paint', 'dust.welding-fume'],
    },
    {
      description: 'Support the workpiece, then cut and weld.',
      hazardIds: ['fire.arc-welding', 'dust.welding-fume', 'fire.hot-work'],
    },
    {
      description: 'Grind the welds and mark hot metal.',
      hazardIds: ['tools.abrasive-wheel', 'storedEnergy.hot-surfaces'],
    },
    {
      description: 'Shut down, keep the fire watch and restore fire detection.',
      hazardIds: ['fire.hot-work', 'fire.fire-systems'],
    },
  ],
  sections: {
    management: 'A fire watcher with no other duties is present throughout.',
    preStart: ['Confirm that no cold method will do the job.', 'Locate the nearest alarm point and exit.'].join('\n'),
    permits: 'Obtain a hot work permit for each location and shift.',
    access: 'Close the area on every level that sparks can reach.',
    tools: 'Welding set, cutting torch, grinder, fume extractor, screens, fire blankets and extinguishers.',
    substances: [
      'Welding fume can cause cancer: extract it at the arc.',
      'Shielding gas can displace air in pits and small rooms.',
    ].join('\n'),
    emergency: [
      'Raise the alarm, shut off the gas if it is safe to do so and tell firefighters where the cylinders are.',
      'Cool burns under running water for twenty minutes.',
    ].join('\n'),
    inspections: 'Check hidden voids for heat before the fire watch ends.',
    testing: 'Inspect the welds to the specification after they cool.',
    completion: 'Remove the cylinders and have the permit signed off.',
  },
  ppe: ['safetyFootwear', 'gloves', 'eyeProtection', 'hearingProtection', 'respirator', 'coveralls', 'weldingMask'],
  highRiskWork: [],
};
