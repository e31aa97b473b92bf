import {
  applyPreset,
  BUILT_IN_PRESETS,
  calculatePackageTotals,
  createPresetRule,
  FULL_PRESET,
  getPackageExpiryWarning,
  getSelectedFiles,
} from '@/domain/sharePackage';

import { buildAttachment, buildCrewMember, buildEvidence } from '../support/builders';

const TODAY = '2027-01-10';
const EMPTY_SELECTION = { includePdf: false, evidenceIds: [], categories: [] };

function buildSource(overrides = {}) {
  return {
    crew: [buildCrewMember()],
    evidence: [buildEvidence({ title: 'Card' })],
    attachments: ['Other', 'Image', 'SDS', 'COSHH', 'PAT'].map((category) =>
      buildAttachment({ id: category, category, title: 'SCAN' }),
    ),
    ...overrides,
  };
}

describe('built-in presets', () => {
  test.each([
    ['Full', true, ['Dana Okafor - Card', 'PAT - SCAN', 'COSHH - SCAN', 'SDS - SCAN', 'Image - SCAN', 'SCAN']],
    ['Evidence only', false, ['Dana Okafor - Card']],
    ['Chemical only', false, ['COSHH - SCAN', 'SDS - SCAN']],
  ])('"%s" selects its files', (presetName, includePdf, titles) => {
    const source = buildSource();
    const preset = BUILT_IN_PRESETS.find(({ name }) => name === presetName);
    const selection = applyPreset(preset, source);

    const selectedTitles = getSelectedFiles(selection, source).map(({ title }) => title);

    expect({ includePdf: selection.includePdf, titles: selectedTitles }).toEqual({ includePdf, titles });
  });
});

test('keeps the evidence of each worker together', () => {
  const source = buildSource({
    crew: [buildCrewMember(), buildCrewMember({ id: 'worker-2', name: 'Lee Marsh' })],
    evidence: [
      buildEvidence({ id: 'a', title: 'A' }),
      buildEvidence({ id: 'b', title: 'B', workerId: 'worker-2' }),
      buildEvidence({ id: 'c', title: 'C' }),
    ],
    attachments: [],
  });

  const titles = getSelectedFiles(applyPreset(FULL_PRESET, source), source).map(({ title }) => title);

  expect(titles).toEqual(['Dana Okafor - A', 'Dana Okafor - C', 'Lee Marsh - B']);
});

describe('createPresetRule', () => {
  test('leaves out a category that had no checkbox', () => {
    const source = buildSource({ attachments: [buildAttachment({ category: 'SDS' })] });
    expect(createPresetRule(applyPreset(FULL_PRESET, source), source).categories).toEqual(['SDS']);
  });

  test('leaves out evidence when none is selected', () => {
    expect(createPresetRule(EMPTY_SELECTION, buildSource()).includeEvidence).toBe(false);
  });
});

describe('calculatePackageTotals', () => {
  const selection = { ...EMPTY_SELECTION, includePdf: true, categories: ['SDS', 'PAT'] };

  test('adds the PDF to the selected files', () => {
    const totals = calculatePackageTotals(selection, buildSource(), 500);
    expect(totals).toEqual({ fileCount: 3, sizeBytes: 2548, isPdfSizeUnknown: false });
  });

  test('counts a PDF whose size is not known yet', () => {
    const totals = calculatePackageTotals(selection, buildSource(), undefined);
    expect(totals).toEqual({ fileCount: 3, sizeBytes: 2048, isPdfSizeUnknown: true });
  });
});

describe('getPackageExpiryWarning', () => {
  test.each([
    [
      'selected expired evidence',
      '2027-01-09',
      { evidenceIds: ['evidence-1'] },
      'This package includes 1 expired record.',
    ],
    [
      'a PDF that lists expired evidence',
      '2027-01-09',
      { includePdf: true },
      'The PDF marks 1 linked record as expired.',
    ],
    ['expired evidence that is left out', '2027-01-09', {}, null],
    ['evidence that expires today', TODAY, { includePdf: true, evidenceIds: ['evidence-1'] }, null],
  ])('handles %s', (_name, expiresOn, selection, expectedWarning) => {
    const source = buildSource({ evidence: [buildEvidence({ expiresOn })] });
    expect(getPackageExpiryWarning({ ...EMPTY_SELECTION, ...selection }, source, TODAY)).toBe(expectedWarning);
  });
});
