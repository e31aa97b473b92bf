// Writes the Inter subsets that the PDF embeds. Every print call decodes them, so their size affects its duration.
import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { PRINT_FONT_FILE_NAMES } from '@/platform/printing';

const FONT_DIRECTORY = 'assets/fonts';

const SOURCE_FILE_NAMES = [
  ['regular', 'Inter-Regular.ttf'],
  ['bold', 'Inter-SemiBold.ttf'],
] as const;

/** Inclusive code point ranges. The print engine takes any other character from a system font. */
const CODE_POINT_RANGES = [
  [0x0020, 0x017f], // Basic Latin, Latin-1 and Latin Extended-A
  [0x01a0, 0x01a1], // Vietnamese horned O
  [0x01af, 0x01b0], // Vietnamese horned U
  [0x0218, 0x021b], // Romanian
  [0x0300, 0x030c], // Combining accents
  [0x0384, 0x03ce], // Greek
  [0x0400, 0x045f], // Cyrillic
  [0x0490, 0x0491], // Ukrainian
  [0x1e80, 0x1e85], // Welsh
  [0x1ea0, 0x1ef9], // Vietnamese
  [0x2010, 0x2026], // Punctuation
  [0x2080, 0x2084], // Subscripts in chemical formulae
] as const;

const SYMBOLS = '′″€™→−≈≤≥✓';

function getSubsetText(): string {
  const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
  );
  return characters.join('') + SYMBOLS;
}

async function writeSubsets(): Promise<void> {
  // Omitting `calt` keeps the plain hyphen; its alternate glyph has no Unicode mapping, so it is not searchable.
  const options = { targetFormat: 'woff2', keepFeatures: ['kern', 'mark'], noHinting: true } as const;
  for (const [weight, sourceFileName] of SOURCE_FILE_NAMES) {
    const subset = await subsetFont(await readFile(`${FONT_DIRECTORY}/${sourceFileName}`), getSubsetText(), options);
    await writeFile(`${FONT_DIRECTORY}/${PRINT_FONT_FILE_NAMES[weight]}`, subset);
    console.log(`${PRINT_FONT_FILE_NAMES[weight]}: ${subset.length} bytes`);
  }
}

void writeSubsets();
