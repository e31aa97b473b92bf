import type { JobTemplate } from '../types';

export const COMMERCIAL_CLEANING_TEMPLATE: JobTemplate = {
  id: 'commercial-cleaning',
  title: 'Commercial cleaning',
  sector: 'facilities',
  synonyms: ['janitorial', 'cleaner', 'office cleaning', 'builders clean', 'deep clean'],
  scope: 'Clean floors, surfaces and washrooms in commercial premises.',
  steps: [
    {
      description: 'Sign in, confirm the check-in time and inspect the equipment.',
      hazardIds: ['loneWorking.alone', 'electricity.portable-equipment'],
    },
    {
      description: 'Dilute products through the dispenser.',
      hazardIds: ['facilities.cleaning-products', 'chemicals.incompatible'],
    },
    {
      description: 'Empty bins and move the waste by trolley.',
      hazardIds: ['biological.sharps', 'manualHandling.pushing'],
    },
    {
      description: 'Dust and wipe surfaces, using poles for high areas.',
      hazardIds: ['manualHandling.repetitive', 'facilities.cleaning-products'],
    },
    {
      description: 'Close and clean the washrooms.',
      hazardIds: ['chemicals.incompatible', 'biological.sharps', 'chemicals.skin'],
    },
    {
      description: 'Vacuum, then wash and dry the floors one section at a time.',
      hazardIds: ['slips.wet-floor', 'facilities.floor-machines', 'slips.housekeeping'],
    },
    { description: 'Lock away products, secure the premises and check out.', hazardIds: ['loneWorking.alone'] },
  ],
  sections: {
    management: 'A named contact follows up any missed check-out.',
    preStart: 'Show each cleaner the exits, alarm points and product instructions.',
    access: 'Keep outside doors locked when working out of hours.',
    tools: 'Vacuum, floor machine, colour-coded cloths and mops, barriers and sharps kit.',
    substances: 'Never mix products: bleach with acid or ammonia gives off toxic gas.',
    environmental: 'Empty dirty water into a foul drain.',
    emergency: ['Rinse splashes with running water.', 'Get medical help at once after a needle injury.'].join('\n'),
    completion: 'Remove barriers once the floors are dry and report any defects found.',
  },
  ppe: ['safetyFootwear', 'gloves', 'eyeProtection'],
  highRiskWork: [],
};
