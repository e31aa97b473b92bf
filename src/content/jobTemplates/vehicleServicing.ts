import type { JobTemplate } from '../types';

export const VEHICLE_SERVICING_TEMPLATE: JobTemplate = {
  id: 'vehicle-servicing',
  title: 'Vehicle servicing',
  sector: 'industry',
  synonyms: ['mechanic', 'garage', 'auto repair', 'fleet', 'workshop'],
  scope: 'Service and repair a road vehicle in a workshop.',
  steps: [
    {
      description: 'Drive in, connect exhaust extraction and remove the key.',
      hazardIds: ['plant.reversing', 'dust.carbon-monoxide'],
    },
    {
      description: 'Identify any high-voltage system and have it made safe before working near it.',
      hazardIds: ['workshops.electric-vehicle'],
    },
    { description: "Raise the vehicle and engage the lift's locks.", hazardIds: ['workshops.raised-vehicle'] },
    {
      description: 'Let it cool, then drain and replace fluids and filters.',
      hazardIds: ['storedEnergy.hot-surfaces', 'chemicals.skin', 'fire.flammable-liquids'],
    },
    {
      description: 'Remove the wheels and service the brakes using wet cleaning.',
      hazardIds: ['manualHandling.heavy-loads', 'storedEnergy.compressed-air'],
    },
    {
      description: 'Refit the wheels, tighten them to torque and set the tyre pressures.',
      hazardIds: ['workshops.tyres'],
    },
    {
      description: 'Clear spills, lower the vehicle and road test it.',
      hazardIds: ['slips.wet-floor', 'loneWorking.driving'],
    },
  ],
  sections: {
    management: 'Only trained technicians use the lift or work on high-voltage systems.',
    preStart: "Check the vehicle's weight and lifting points.",
    access: 'Customers stay outside the workshop unless escorted.',
    tools: 'Vehicle lift, stands, oil drainer, exhaust extraction and torque wrench.',
    substances: [
      'Used oil harms skin and petrol vapour ignites easily.',
      'Never blow out brake dust, which may contain asbestos.',
    ].join('\n'),
    environmental: 'Store used oil, coolant and batteries separately in bunded containers.',
    emergency: 'After a fuel spill, stop hot work, clear the area and ventilate.',
    inspections: "Check the lift's arms, pads and locks daily.",
    testing: 'Check the brake pedal before moving the vehicle.',
    completion: 'Record the work and tell the owner about any safety defects.',
  },
  ppe: ['safetyFootwear', 'hiVis', 'gloves', 'eyeProtection'],
  highRiskWork: [],
};
