import type { JobTemplate } from '../types';

export const PITCHED_ROOFING_TEMPLATE: JobTemplate = {
  id: 'pitched-roofing',
  title: 'Pitched roof re-tiling',
  sector: 'roofing',
  synonyms: ['slating', 'shingles', 're-roof', 'tiles', 'roofer'],
  scope: 'Strip a pitched roof and fit new underlay, battens, tiles and flashings from a perimeter scaffold.',
  steps: [
    {
      description: 'Check the scaffold handover, have overhead lines within reach made safe and close the area below.',
      hazardIds: ['accessEquipment.scaffold-gaps', 'height.falling-objects', 'electricity.overhead-lines'],
    },
    {
      description:
        'With the power off, inspect the roof structure from inside and install fall protection below the rafters.',
      hazardIds: ['height.joists', 'asbestosAndLead.asbestos-unknown', 'electricity.roof-space'],
    },
    {
      description: 'Strip tiles from the ridge down and send them down the chute.',
      hazardIds: ['roofs.pitched-roof', 'height.falling-objects', 'weather.wind'],
    },
    {
      description: 'Fix underlay and battens from the eaves up.',
      hazardIds: ['roofs.pitched-roof', 'tools.nail-gun', 'height.joists'],
    },
    {
      description: 'Hoist tiles and load both slopes evenly.',
      hazardIds: ['lifting.hoist', 'roofs.roof-loading', 'manualHandling.heavy-loads'],
    },
    {
      description: 'Lay and fix the tiles, making cuts at a station with a water feed.',
      hazardIds: ['roofs.pitched-roof', 'dust.silica', 'tools.abrasive-wheel'],
    },
    {
      description: 'Fit ridges and flashings, clear the gutters and lower all waste.',
      hazardIds: ['roofs.pitched-roof', 'height.falling-objects'],
    },
  ],
  sections: {
    management: 'The supervisor checks the forecast and decides each morning how much roof to open.',
    preStart: [
      'Check the asbestos records for slates, soffits and underlay.',
      'Check for nesting birds, bats and overhead cables.',
    ].join('\n'),
    access: [
      'Use the scaffold stairs or ladder, then roof ladders on the slope.',
      'Protect building entrances from falling material.',
    ].join('\n'),
    tools: 'Hoist, waste chute, roof ladders, nail gun and a saw with a water feed.',
    materials: ['Tiles, battens, underlay and flashings.', 'Keep tarpaulins on site to cover the open roof.'].join(
      '\n',
    ),
    emergency: 'Agree how a casualty will be brought down from the roof and scaffold.',
    inspections: 'Check the scaffold tag and edge protection before each shift.',
    completion: 'Check fixings and flashings, and photograph the roof before the scaffold comes down.',
  },
  ppe: ['hardHat', 'safetyFootwear', 'hiVis', 'gloves', 'eyeProtection', 'hearingProtection', 'respirator'],
  highRiskWork: ['fall'],
};
