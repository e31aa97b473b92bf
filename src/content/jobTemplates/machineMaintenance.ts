import type { JobTemplate } from '../types';

export const MACHINE_MAINTENANCE_TEMPLATE: JobTemplate = {
  id: 'machine-maintenance',
  title: 'Machinery maintenance',
  sector: 'industry',
  synonyms: ['millwright', 'fitter', 'conveyor', 'breakdown', 'servicing', 'lockout'],
  scope: 'Isolate, repair and test a fixed machine.',
  steps: [
    {
      description: 'Agree the shutdown, list every energy source and barrier off the machine.',
      hazardIds: ['storedEnergy.start-up', 'public.other-trades'],
    },
    {
      description: 'Lock off the supplies, release stored energy, prove the circuits dead and try the start control.',
      hazardIds: [
        'storedEnergy.start-up',
        'electricity.live-conductors',
        'storedEnergy.hydraulics',
        'storedEnergy.compressed-air',
      ],
    },
    {
      description: 'Let the machine cool, block raised parts and remove the guards.',
      hazardIds: ['storedEnergy.hot-surfaces', 'storedEnergy.springs'],
    },
    {
      description: 'Remove and replace parts, using rated lifting gear.',
      hazardIds: ['manualHandling.heavy-loads', 'lifting.lifting-gear', 'chemicals.skin'],
    },
    { description: 'Clean up oil, account for tools and refit the guards.', hazardIds: ['slips.wet-floor'] },
    { description: 'Clear everyone, remove the locks and test run the machine.', hazardIds: ['storedEnergy.start-up'] },
  ],
  sections: {
    management: [
      'One person controls the isolation and each worker fits a personal lock.',
      'Isolations are handed over in writing at a shift change.',
    ].join('\n'),
    preStart: "Read the maker's maintenance instructions and check for linked machines.",
    permits: "Obtain a permit to work from the area's manager.",
    tools: 'Locks, tags, voltage tester, blocks, chain hoist and torque wrench.',
    substances: 'Used oil and degreaser irritate skin: wear gloves and wash after contact.',
    environmental: 'Drain oil into closed containers for recycling.',
    emergency:
      'If someone is trapped, press the emergency stop and call the emergency services; do not reverse the machine.',
    testing: 'Test every interlock and emergency stop before production restarts.',
    completion: 'Record the work and hand the machine back to its operator.',
  },
  ppe: ['safetyFootwear', 'gloves', 'eyeProtection'],
  highRiskWork: [],
};
