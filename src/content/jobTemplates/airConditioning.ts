import type { JobTemplate } from '../types';

export const AIR_CONDITIONING_TEMPLATE: JobTemplate = {
  id: 'air-conditioning',
  title: 'Air conditioning installation',
  sector: 'services',
  synonyms: ['HVAC', 'split system', 'heat pump', 'refrigeration', 'aircon'],
  scope: 'Install, test and commission a split air conditioning or heat pump system.',
  steps: [
    {
      description: 'Agree unit positions, check the asbestos records and close the work areas.',
      hazardIds: ['asbestosAndLead.asbestos-unknown', 'public.occupied'],
    },
    {
      description: 'Set up platforms, then scan and drill for brackets and pipes.',
      hazardIds: ['accessEquipment.mobile-tower', 'electricity.hidden-services', 'dust.silica'],
    },
    {
      description: 'Raise the units with a material lift and fix them.',
      hazardIds: ['manualHandling.heavy-loads', 'height.falling-objects'],
    },
    {
      description:
        'Isolate the power before entering a roof space, and run the pipework, purging with nitrogen while brazing.',
      hazardIds: ['fire.hot-work', 'fire.gas-cylinders', 'electricity.roof-space'],
    },
    {
      description: 'Pressure test with dry nitrogen, never oxygen, then evacuate the system.',
      hazardIds: ['storedEnergy.pressure-test'],
    },
    {
      description: 'Isolate the supply, prove it dead and make the electrical connections.',
      hazardIds: ['electricity.live-conductors'],
    },
    {
      description: 'Release the charge into the system, check for leaks and commission.',
      hazardIds: ['chemicals.refrigerant'],
    },
  ],
  sections: {
    management: 'A qualified refrigeration technician handles refrigerant and an electrician connects the supply.',
    preStart: 'Identify the refrigerant and confirm that the room is large enough for the charge.',
    permits: 'Obtain a hot work permit before brazing.',
    tools:
      'Material lift, gauges, nitrogen regulator, vacuum pump, scales and leak detector, all rated for the refrigerant.',
    substances: ['Refrigerant causes frostbite, displaces air and may be flammable.', 'Nitrogen displaces air.'].join(
      '\n',
    ),
    environmental: 'Recover refrigerant; never vent it.',
    emergency: 'After a leak, clear and ventilate the room and keep ignition sources away.',
    testing: 'Record the pressure test, vacuum test and charge weight.',
    completion: 'Label the system, seal penetrations and hand over the commissioning record.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'gloves', 'eyeProtection', 'respirator', 'coveralls'],
  highRiskWork: ['chemicalLines'],
};
