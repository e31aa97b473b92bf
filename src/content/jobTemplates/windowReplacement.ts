import type { JobTemplate } from '../types';

export const WINDOW_REPLACEMENT_TEMPLATE: JobTemplate = {
  id: 'window-replacement',
  title: 'Window replacement',
  sector: 'finishing',
  synonyms: ['glazing', 'glazier', 'double glazing', 'glass'],
  scope: 'Remove existing windows and install new frames and glass.',
  steps: [
    {
      description: 'Check for asbestos and lead paint, and confirm that a lintel supports each opening.',
      hazardIds: ['asbestosAndLead.asbestos-unknown', 'asbestosAndLead.lead-paint'],
    },
    {
      description: 'Close the areas inside and below, and set up a guarded platform for upper floors.',
      hazardIds: ['public.occupied', 'height.falling-objects', 'accessEquipment.mobile-tower'],
    },
    {
      description: 'Film the glass and remove the sashes and panes.',
      hazardIds: ['manualHandling.sharp-edges', 'height.open-edge'],
    },
    {
      description: 'Cut the fixings and remove the frame.',
      hazardIds: ['manualHandling.heavy-loads', 'height.open-edge'],
    },
    { description: 'Scan, drill and fix the new frame.', hazardIds: ['electricity.hidden-services', 'dust.silica'] },
    {
      description: 'Lift in the glass with suction handles and fit the beads.',
      hazardIds: ['manualHandling.sharp-edges', 'manualHandling.heavy-loads', 'weather.wind'],
    },
    { description: 'Seal the frame and remove the waste glass.', hazardIds: ['manualHandling.sharp-edges'] },
  ],
  sections: {
    management: 'Two people handle each frame and large pane.',
    preStart: 'Confirm the sizes and weights before removing anything.',
    access: 'Never leave an unglazed opening unguarded.',
    tools: 'Glass trolley, suction handles, tower and a drill with extraction.',
    materials: 'Frames and glass, strapped upright on a rack.',
    environmental: 'Separate glass and frames for recycling.',
    emergency: 'Keep a bleeding control kit at the work area; press firmly on a deep cut and call an ambulance.',
    testing: 'Check locks, restrictors, escape openings and safety glass markings.',
    completion: 'Vacuum glass fragments inside and out, and hand over the keys.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'gloves', 'eyeProtection', 'respirator', 'coveralls'],
  highRiskWork: [],
};
