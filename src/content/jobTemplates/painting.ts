import type { JobTemplate } from '../types';

export const PAINTING_TEMPLATE: JobTemplate = {
  id: 'painting',
  title: 'Painting and decorating',
  sector: 'finishing',
  synonyms: ['painter', 'decorator', 'redecoration', 'coating'],
  scope: 'Prepare and paint internal walls, ceilings and woodwork by brush and roller.',
  steps: [
    {
      description: 'Check old finishes for lead and asbestos before disturbing them.',
      hazardIds: ['asbestosAndLead.lead-paint', 'asbestosAndLead.asbestos-unknown'],
    },
    {
      description: 'Close the room, cover furniture and tape down floor protection.',
      hazardIds: ['public.occupied', 'slips.housekeeping'],
    },
    {
      description: 'Set up podium steps or a tower.',
      hazardIds: ['accessEquipment.stepladder', 'accessEquipment.mobile-tower'],
    },
    {
      description: 'Wash, fill and sand the surfaces with extraction.',
      hazardIds: ['dust.plaster-dust', 'asbestosAndLead.lead-paint'],
    },
    {
      description: 'Ventilate the room and apply each coat.',
      hazardIds: ['chemicals.solvents', 'fire.flammable-liquids', 'manualHandling.overhead-posture'],
    },
    {
      description: 'Clean the tools, remove waste and air the room before reopening it.',
      hazardIds: ['chemicals.solvents', 'environment.runoff'],
    },
  ],
  sections: {
    management: 'The supervisor agrees the room sequence with the client.',
    preStart: 'Have electrical fittings isolated before their covers are loosened.',
    permits: "Get the building manager's permission to cover a smoke detector, and uncover it after each shift.",
    access: 'Use a platform designed for stairs when working in a stairwell.',
    tools: 'Podium steps, extension poles, brushes, rollers and an extracted sander.',
    materials: 'Paint, primer and filler, water-based where the specification allows.',
    substances: [
      'Solvent paints give off flammable vapour.',
      'Oily rags can ignite by themselves: keep them in a lidded metal bin.',
    ].join('\n'),
    environmental: 'Keep paint and wash water out of surface drains.',
    emergency: 'Move anyone who feels dizzy into fresh air, and rinse splashes from eyes with running water.',
    completion: 'Remove masking, uncover smoke detectors and inspect the finish with the client.',
  },
  ppe: ['safetyFootwear', 'gloves', 'eyeProtection', 'respirator', 'coveralls'],
  highRiskWork: [],
};
