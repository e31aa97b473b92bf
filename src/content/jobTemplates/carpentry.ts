import type { JobTemplate } from '../types';

export const CARPENTRY_TEMPLATE: JobTemplate = {
  id: 'carpentry',
  title: 'Carpentry and joinery',
  sector: 'finishing',
  synonyms: ['carpenter', 'joiner', 'doors', 'kitchen fitting', 'trim', 'second fix'],
  scope: 'Cut and fit doors, frames, trim and fitted units.',
  steps: [
    {
      description: 'Check the asbestos records and set up a screened cutting station.',
      hazardIds: ['asbestosAndLead.asbestos-unknown', 'public.occupied'],
    },
    { description: 'Move doors, units and timber to the work area.', hazardIds: ['manualHandling.sheet-materials'] },
    {
      description: 'Measure and cut with guards and extraction in place.',
      hazardIds: ['tools.circular-saw', 'dust.wood-dust', 'noise.noisy-tools'],
    },
    {
      description: 'Scan the surfaces, then fix frames and units.',
      hazardIds: ['electricity.hidden-services', 'tools.nail-gun', 'accessEquipment.stepladder'],
    },
    {
      description: 'Hang doors using a lifter and fit the hardware.',
      hazardIds: ['manualHandling.heavy-loads', 'tools.knives'],
    },
    { description: 'Sand, seal and vacuum.', hazardIds: ['dust.wood-dust', 'slips.housekeeping'] },
  ],
  sections: {
    management: 'Only trained people use saws and nail guns.',
    preStart: 'Identify fire doors and check their fitting instructions.',
    access: 'Close a doorway on both sides while working in it, and sign another route.',
    tools: 'Mitre saw, track saw, nail gun, door lifter, service detector and dust extractor.',
    materials: 'Doors, timber, boards and units, stored flat and dry.',
    substances: 'Wood dust causes asthma and can cause cancer: extract it at the tool.',
    emergency: 'For a deep cut, apply firm pressure and call an ambulance; leave embedded objects in place.',
    testing: 'Check that doors close and latch, and that wall units are secure.',
    completion: 'Remove offcuts and hand over keys and fire door records.',
  },
  ppe: ['safetyFootwear', 'gloves', 'eyeProtection', 'hearingProtection', 'respirator'],
  highRiskWork: [],
};
