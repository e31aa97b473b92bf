import type { JobTemplate } from '../types';

export const STRUCTURAL_OPENING_TEMPLATE: JobTemplate = {
  id: 'structural-opening',
  title: 'Forming a structural opening',
  sector: 'structure',
  synonyms: ['knock through', 'RSJ', 'lintel', 'beam', 'load-bearing wall'],
  scope: "Prop a load-bearing wall, form an opening and install a beam to an engineer's design.",
  steps: [
    {
      description: 'Check the wall against the design and the asbestos records, and isolate services.',
      hazardIds: ['asbestosAndLead.asbestos-unknown', 'electricity.hidden-services'],
    },
    { description: 'Screen the area and close the rooms above.', hazardIds: ['public.occupied'] },
    {
      description: 'Install needles and props, and have them checked.',
      hazardIds: ['structures.load-bearing', 'accessEquipment.mobile-tower'],
    },
    {
      description: 'Cut the beam slot and form the bearings.',
      hazardIds: ['dust.silica', 'tools.abrasive-wheel', 'noise.noisy-tools'],
    },
    {
      description: 'Raise the beam with a material lift and pack it tight.',
      hazardIds: ['manualHandling.heavy-loads', 'structures.load-bearing', 'chemicals.wet-cement'],
    },
    {
      description: 'Take down the wall below in small pieces, from the top.',
      hazardIds: ['dust.silica', 'vibration.hand-arm', 'manualHandling.heavy-loads', 'height.falling-objects'],
    },
    {
      description: 'Remove the props once the packing has cured and the engineer agrees.',
      hazardIds: ['structures.load-bearing'],
    },
  ],
  sections: {
    management: 'One named person controls the propping; nobody else adjusts it.',
    preStart: 'Confirm that the floor can carry the props, and photograph existing cracks.',
    permits: "Obtain building approval and the engineer's propping design.",
    tools: 'Props, needles, material lift, tower and an electric saw with dust suppression.',
    materials: 'Beam, bearing blocks, packing mortar and fire protection.',
    substances: ['Cutting masonry releases silica dust.', 'Mortar burns skin and eyes.'].join('\n'),
    emergency: 'If cracks grow or a prop moves, evacuate the building and call the engineer.',
    inspections: 'Check props and cracks at the start and end of every shift.',
    completion: 'Have the beam and bearings inspected before they are covered.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'gloves', 'eyeProtection', 'hearingProtection', 'respirator', 'coveralls'],
  highRiskWork: ['demolition', 'temporarySupport'],
};
