import type { JobTemplate } from '../types';

export const PLUMBING_TEMPLATE: JobTemplate = {
  id: 'plumbing',
  title: 'Plumbing installation',
  sector: 'services',
  synonyms: ['plumber', 'pipework', 'bathroom', 'water supply', 'sanitary'],
  scope: 'Remove old fittings, then install and test water and waste pipework.',
  steps: [
    {
      description: 'Agree the shut-off with occupants and check the asbestos records.',
      hazardIds: ['public.occupied', 'asbestosAndLead.asbestos-unknown'],
    },
    {
      description: 'Isolate, cool and drain the pipework.',
      hazardIds: ['storedEnergy.line-breaking', 'slips.wet-floor'],
    },
    {
      description: 'Bridge metal pipes before cutting them, remove old fittings and cap open drains.',
      hazardIds: ['biological.sewage', 'manualHandling.heavy-loads', 'electricity.metal-pipes'],
    },
    {
      description: 'Scan, drill and fix the pipe supports.',
      hazardIds: ['electricity.hidden-services', 'dust.silica'],
    },
    {
      description: 'Run and joint the pipes, using press fittings in place of a flame where the system allows.',
      hazardIds: ['fire.hot-work', 'manualHandling.kneeling'],
    },
    { description: 'Pressure test with water.', hazardIds: ['storedEnergy.pressure-test'] },
    { description: 'Flush, disinfect and restore the supply.', hazardIds: ['biological.legionella'] },
  ],
  sections: {
    management: 'A qualified plumber supervises the work.',
    preStart: ['Locate and test the stop valve.', 'Ask whether anyone has felt a tingle from taps or pipes.'].join(
      '\n',
    ),
    permits: 'Obtain a hot work permit before soldering.',
    tools:
      'Pipe cutter, bridging conductor, press tool, service detector, drill with extraction, test pump and wet vacuum.',
    materials: 'Pipe, fittings and jointing materials approved for drinking water.',
    substances: 'Flux is corrosive and solvent cement is flammable: ventilate and keep lids on.',
    emergency: 'In a leak, close the stop valve and isolate any wet electrical circuit.',
    testing: 'Record the pressure test and check outlet temperatures.',
    completion: 'Seal holes through fire walls, label valves and show the client how to shut off the water.',
  },
  ppe: ['safetyFootwear', 'gloves', 'faceShield', 'respirator', 'coveralls', 'kneePads', 'eyeProtection'],
  highRiskWork: [],
};
