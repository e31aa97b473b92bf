import type { JobTemplate } from '../types';

export const ELECTRICAL_ISOLATION_TEMPLATE: JobTemplate = {
  id: 'electrical-isolation',
  title: 'Electrical isolation and repair',
  sector: 'services',
  synonyms: ['lockout tagout', 'LOTO', 'electrician', 'safe isolation', 'switchboard'],
  scope:
    'Isolate a low-voltage circuit, repair or replace equipment with the circuit dead, then test and restore the supply.',
  steps: [
    {
      description: 'Agree the shutdown, identify the circuit and trace every source of supply.',
      hazardIds: ['electricity.backfeed'],
    },
    {
      description: 'Barrier off the work area and set up temporary lighting and access.',
      hazardIds: ['electricity.portable-equipment', 'accessEquipment.stepladder'],
    },
    {
      description: 'Switch off, lock off and tag each source.',
      hazardIds: ['electricity.live-conductors', 'electricity.arc-flash', 'electricity.backfeed'],
    },
    {
      description: 'Check the tester, prove every conductor dead at the point of work, then check the tester again.',
      hazardIds: ['electricity.live-conductors', 'electricity.live-testing', 'electricity.backfeed'],
    },
    {
      description: 'Carry out the repair, scanning surfaces before drilling.',
      hazardIds: ['electricity.hidden-services', 'electricity.portable-equipment', 'asbestosAndLead.asbestos-unknown'],
    },
    { description: 'Complete the dead tests and refit all covers.', hazardIds: ['electricity.live-conductors'] },
    {
      description: 'Account for everyone, remove personal locks, restore the supply and complete the live tests.',
      hazardIds: ['electricity.arc-flash', 'electricity.live-testing'],
    },
  ],
  sections: {
    management: [
      'A qualified electrician controls the isolation.',
      'Only the person who fitted a lock removes it.',
    ].join('\n'),
    preStart: [
      'Confirm which alarms, medical equipment and other essential loads will lose power.',
      'Check the asbestos records for old boards and fuse carriers.',
    ].join('\n'),
    permits: 'Obtain written agreement to the shutdown, and separate authority for live testing.',
    access: 'Keep switch rooms locked and never leave an open board unattended.',
    tools: [
      'Two-pole voltage tester, proving unit, personal locks and tags.',
      'Insulated tools, non-conductive steps and a calibrated installation tester.',
    ].join('\n'),
    materials: "Replacement parts that match the circuit's rating and the board's maker.",
    emergency:
      'After a shock, cut the supply before touching the casualty, call an ambulance and start CPR if they are not breathing normally.',
    inspections: 'Check test leads, locks and insulated tools before use.',
    testing: [
      'Record continuity, insulation resistance and polarity before energising.',
      'Confirm that protective devices operate.',
    ].join('\n'),
    completion: 'Update the circuit schedule and hand over the test certificate.',
  },
  ppe: ['safetyFootwear', 'gloves', 'eyeProtection', 'faceShield', 'coveralls'],
  highRiskWork: ['electrical'],
};
