import type { JobTemplate } from '../types';

export const SCAFFOLDING_TEMPLATE: JobTemplate = {
  id: 'scaffolding',
  title: 'Scaffold erection',
  sector: 'roofing',
  synonyms: ['scaffolder', 'tube and fitting', 'system scaffold', 'dismantling', 'staging'],
  scope: 'Erect an independent tied scaffold, hand it over and dismantle it after use.',
  steps: [
    {
      description: 'Check the ground, the building and overhead lines against the scaffold design.',
      hazardIds: ['electricity.overhead-lines', 'accessEquipment.scaffold-collapse'],
    },
    {
      description: 'Barrier off the area and unload components.',
      hazardIds: ['public.public-entry', 'height.vehicle-bed', 'manualHandling.sheet-materials'],
    },
    {
      description: 'Set out sole boards and base plates, then level and brace the first lift.',
      hazardIds: ['accessEquipment.scaffold-collapse', 'manualHandling.sheet-materials'],
    },
    {
      description:
        'Raise each lift behind advance guard rails, fitting its boards, ladder and ties before starting the next.',
      hazardIds: [
        'accessEquipment.scaffold-erection',
        'height.suspension',
        'weather.wind',
        'lifting.hoist',
        'height.fall-arrest',
      ],
    },
    {
      description: 'Complete the toe boards, mesh guards and access gates.',
      hazardIds: ['height.falling-objects', 'accessEquipment.scaffold-erection'],
    },
    { description: 'Inspect, tag and hand over the scaffold.', hazardIds: ['accessEquipment.scaffold-collapse'] },
    {
      description:
        'After use, confirm that every tie is in place and dismantle from the top down, removing ties only as each lift is reached.',
      hazardIds: ['accessEquipment.scaffold-erection', 'accessEquipment.scaffold-collapse', 'height.falling-objects'],
    },
  ],
  sections: {
    management: 'A qualified scaffolder leads the crew and directly supervises trainees.',
    preStart: ['Confirm the design, load class and tie pattern.', 'Brief the crew on the rescue plan.'].join('\n'),
    permits: "Obtain the road authority's permission for any scaffold on a public road or footway.",
    access: ['Block and sign incomplete lifts.', 'Remove or lock the lowest ladder out of hours.'].join('\n'),
    tools: 'Tethered spanners, level, braked gin wheel, anchor tester and rescue kit.',
    materials: 'Tubes, fittings and boards, checked for damage and stacked on level ground.',
    emergency: 'If someone is suspended in a harness, start the rescue at once and call an ambulance.',
    inspections: 'Inspect before handover, on the agreed schedule, and after alteration or severe weather.',
    testing: 'Pull-test the sample of drilled anchors that the design specifies.',
    completion: [
      'Issue a handover certificate that states the permitted load.',
      'Fill tie holes during dismantling.',
    ].join('\n'),
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'gloves', 'harness'],
  highRiskWork: ['fall'],
};
