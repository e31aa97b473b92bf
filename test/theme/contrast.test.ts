import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const HEADER_STOPS = ['headerStart', 'headerMiddle', 'headerEnd'];

function createPairs(textColors, backgrounds) {
  return textColors.flatMap((text) => backgrounds.map((background) => [text, background]));
}

const TEXT_PAIRS = [
  ...createPairs(
    ['textPrimary', 'textSecondary', 'accent', 'danger', 'success', 'warning'],
    ['background', 'surface', 'surfaceSunken', 'surfaceRaised', 'accentTint'],
  ),
  ...createPairs(['onHeader', 'onHeaderSecondary'], HEADER_STOPS),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onPaper', 'paper'],
];

function parseHexColor(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16));
}

function blendColors(rgbaColor, hexColor) {
  const channels = rgbaColor.match(/[\d.]+/g).map(Number);
  const alpha = channels[3];
  return parseHexColor(hexColor).map((channel, index) => channels[index] * alpha + channel * (1 - alpha));
}

/** The relative luminance formula of WCAG 2.2. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(Array.isArray(color) ? color : parseHexColor(color)));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('calculates the published contrast of #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tones }) => {
  test.each(TEXT_PAIRS)('%s is legible on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.keys(tones))('the %s tone is legible', (tone) => {
    expect(calculateContrast(tones[tone].text, tones[tone].background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(HEADER_STOPS)('onHeader is legible on a count tile over %s', (stop) => {
    const tileColor = blendColors(colors.headerTile, colors[stop]);
    expect(calculateContrast(colors.onHeader, tileColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('the outline of an unchecked control is visible on surface', () => {
    expect(calculateContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
