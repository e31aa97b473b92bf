import type { JobTemplate } from '../types';

export const STEEL_ERECTION_TEMPLATE: JobTemplate = {
  id: 'steel-erection',
  title: 'Steel frame erection',
  sector: 'structure',
  synonyms: ['structural steel', 'ironworker', 'steelwork', 'beams', 'rigger'],
  scope: 'Unload, lift, bolt and align a structural steel frame using a crane and powered platforms.',
  steps: [
    {
      description: 'Check the foundations and holding-down bolts, and close the erection zone.',
      hazardIds: ['structures.steel-frame', 'public.other-trades'],
    },
    {
      description: 'Set up the crane to the lift plan.',
      hazardIds: ['lifting.crane-overturn', 'electricity.overhead-lines'],
    },
    {
      description: 'Unload pre-slung steel on to bearers.',
      hazardIds: ['height.vehicle-bed', 'lifting.lifting-gear', 'lifting.landing-loads'],
    },
    {
      description: 'Erect and brace the first bay.',
      hazardIds: ['structures.steel-frame', 'lifting.suspended-load', 'weather.wind'],
    },
    {
      description: 'Lift the remaining members in sequence and bolt them from the platforms.',
      hazardIds: [
        'lifting.suspended-load',
        'accessEquipment.mewp-crushing',
        'accessEquipment.mewp-overturn',
        'height.falling-objects',
      ],
    },
    {
      description: 'Plumb the frame, tighten the bolts and grout the bases.',
      hazardIds: ['structures.steel-frame', 'accessEquipment.mewp-crushing'],
    },
    {
      description: 'Remove temporary bracing when the engineer releases it.',
      hazardIds: ['structures.steel-frame', 'height.falling-objects'],
    },
  ],
  sections: {
    management: 'The erection supervisor controls the sequence and one signaller directs the crane.',
    preStart: "Confirm foundation strength, member weights and the ground's capacity.",
    permits: 'Obtain approval of the lift plan and the erection sequence.',
    access: 'Reach connections from powered platforms; do not climb columns or walk beams.',
    tools: 'Crane, boom lifts, certified slings, tag lines, tethered tools and wind meter.',
    materials: 'Steel, delivered in erection order, with bolts kept in closed containers at height.',
    emergency: 'A ground rescuer lowers any platform whose operator is trapped or unwell.',
    inspections: 'Check the crane, platforms and slings daily, and the bracing before leaving site.',
    testing: 'Survey the frame and record the bolt checks.',
    completion: 'Sign over each stable section before other trades load it.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'gloves', 'harness'],
  highRiskWork: ['fall', 'mobilePlant'],
};
