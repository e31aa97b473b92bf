import type { JobTemplate } from '../types';

export const DATA_CABLING_TEMPLATE: JobTemplate = {
  id: 'data-cabling',
  title: 'Data and alarm cabling',
  sector: 'services',
  synonyms: ['network', 'CCTV', 'structured cabling', 'low voltage', 'telecoms'],
  scope: 'Install containment, cables and devices for a data, security or alarm system.',
  steps: [
    {
      description: 'Survey the route and check the asbestos records before lifting tiles.',
      hazardIds: ['asbestosAndLead.asbestos-unknown'],
    },
    {
      description: 'Barrier off each section and set up podium steps.',
      hazardIds: ['public.occupied', 'accessEquipment.stepladder'],
    },
    {
      description: 'Scan, drill and fix the containment.',
      hazardIds: ['electricity.hidden-services', 'dust.silica', 'manualHandling.overhead-posture'],
    },
    {
      description:
        'Isolate the power before entering a roof space, guard open floor panels and pull cables from a drum stand.',
      hazardIds: ['slips.housekeeping', 'height.floor-opening', 'electricity.roof-space'],
    },
    {
      description: 'Terminate the cables and mount the devices.',
      hazardIds: ['tools.knives', 'accessEquipment.stepladder'],
    },
    { description: 'Seal fire barriers, replace tiles and test each link.', hazardIds: ['fire.fire-systems'] },
  ],
  sections: {
    management: "The supervisor agrees each day's work areas with the building manager.",
    preStart: 'Identify power cables and fire barriers along the route.',
    permits: 'Obtain permission for risers, equipment rooms and any alarm isolation.',
    access: ['Never put weight on a suspended ceiling or cable tray.', 'Lock risers when they are unattended.'].join(
      '\n',
    ),
    tools: 'Podium steps, drum stand, cable rods, service detector, drill with extraction and cable tester.',
    materials: 'Cable, containment, fire-resistant fixings and fire-stopping materials.',
    emergency: "Follow the building's evacuation procedure and leave corridors clear.",
    testing: ['Record a test result for each link.', 'Never look into an optical fibre.'].join('\n'),
    completion: 'Hand over labelled drawings and photographs of the fire seals.',
  },
  ppe: ['safetyFootwear', 'gloves', 'respirator', 'eyeProtection'],
  highRiskWork: [],
};
