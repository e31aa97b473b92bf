import { findVagueWording } from '@/domain/wording';

describe('findVagueWording', () => {
  it.each([
    ['First aider: TBC', 'TBC'],
    ['Crane size tbd.', 'tbd'],
    ['Hospital to be confirmed', 'to be confirmed'],
    ['Use appropriate PPE', 'appropriate PPE'],
    ['Take care on the stairs', 'Take care'],
    ['Prop the wall as required', 'as required'],
    ['Damp down where necessary', 'where necessary'],
    ['Be careful near the edge', 'Be careful'],
    ['Refer to SDS', 'Refer to SDS'],
    ['See the safety data sheet', 'See the safety data sheet'],
  ])('finds the vague phrase in "%s"', (text, expected) => {
    expect(findVagueWording(text)).toBe(expected);
  });

  it.each([
    '',
    'Fit guard rails to every open edge.',
    'The client will take care of the keys.',
    'Inspect weekly, as required by the permit.',
    'The scaffold has required ties at every lift.',
    'Deliver to the TBCo yard.',
  ])('returns null for "%s"', (text) => {
    expect(findVagueWording(text)).toBeNull();
  });

  it('returns the first of several vague phrases', () => {
    expect(findVagueWording('Be aware of traffic and take care')).toBe('Be aware');
  });

  it('matches a phrase with repeated whitespace', () => {
    expect(findVagueWording('take  care')).toBe('take  care');
  });
});
