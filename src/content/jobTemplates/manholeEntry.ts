import type { JobTemplate } from '../types';

export const MANHOLE_ENTRY_TEMPLATE: JobTemplate = {
  id: 'manhole-entry',
  title: 'Manhole entry and repair',
  sector: 'groundworks',
  synonyms: ['confined space', 'sewer', 'drain', 'maintenance hole', 'chamber'],
  scope: 'Enter a drainage chamber under permit to make a repair that cannot be done from the surface.',
  steps: [
    {
      description:
        'Barrier off the chamber, ban ignition sources, test the air at the cover and raise it with a lifter.',
      hazardIds: [
        'plant.road-traffic',
        'manualHandling.heavy-units',
        'height.floor-opening',
        'confinedSpaces.flammable-atmosphere',
      ],
    },
    {
      description: 'Isolate or divert the flow and clean the chamber from the surface.',
      hazardIds: ['confinedSpaces.inflow', 'tools.jetting', 'biological.sewage'],
    },
    {
      description: 'Test the air at every level from the surface, ventilate, and test again.',
      hazardIds: ['confinedSpaces.oxygen', 'confinedSpaces.toxic-gas', 'confinedSpaces.flammable-atmosphere'],
    },
    {
      description: 'Rig the tripod and winch, check the rescue arrangements and issue the entry permit.',
      hazardIds: ['confinedSpaces.rescue'],
    },
    {
      description: 'Enter on the winch line with a gas monitor and escape set.',
      hazardIds: ['confinedSpaces.oxygen', 'confinedSpaces.toxic-gas', 'confinedSpaces.rescue'],
    },
    {
      description: 'Make the repair, staying in contact with the attendant.',
      hazardIds: ['confinedSpaces.toxic-gas', 'confinedSpaces.inflow', 'biological.sewage'],
    },
    {
      description: 'Leave, account for people and tools, restore the flow and refit the cover.',
      hazardIds: ['manualHandling.heavy-units', 'height.floor-opening'],
    },
    { description: 'Wash, disinfect equipment and close the permit.', hazardIds: ['biological.sewage'] },
  ],
  sections: {
    management: 'An entry supervisor, an attendant and trained rescuers are in place before entry.',
    preStart: [
      'Confirm that entrants are trained and medically fit.',
      'Check the rain forecast and upstream discharges.',
    ].join('\n'),
    permits: "Obtain the drain owner's consent and an entry permit for each shift.",
    access: 'The attendant records everyone who enters and leaves.',
    tools: [
      'Gas monitors, blower, tripod, winch, escape sets and rescue breathing apparatus.',
      'Lights and radios certified for explosive atmospheres.',
    ].join('\n'),
    environmental: 'Send pumped sewage to a foul sewer or tanker, never to a surface drain.',
    emergency: [
      'On any alarm, leave at once.',
      'The attendant calls the emergency services and winches the entrant out without entering.',
    ].join('\n'),
    inspections: 'Bump test monitors and inspect the winch and harnesses before entry.',
    testing: 'Record gas readings on the permit before and during entry.',
    completion: 'Confirm that all stoppers are out and the cover is seated.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'gloves', 'faceShield', 'harness', 'coveralls'],
  highRiskWork: ['confinedSpace', 'atmosphere'],
};
