import type { JobTemplate } from '../types';

export const BRICKLAYING_TEMPLATE: JobTemplate = {
  id: 'bricklaying',
  title: 'Brick and block laying',
  sector: 'structure',
  synonyms: ['masonry', 'blockwork', 'bricklayer', 'CMU', 'walling'],
  scope: 'Build brick and block walls from ground level and from a scaffold.',
  steps: [
    {
      description: 'Check the foundation, set out the walls and inspect the scaffold.',
      hazardIds: ['accessEquipment.scaffold-gaps'],
    },
    {
      description: "Load out bricks and blocks within the platform's rating.",
      hazardIds: ['lifting.telehandler', 'accessEquipment.scaffold-collapse', 'manualHandling.heavy-loads'],
    },
    { description: 'Mix the mortar.', hazardIds: ['tools.mixer', 'chemicals.wet-cement'] },
    {
      description: 'Lay the courses, building in ties and damp-proofing.',
      hazardIds: ['manualHandling.repetitive', 'chemicals.wet-cement', 'height.falling-objects'],
    },
    {
      description: 'Split or wet-cut units in the cutting area.',
      hazardIds: ['dust.silica', 'tools.abrasive-wheel', 'noise.noisy-tools'],
    },
    {
      description: 'Lift lintels into place mechanically.',
      hazardIds: ['manualHandling.heavy-loads', 'lifting.telehandler'],
    },
    {
      description: 'Brace and cover new work, and clear the platform.',
      hazardIds: ['structures.unbraced-wall', 'height.falling-objects'],
    },
  ],
  sections: {
    management: 'The supervisor sets the daily lift height and checks the bracing.',
    preStart: 'Confirm unit weights and the forecast for wind and frost.',
    access: "Use the scaffold's own access and never stand on blocks or trestles beside the guard rail.",
    tools: 'Mixer, block splitter, masonry saw with a water feed and hand tools.',
    materials: 'Bricks, blocks, lintels, ties and mortar.',
    substances: ['Mortar burns skin and eyes: rinse it off at once.', 'Cutting masonry releases silica dust.'].join(
      '\n',
    ),
    environmental: 'Wash the mixer into a lined container.',
    emergency: 'If a wall moves or cracks, clear both sides and tell the site manager.',
    inspections: 'Check the scaffold, mesh guards and wall bracing before each shift.',
    completion: 'Check line and plumb, and leave bracing in place until the wall is tied in.',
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
  highRiskWork: ['fall', 'mobilePlant'],
};
