import type { JobTemplate } from '../types';

export const CONCRETE_POUR_TEMPLATE: JobTemplate = {
  id: 'concrete-pour',
  title: 'Concrete slab pour',
  sector: 'groundworks',
  synonyms: ['concreting', 'foundations', 'footings', 'ready-mix', 'screed'],
  scope: 'Fix formwork and reinforcement, then place, finish and cure a ground-bearing concrete slab.',
  steps: [
    {
      description: 'Locate buried services, then prepare the base and fix the edge forms.',
      hazardIds: ['manualHandling.heavy-loads', 'excavation.buried-cables'],
    },
    {
      description: 'Fix reinforcement, cap projecting bars and lay walkways.',
      hazardIds: ['structures.rebar', 'manualHandling.heavy-loads'],
    },
    {
      description: 'Set up the pump on firm ground and guide in the mixer trucks.',
      hazardIds: ['plant.reversing', 'electricity.overhead-lines', 'plant.concrete-pump'],
    },
    {
      description: 'Place and compact the concrete.',
      hazardIds: ['plant.concrete-pump', 'chemicals.wet-cement', 'vibration.hand-arm'],
    },
    { description: 'Level, float and cure the slab.', hazardIds: ['chemicals.wet-cement', 'dust.carbon-monoxide'] },
    { description: 'Wash out into the lined container.', hazardIds: ['environment.runoff', 'chemicals.wet-cement'] },
    {
      description: 'Saw the joints with a water feed and strike the forms.',
      hazardIds: ['dust.silica', 'noise.noisy-tools', 'tools.abrasive-wheel'],
    },
  ],
  sections: {
    management: 'One person signals to the pump operator and the drivers.',
    preStart: [
      'Confirm the mix, delivery times and forecast.',
      'Set up washing water and eyewash before the first delivery.',
    ].join('\n'),
    permits: 'Obtain a permit to dig before driving pins, and sign off the pre-pour check.',
    access: 'Keep truck routes apart from walkways and fence the slab while it cures.',
    tools: 'Concrete pump, poker vibrator, screed, power float and joint saw.',
    materials: 'Ready-mixed concrete, reinforcement, formwork and curing compound.',
    substances: [
      'Wet concrete burns skin and eyes: rinse it off at once.',
      'Sawing releases silica dust: cut wet and collect the slurry.',
    ].join('\n'),
    environmental: 'Keep washout and saw slurry out of drains.',
    emergency: 'Flush concrete from eyes with running water and get urgent medical help.',
    testing: 'Check each delivery ticket and take the specified slump tests and strength samples.',
    completion: 'Record the pour and tell the site manager when the slab can take load.',
  },
  ppe: [
    'hardHat',
    'safetyFootwear',
    'hiVis',
    'gloves',
    'eyeProtection',
    'hearingProtection',
    'respirator',
    'coveralls',
  ],
  highRiskWork: ['mobilePlant'],
};
