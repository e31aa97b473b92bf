import type { JobTemplate } from '../types';

export const TREE_WORK_TEMPLATE: JobTemplate = {
  id: 'tree-work',
  title: 'Tree pruning and felling',
  sector: 'grounds',
  synonyms: ['arborist', 'tree surgery', 'tree removal', 'chainsaw', 'lopping'],
  scope: 'Prune or dismantle a tree and process the timber and branches.',
  steps: [
    {
      description: 'Inspect the tree for decay and nests, and have any nearby power line made safe by its operator.',
      hazardIds: ['grounds.felling', 'environment.wildlife', 'electricity.overhead-lines'],
    },
    { description: 'Close the drop zone and check the wind.', hazardIds: ['public.public-entry', 'weather.wind'] },
    {
      description: 'Check the saws, climbing gear and rescue kit, and fuel up away from the work.',
      hazardIds: ['grounds.chainsaw', 'fire.refuelling'],
    },
    { description: 'Reach the crown by platform, or climb on two anchors.', hazardIds: ['grounds.tree-climbing'] },
    {
      description: 'Cut and lower sections after the ground crew confirms that the zone is clear.',
      hazardIds: ['grounds.chainsaw', 'grounds.felling', 'grounds.tree-climbing'],
    },
    {
      description: 'Fell the stem and crosscut it on the ground.',
      hazardIds: ['grounds.felling', 'grounds.chainsaw', 'vibration.hand-arm'],
    },
    {
      description: 'Chip the branches, load the timber and clear the site.',
      hazardIds: ['grounds.chipper', 'manualHandling.heavy-loads', 'noise.noisy-tools'],
    },
  ],
  sections: {
    management: [
      'Each person is qualified for the cutting or climbing that they do.',
      'A second climber is ready to carry out a rescue.',
    ].join('\n'),
    preStart: 'Agree signals, escape routes and the location to give the emergency services.',
    permits: "Confirm the owner's consent and any tree protection approval.",
    access: 'Post a lookout wherever a path or road passes the drop zone.',
    tools: 'Chainsaws, pole saw, climbing and lowering gear, wedges and chipper.',
    environmental: 'Use biodegradable chain oil and disinfect tools after cutting diseased wood.',
    emergency: [
      'Each chainsaw user carries a bleeding control kit.',
      'Call the emergency services as an aerial rescue begins.',
    ].join('\n'),
    inspections: 'Inspect ropes, harnesses and chain brakes before use.',
    completion: 'Check the crown for hanging branches before reopening the area.',
  },
  ppe: [
    'hardHat',
    'safetyFootwear',
    'hiVis',
    'gloves',
    'faceShield',
    'hearingProtection',
    'harness',
    'coveralls',
    'eyeProtection',
  ],
  highRiskWork: ['fall'],
};
