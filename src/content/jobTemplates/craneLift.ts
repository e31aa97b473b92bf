import type { JobTemplate } from '../types';

export const CRANE_LIFT_TEMPLATE: JobTemplate = {
  id: 'crane-lift',
  title: 'Mobile crane lift',
  sector: 'structure',
  synonyms: ['lifting operation', 'lift plan', 'rigging', 'plant lift', 'dogging'],
  scope: 'Set up a mobile crane and lift a load into position under a lift plan.',
  steps: [
    {
      description: 'Check the ground, overhead lines and load weight against the lift plan.',
      hazardIds: ['lifting.crane-overturn', 'electricity.overhead-lines'],
    },
    {
      description: 'Guide the crane into position and close the lifting area.',
      hazardIds: ['plant.reversing', 'public.public-entry'],
    },
    {
      description: 'Set the outriggers on mats and configure the capacity limiter.',
      hazardIds: ['lifting.crane-overturn'],
    },
    {
      description: 'Inspect the gear, sling the load and attach tag lines.',
      hazardIds: ['lifting.lifting-gear', 'height.vehicle-bed'],
    },
    { description: 'Check the wind and make a trial lift.', hazardIds: ['weather.wind', 'lifting.suspended-load'] },
    {
      description: "Lift, slew and land the load on one signaller's instructions.",
      hazardIds: ['lifting.suspended-load', 'lifting.landing-loads'],
    },
    {
      description: 'Secure the load, release the slings and de-rig the crane.',
      hazardIds: ['lifting.landing-loads', 'plant.reversing'],
    },
  ],
  sections: {
    management: ['The lift supervisor briefs the operator and the signaller.', 'Anyone may give the stop signal.'].join(
      '\n',
    ),
    preStart: "Check the crane's inspection record and the team's qualifications.",
    permits: 'Obtain a permit to lift, and consent for any road closure or oversailing.',
    access: "Empty the areas beneath the load's route, including rooms under the landing point.",
    tools: 'Crane, outrigger mats, certified slings, tag lines, radios and wind meter.',
    emergency: [
      'If an outrigger settles or an alarm sounds, stop, clear the area and land the load if it is safe to do so.',
      'If the crane touches a power line, nobody approaches it or the load until the line is confirmed dead.',
    ].join('\n'),
    inspections: 'Recheck the outriggers and mats after the trial lift.',
    completion: 'Check the ground for damage before reopening the area.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'gloves'],
  highRiskWork: ['mobilePlant'],
};
