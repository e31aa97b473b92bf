import type { JobTemplate } from '../types';

export const MEWP_WORK_TEMPLATE: JobTemplate = {
  id: 'mewp-work',
  title: 'Work from a MEWP',
  sector: 'roofing',
  synonyms: ['cherry picker', 'aerial lift', 'EWP', 'boom lift', 'scissor lift', 'signage'],
  scope: 'Carry out light installation or repair at height from a mobile elevating work platform.',
  steps: [
    {
      description: 'Survey the route and work position for weak ground and overhead obstructions.',
      hazardIds: ['accessEquipment.mewp-overturn', 'electricity.overhead-lines'],
    },
    {
      description: 'Unload the machine and test its controls and emergency lowering.',
      hazardIds: ['plant.low-loader'],
    },
    {
      description: 'Drive to the work position, lowered and guided by a spotter.',
      hazardIds: ['plant.plant-pedestrians', 'accessEquipment.mewp-overturn'],
    },
    {
      description: 'Barrier off the base and the area below the work.',
      hazardIds: ['public.public-entry', 'height.falling-objects'],
    },
    {
      description: 'Check the wind, close the gate, clip on in a boom lift and raise the platform.',
      hazardIds: ['weather.wind', 'accessEquipment.mewp-crushing', 'accessEquipment.mewp-overturn'],
    },
    {
      description: 'Do the work with both feet on the platform floor.',
      hazardIds: ['height.falling-objects', 'accessEquipment.mewp-crushing'],
    },
    { description: 'Lower, park and immobilise the machine.', hazardIds: ['plant.runaway'] },
  ],
  sections: {
    management: [
      'The operator is trained for this type of machine and familiar with the model.',
      'A named rescuer stays on the ground throughout.',
    ].join('\n'),
    preStart: "Confirm that the machine's reach and capacity cover the people, tools and materials.",
    access: 'Enter and leave the platform only at ground level.',
    tools: 'Platform with a current inspection record, outrigger pads, wind meter and tool tethers.',
    emergency: [
      'The ground rescuer lowers the platform with the ground or emergency controls.',
      'If the machine touches a power line, stay in the basket; nobody approaches until the line is confirmed dead.',
    ].join('\n'),
    inspections: 'Record the machine and harness checks before each shift.',
    completion: "Remove the key and report any defects to the machine's owner.",
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'harness'],
  highRiskWork: ['fall', 'mobilePlant'],
};
