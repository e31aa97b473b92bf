import type { JobTemplate } from '../types';

export const FLOOR_LAYING_TEMPLATE: JobTemplate = {
  id: 'floor-laying',
  title: 'Floor laying and tiling',
  sector: 'finishing',
  synonyms: ['tiler', 'vinyl', 'carpet', 'flooring', 'screed'],
  scope: 'Remove old floor finishes, prepare the base and lay tiles or sheet flooring.',
  steps: [
    {
      description: 'Check old flooring and adhesive for asbestos, and close the area.',
      hazardIds: ['asbestosAndLead.asbestos-unknown', 'public.occupied'],
    },
    {
      description: 'Lift the old finish and bring in materials by trolley.',
      hazardIds: ['tools.knives', 'manualHandling.heavy-loads'],
    },
    {
      description: 'Grind the base with extraction.',
      hazardIds: ['dust.silica', 'noise.noisy-tools', 'vibration.hand-arm'],
    },
    {
      description: 'Mix and apply the levelling compound.',
      hazardIds: ['chemicals.wet-cement', 'manualHandling.kneeling'],
    },
    {
      description: 'Ventilate, spread the adhesive and lay the flooring, cutting tiles wet.',
      hazardIds: ['chemicals.solvents', 'fire.flammable-liquids', 'manualHandling.kneeling', 'dust.silica'],
    },
    {
      description: 'Grout or seal the joints and fit the thresholds.',
      hazardIds: ['chemicals.wet-cement', 'slips.wet-floor'],
    },
  ],
  sections: {
    management: 'The supervisor agrees closure and curing times with the client.',
    preStart: 'Locate underfloor heating and other services.',
    access: 'Sign an alternative route, including a fire exit, until the floor can be walked on.',
    tools: 'Floor stripper, extracted grinder, wet tile saw, mixer and moisture meter.',
    materials: 'Flooring, primer, levelling compound, adhesive and grout.',
    substances: [
      'Cement products burn skin.',
      'Solvent adhesive gives off flammable vapour that collects at floor level.',
    ].join('\n'),
    environmental: 'Let wash water settle and dispose of the solids as waste.',
    emergency: 'Rinse cement or adhesive from eyes with running water and get medical help.',
    testing: 'Record the moisture reading before laying.',
    completion: 'Check for trip edges and hand over the cleaning instructions.',
  },
  ppe: ['safetyFootwear', 'gloves', 'eyeProtection', 'hearingProtection', 'respirator', 'coveralls', 'kneePads'],
  highRiskWork: [],
};
