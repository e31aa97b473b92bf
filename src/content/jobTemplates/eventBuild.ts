import type { JobTemplate } from '../types';

export const EVENT_BUILD_TEMPLATE: JobTemplate = {
  id: 'event-build',
  title: 'Event build and breakdown',
  sector: 'grounds',
  synonyms: ['marquee', 'stage', 'festival', 'bump in', 'load in', 'exhibition'],
  scope: 'Build, hand over and dismantle temporary structures, lighting and power for an event.',
  steps: [
    {
      description: 'Fence the build area and mark vehicle routes, buried services and overhead lines.',
      hazardIds: ['public.public-entry', 'excavation.buried-cables'],
    },
    { description: 'Unload the equipment.', hazardIds: ['warehousing.forklift', 'manualHandling.heavy-loads'] },
    {
      description: "Erect and anchor the structures to the supplier's design.",
      hazardIds: [
        'events.temporary-structures',
        'weather.wind',
        'excavation.buried-cables',
        'electricity.overhead-lines',
      ],
    },
    {
      description: 'Rig lighting and sound at low level, then raise it.',
      hazardIds: ['events.overhead-rigging', 'accessEquipment.mobile-tower'],
    },
    {
      description: 'Install and test the power, and cover cables.',
      hazardIds: ['electricity.temporary-supply', 'slips.housekeeping'],
    },
    {
      description: 'Check the exits, remove vehicles and sign off the site before opening.',
      hazardIds: ['fire.escape-routes', 'events.temporary-structures'],
    },
    {
      description: 'After the public has left, isolate the power and dismantle with a rested crew.',
      hazardIds: ['loneWorking.fatigue', 'events.temporary-structures', 'warehousing.forklift'],
    },
  ],
  sections: {
    management: 'One site manager coordinates all contractors and can halt the build or the event.',
    preStart: 'Confirm the site plan, structural designs and wind action levels.',
    permits: "Obtain the landowner's and local authority's approvals, and a permit before driving stakes.",
    access: ['Admit only inducted crew during build and breakdown.', 'Keep the emergency lane clear.'].join('\n'),
    tools: 'Forklift, towers, chain hoists, stake driver, cable ramps and wind meter.',
    environmental: 'Stand generators on drip trays and lay trackway on soft ground.',
    emergency: 'Evacuate temporary structures at the wind action level or when lightning is near.',
    inspections: 'Check anchors and ballast daily and after wind or heavy rain.',
    testing: 'Have an electrician test and certify the temporary supply.',
    completion: 'Remove every stake, fill the holes and walk the site with its owner.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'gloves', 'coveralls'],
  highRiskWork: ['mobilePlant'],
};
