import { parseListItems } from '@/domain/listItems';

describe('parseListItems', () => {
  it.each(['1. ', '12) ', '(3) ', '4.', '- ', '* ', '•', 'a) ', 'b. ', 'Step 2: ', '\t5.\t'])(
    'removes the marker %j',
    (marker) => {
      expect(parseListItems(`${marker}Isolate the supply`)).toEqual(['Isolate the supply']);
    },
  );

  it.each([
    '2.5 m is the maximum depth',
    '-5 °C stops work',
    '7:30 briefing',
    'A. Smith signs',
    '2 people lift',
    'Step back',
  ])('keeps the start of %j', (line) => {
    expect(parseListItems(line)).toEqual([line]);
  });

  it('omits blank lines and lines that are only a marker', () => {
    expect(parseListItems('1. Fence off\r\n\r\n2.\n-\n3. Dig')).toEqual(['Fence off', 'Dig']);
  });
});
