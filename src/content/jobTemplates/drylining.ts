import type { JobTemplate } from '../types';

export const DRYLINING_TEMPLATE: JobTemplate = {
  id: 'drylining',
  title: 'Drylining and plastering',
  sector: 'finishing',
  synonyms: ['drywall', 'plasterboard', 'gyprock', 'partitions', 'ceilings', 'skimming'],
  scope: 'Build metal stud partitions and ceilings, fix plasterboard and apply a finish.',
  steps: [
    { description: 'Move boards by trolley and store them flat.', hazardIds: ['manualHandling.sheet-materials'] },
    {
      description: 'Set out the lines and scan the fixing positions.',
      hazardIds: ['electricity.hidden-services', 'asbestosAndLead.asbestos-unknown'],
    },
    {
      description: 'Cut and fix the tracks and studs.',
      hazardIds: ['manualHandling.sharp-edges', 'dust.silica', 'accessEquipment.mobile-tower'],
    },
    { description: 'Fit the insulation.', hazardIds: ['dust.mineral-wool'] },
    {
      description: 'Score, snap and fix the boards, using a lifter for ceilings.',
      hazardIds: ['tools.knives', 'manualHandling.sheet-materials', 'manualHandling.overhead-posture'],
    },
    {
      description: 'Mix and apply the plaster or joint compound.',
      hazardIds: ['dust.plaster-dust', 'manualHandling.overhead-posture'],
    },
    {
      description: 'Sand with extraction and vacuum the area.',
      hazardIds: ['dust.plaster-dust', 'slips.housekeeping'],
    },
  ],
  sections: {
    management: 'The supervisor confirms that services are complete before each wall is closed.',
    preStart: "Confirm the floor's capacity for board stacks and guard any openings.",
    access: 'Work from towers or podiums, never from buckets or stacked boards.',
    tools: 'Board trolley, panel lifter, screw gun, snips, mixer and extracted sander.',
    materials: 'Metal framing, plasterboard, insulation and plaster.',
    environmental: 'Keep plasterboard waste dry and separate, and keep plaster out of drains.',
    emergency: 'Keep escape routes signed and open as new walls go up.',
    inspections: 'Photograph fire-stopping and insulation before boarding over them.',
    completion: 'Check the finish under good light and remove all offcuts.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'gloves', 'eyeProtection', 'respirator', 'coveralls'],
  highRiskWork: [],
};
