import type { JobTemplate } from '../types';

export const BOILER_REPLACEMENT_TEMPLATE: JobTemplate = {
  id: 'boiler-replacement',
  title: 'Gas boiler replacement',
  sector: 'services',
  synonyms: ['furnace', 'heating', 'gas fitter', 'water heater', 'flue'],
  scope: 'Remove a gas boiler, install its replacement and flue, and commission the system.',
  steps: [
    {
      description: 'Check the asbestos records for the flue and seals, and protect the work area.',
      hazardIds: ['asbestosAndLead.asbestos-unknown', 'public.occupied'],
    },
    {
      description: 'Test for gas tightness, then isolate the gas and electricity.',
      hazardIds: ['fire.gas-leak', 'electricity.live-conductors'],
    },
    {
      description: 'Cool and drain the system, bridge metal pipes before parting them, and remove the old boiler.',
      hazardIds: ['storedEnergy.line-breaking', 'manualHandling.stairs-carry', 'electricity.metal-pipes'],
    },
    {
      description: 'Scan the wall and core the flue hole, with the area outside closed off.',
      hazardIds: ['electricity.hidden-services', 'dust.silica', 'tools.drill'],
    },
    {
      description: 'Lift the boiler into place and connect the pipes and flue.',
      hazardIds: ['manualHandling.heavy-loads', 'fire.hot-work'],
    },
    { description: 'Test for tightness, purge and fill the system.', hazardIds: ['fire.gas-leak'] },
    {
      description: 'Commission the boiler and check combustion and the whole flue.',
      hazardIds: ['dust.carbon-monoxide', 'fire.gas-leak'],
    },
  ],
  sections: {
    management: 'Only a gas fitter with the registration or licence that applies locally works on the gas system.',
    preStart: "Confirm flue clearances, ventilation and the gas supply's capacity.",
    permits: 'Obtain a hot work permit before soldering.',
    access: 'Provide a guarded platform for any flue work that cannot be done from inside.',
    tools: 'Manometer, flue gas analyser, gas detector, voltage tester and core drill with extraction.',
    environmental: 'Drain system water to a foul drain and recycle the old boiler.',
    emergency:
      'On smelling gas, shut the supply, open windows, operate no switches, evacuate and call the gas emergency line from outside.',
    testing: 'Record tightness, operating pressure and combustion readings.',
    completion: 'Test the carbon monoxide alarm, explain the controls and issue the certificate.',
  },
  ppe: ['safetyFootwear', 'gloves', 'eyeProtection', 'faceShield', 'respirator', 'coveralls'],
  highRiskWork: ['chemicalLines'],
};
