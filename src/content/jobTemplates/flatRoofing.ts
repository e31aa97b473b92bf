import type { JobTemplate } from '../types';

export const FLAT_ROOFING_TEMPLATE: JobTemplate = {
  id: 'flat-roofing',
  title: 'Flat roof repair',
  sector: 'roofing',
  synonyms: ['felt', 'membrane', 'torch-on', 'low-slope roofing', 'roofer'],
  scope: 'Strip the defective area of a flat roof covering, repair the deck and lay new bituminous membrane.',
  steps: [
    {
      description: 'Brief the crew, check the forecast and barrier off the area below the roof.',
      hazardIds: ['height.falling-objects', 'weather.wind'],
    },
    {
      description:
        'Set up access and complete the edge protection, keeping everyone off the deck until it has been checked.',
      hazardIds: ['accessEquipment.ladder', 'height.open-edge'],
    },
    {
      description: 'Check the deck from below or from the access, then cover or guard rooflights and weak areas.',
      hazardIds: ['roofs.fragile-surface'],
    },
    {
      description: 'Hoist materials and gas cylinders, spread the load and secure them.',
      hazardIds: ['manualHandling.heavy-loads', 'fire.gas-cylinders', 'height.falling-objects', 'weather.wind'],
    },
    {
      description: 'Strip only as much covering as can be made watertight that day, and replace damaged decking.',
      hazardIds: ['roofs.fragile-surface', 'height.open-edge', 'manualHandling.heavy-loads'],
    },
    {
      description: 'Lay the membrane, using flame-free methods near anything combustible.',
      hazardIds: ['roofs.torch-on', 'fire.gas-cylinders', 'height.open-edge'],
    },
    {
      description: 'Shut off the gas and keep the fire watch, above and below the deck.',
      hazardIds: ['roofs.torch-on'],
    },
    {
      description: 'Check laps and outlets, lower tools and waste, and remove the access.',
      hazardIds: ['height.falling-objects', 'accessEquipment.ladder'],
    },
  ],
  sections: {
    management: [
      'The supervisor stays on site during torch work and names the fire watcher.',
      'Nobody works on the roof alone.',
    ].join('\n'),
    preStart: [
      'Check the asbestos records for the covering and deck.',
      'Mark the torch-free zones.',
      'Tell occupants about the work and close nearby air intakes.',
    ].join('\n'),
    permits: 'Obtain roof access permission and a hot work permit each day.',
    access: [
      'Reach the roof by stair tower or tied ladder.',
      'Remove or lock off the access when the site is unattended.',
    ].join('\n'),
    tools: [
      'Gas torch with stand, regulator and hose failure valve.',
      'Hoist, hand tools, thermal camera and extinguishers.',
    ].join('\n'),
    materials: [
      'Membrane, primer, insulation and deck boards.',
      'Stand rolls on end and weigh down light materials.',
    ].join('\n'),
    substances: [
      'Propane is extremely flammable: take only the cylinders in use on to the roof.',
      'Let primer dry and remove its containers before lighting a torch.',
    ].join('\n'),
    environmental: [
      'Keep debris and primer out of roof outlets.',
      'Send stripped covering to an authorised waste facility.',
    ].join('\n'),
    emergency: [
      'In a fire, raise the alarm, shut off the gas if it can be reached safely and leave the roof.',
      'Agree how a casualty will be brought down before work starts.',
    ].join('\n'),
    inspections: 'Check edge protection, access and gas hoses before each shift.',
    testing: 'Probe every lap and confirm that the outlets run freely.',
    completion: [
      'Close the hot work permit after the final fire check.',
      'Give the client photographs of the repair.',
    ].join('\n'),
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'gloves', 'coveralls'],
  highRiskWork: ['fall'],
};
