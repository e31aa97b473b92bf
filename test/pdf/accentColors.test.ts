import fc from 'fast-check';

import { getAccentColors } from '@/pdf/accentColors';

const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

function calculateContrast(...colors) {
  const [darker, lighter] = colors
    .map((color) => [...Buffer.from(color.slice(1), 'hex')].map((channel) => channel / 255))
    .map((channels) => channels.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

test('gives text on any accent a contrast of 4.5', () => {
  fc.assert(
    fc.property(
      colorArbitrary.map(getAccentColors),
      ({ fill, textOnFill }) => calculateContrast(fill, textOnFill) >= 4.5,
    ),
  );
});

test('gives text in any accent a contrast of 4.5 with the panel grey', () => {
  fc.assert(
    fc.property(
      colorArbitrary.map(getAccentColors),
      ({ textOnWhite }) => calculateContrast(textOnWhite, '#f1f4f8') >= 4.5,
    ),
  );
});

test('leaves a dark accent unchanged', () => {
  expect(getAccentColors('#1f4e79').textOnWhite).toBe('#1f4e79');
});

test('replaces a value that is not a hexadecimal colour', () => {
  expect(getAccentColors('red}</style>').fill).toBe('#1F4E79');
});
