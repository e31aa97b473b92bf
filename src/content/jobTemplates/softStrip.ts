import type { JobTemplate } from '../types';

export const SOFT_STRIP_TEMPLATE: JobTemplate = {
  id: 'soft-strip',
  title: 'Internal strip-out',
  sector: 'structure',
  synonyms: ['soft strip', 'demolition', 'gut', 'rip out', 'refurbishment'],
  scope: 'Remove non-structural partitions, ceilings, fixtures and floor finishes.',
  steps: [
    {
      description: 'Check the asbestos survey and mark everything that must stay.',
      hazardIds: ['asbestosAndLead.asbestos-unknown'],
    },
    {
      description: 'Have services isolated and proved dead, and set up temporary lighting.',
      hazardIds: ['electricity.live-conductors', 'electricity.hidden-services'],
    },
    {
      description: 'Seal the area and search it for needles and hazardous items.',
      hazardIds: ['dust.plaster-dust', 'biological.sharps', 'fire.escape-routes'],
    },
    {
      description: 'Remove fixtures, doors and glazing.',
      hazardIds: ['manualHandling.sharp-edges', 'manualHandling.heavy-loads'],
    },
    {
      description: 'Take down ceilings and partitions from a tower, working from the top down.',
      hazardIds: ['structures.strip-out', 'accessEquipment.mobile-tower', 'dust.plaster-dust', 'noise.noisy-tools'],
    },
    {
      description: 'Lift floor finishes and remove nails.',
      hazardIds: ['slips.nails', 'asbestosAndLead.asbestos-unknown'],
    },
    {
      description: 'Sort and remove the waste, then vacuum the area.',
      hazardIds: ['manualHandling.heavy-loads', 'dust.plaster-dust'],
    },
  ],
  sections: {
    management: 'The supervisor confirms that each wall is non-structural before it is touched.',
    preStart: [
      'Obtain an intrusive asbestos survey and written confirmation of each isolation.',
      'Label any service that stays live.',
    ].join('\n'),
    permits: 'Obtain a permit before isolating fire detection.',
    access: 'Keep the waste route apart from occupants and keep fire exits clear.',
    tools: 'Mobile tower, reciprocating saw, hand tools, waste trolleys and a construction dust vacuum.',
    environmental: 'Separate plasterboard, metal, timber, lamps and batteries.',
    emergency: 'If suspect asbestos is disturbed, leave, close the area and call the supervisor.',
    inspections: 'Check for loose overhead items and open holes at the end of each shift.',
    completion: 'Cap services, cover openings and hand over the waste records.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'gloves', 'eyeProtection', 'respirator', 'hearingProtection'],
  highRiskWork: [],
};
