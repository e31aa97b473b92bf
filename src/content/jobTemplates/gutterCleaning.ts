import type { JobTemplate } from '../types';

export const GUTTER_CLEANING_TEMPLATE: JobTemplate = {
  id: 'gutter-cleaning',
  title: 'Window and gutter cleaning',
  sector: 'facilities',
  synonyms: ['window washing', 'water-fed pole', 'gutter vacuum', 'exterior cleaning'],
  scope: 'Clean external windows and gutters from the ground, using a ladder only for brief tasks.',
  steps: [
    {
      description: 'Check the wind, the ground and overhead lines.',
      hazardIds: ['weather.wind', 'electricity.overhead-lines', 'slips.uneven-ground'],
    },
    {
      description: 'Cone off the area and cover hoses across paths.',
      hazardIds: ['public.footway', 'slips.housekeeping'],
    },
    {
      description: 'Inspect the gutters by pole camera and vacuum them from the ground.',
      hazardIds: ['facilities.water-fed-pole', 'manualHandling.overhead-posture'],
    },
    {
      description: 'Clear any remaining blockage from a secured ladder, without stepping on to the roof.',
      hazardIds: ['accessEquipment.ladder', 'height.falling-objects'],
    },
    { description: 'Wash the windows from the top down.', hazardIds: ['facilities.water-fed-pole', 'slips.wet-floor'] },
    { description: 'Clear standing water, bag the debris and remove the cones.', hazardIds: ['slips.wet-floor'] },
  ],
  sections: {
    management: 'A second person attends whenever a ladder is used.',
    preStart: [
      'Ask occupants to close windows.',
      'Assess any build-up of bird droppings before disturbing it.',
      'Do not scrape or vacuum gutters that may be asbestos cement.',
    ].join('\n'),
    access: 'Use a stand-off so that the ladder does not rest on the gutter.',
    tools: 'Water-fed pole, gutter vacuum, pole camera, ladder and cones.',
    environmental: 'Keep gutter debris out of drains.',
    emergency: 'After a fall, call an ambulance and move the casualty only if they are in further danger.',
    testing: 'Run water through each downpipe.',
    completion: 'Grit wet paths in freezing weather and report damaged gutters or glass.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'gloves', 'eyeProtection'],
  highRiskWork: [],
};
