import type { JobTemplate } from '../types';

export const SOLAR_INSTALLATION_TEMPLATE: JobTemplate = {
  id: 'solar-installation',
  title: 'Solar panel installation',
  sector: 'roofing',
  synonyms: ['PV', 'photovoltaic', 'inverter', 'rooftop solar'],
  scope: "Fit a roof-mounted solar array and inverter, and connect them to the building's supply.",
  steps: [
    {
      description: "Confirm the roof's condition and capacity, and locate overhead lines.",
      hazardIds: ['roofs.fragile-surface', 'electricity.overhead-lines'],
    },
    {
      description: 'Close the area below, set up access and edge protection, and guard rooflights.',
      hazardIds: ['roofs.pitched-roof', 'roofs.rooflight', 'height.falling-objects', 'accessEquipment.ladder'],
    },
    { description: 'Fix brackets and rails to the roof structure.', hazardIds: ['roofs.pitched-roof', 'weather.sun'] },
    {
      description: 'Hoist the panels and clamp each one as it arrives.',
      hazardIds: ['manualHandling.sheet-materials', 'weather.wind', 'height.falling-objects'],
    },
    {
      description:
        'Isolate the power before entering the roof space, run cables with the string connectors open and mount the inverter.',
      hazardIds: ['roofs.solar-dc', 'electricity.hidden-services', 'electricity.roof-space'],
    },
    {
      description: 'Isolate the supply, prove it dead and connect the AC circuit.',
      hazardIds: ['electricity.live-conductors'],
    },
    {
      description: 'Connect the strings, then test, label and commission the system.',
      hazardIds: ['roofs.solar-dc', 'electricity.live-testing'],
    },
  ],
  sections: {
    management: 'A qualified electrician supervises all wiring and commissioning.',
    preStart: 'Confirm the structural check and read the asbestos records.',
    permits: "Obtain the network operator's connection approval and any building consent.",
    access: 'Reach the roof by scaffold or tied ladder; never carry panels up a ladder.',
    tools: "Panel hoist, torque wrench, the connector maker's crimp tool, DC clamp meter and solar tester.",
    materials: 'Panels, rails, inverter and matching connectors from one maker.',
    emergency: [
      'Shut down the inverter and open the isolators if they can be reached safely.',
      'Tell firefighters that array cables stay live in daylight.',
    ].join('\n'),
    testing: 'Record polarity, open-circuit voltage and insulation resistance for each string.',
    completion: 'Show the owner the shutdown procedure and hand over the certificates.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'gloves', 'eyeProtection', 'sunProtection'],
  highRiskWork: ['fall', 'electrical'],
};
