import type { BuiltInHazard } from '../types';

export const NOISE_HAZARDS: BuiltInHazard[] = [
  {
    id: 'noise.noisy-tools',
    title: 'Noisy tools and plant',
    harm: 'Permanent hearing loss and tinnitus.',
    atRisk: ['Operatives'],
    synonyms: ['loud', 'breaker', 'jackhammer', 'ear defenders', 'ear muffs', 'decibels'],
    controls: [
      ['substitute', 'Choose a quieter method or the tool with the lowest declared noise.'],
      ['engineering', 'Keep silencers fitted, blades sharp and cab doors closed.'],
      ['administrative', "Limit each person's time on noisy tasks and arrange hearing checks."],
      ['ppe', 'Wear hearing protection matched to the noise level for the whole task.'],
    ],
    ppe: ['hearingProtection'],
  },
  {
    id: 'noise.bystander-noise',
    title: 'Noise from nearby work',
    harm: 'Hearing damage to people who are not doing the noisy task.',
    atRisk: ['Other trades', 'Occupants', 'Visitors'],
    synonyms: ['plant room', 'hearing protection zone', 'compressor', 'background noise'],
    controls: [
      ['isolate', 'Move noisy equipment away from others or put acoustic screens round it.'],
      ['administrative', 'Mark hearing protection zones and schedule other work outside them.'],
      ['ppe', 'Wear hearing protection inside the marked zones.'],
    ],
    ppe: ['hearingProtection'],
  },
  {
    id: 'noise.impact-noise',
    title: 'Sudden impact noise',
    harm: 'Immediate hearing damage from a single loud event.',
    atRisk: ['Operatives', 'Other trades'],
    synonyms: ['impulse noise', 'peak noise', 'pile hammer', 'cartridge tool'],
    controls: [
      ['substitute', 'Use pressed, screwed or bored fixings and piles in place of driven ones.'],
      ['administrative', 'Clear the area and give a warning before each run of impacts.'],
      ['ppe', 'Wear earplugs and earmuffs together close to the source.'],
    ],
    ppe: ['hearingProtection'],
  },
  {
    id: 'noise.masked-warnings',
    title: 'Warnings that cannot be heard',
    harm: 'Injury after missing an alarm, horn or shout.',
    atRisk: ['Operatives', 'Other trades'],
    synonyms: ['headphones', 'earbuds', 'communication', 'audibility'],
    controls: [
      ['engineering', 'Add flashing beacons to alarms in noisy areas.'],
      ['administrative', 'Agree hand signals first and ban music headphones in work areas.'],
      ['ppe', 'Use level-dependent hearing protection that lets speech and alarms through.'],
    ],
    ppe: ['hearingProtection'],
  },
];
