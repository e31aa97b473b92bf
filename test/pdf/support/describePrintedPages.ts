import { PDF_DISCLAIMER } from '@/domain/disclaimer';
import { getPrintGeometry } from '@/pdf/geometry';

import {
  buildApprovedFixture,
  buildMarkupFixture,
  buildMultilingualFixture,
  buildOversizedFixture,
  buildUnscoredFixture,
  LOGO_SIZE,
  LONG_ADDRESS,
  LONG_COMPANY_NAME,
  LONG_CONTROL_WORDS,
  LONG_WORD,
  TEXT_BY_LANGUAGE,
} from './fixtures';
import { printFixture } from './printFixture';
import { readPdf } from './readPdf';

function getContentBox({ width, height }) {
  const { portrait, landscape } = getPrintGeometry(Math.min(width, height) === 595 ? 'A4' : 'Letter');
  const { content } = width > height ? landscape : portrait;
  return { ...content, right: content.left + content.width, bottom: content.top + content.height };
}

/** Returns the items of all pages for which `predicate(item, contentBox)` holds. */
function filterItems(pages, predicate) {
  return pages.flatMap((page) => page.items.filter((item) => predicate(item, getContentBox(page))));
}

function sortCharacters(text) {
  return [...removeSpaces(text)].sort().join('');
}

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

function findPageNumbers(pdf, text) {
  return pdf.pages.flatMap((page, index) => (page.text.includes(text) ? [index + 1] : []));
}

function expectOnEveryPage(pdf, text) {
  expect(findPageNumbers(pdf, text)).toHaveLength(pdf.pages.length);
}

/** Returns the text on the baseline of the last item that starts with `text`, from that item rightwards. */
function getLineFrom(page, text) {
  const start = page.items.findLast((item) => item.text.startsWith(text));
  const items = page.items.filter((item) => Math.abs(item.baseline - start.baseline) < 2 && item.left >= start.left);
  return items.map((item) => item.text).join(' ');
}

/** Prints the fixture once, and declares the tests that hold for every document. */
function describeFixture(name, buildFixture, print, declareTests) {
  describe(name, () => {
    const pdf = {};
    beforeAll(async () => {
      const fixture = await buildFixture();
      const bytes = await print(fixture);
      Object.assign(pdf, readPdf(bytes), { fixture, sizeBytes: bytes.length });
    });

    test('numbers every page', () => {
      const labels = pdf.pages.map((page) => page.text.match(/Page \d+ of \d+/g));
      expect(labels).toEqual(pdf.pages.map((_, index) => [`Page ${index + 1} of ${pdf.pages.length}`]));
    });

    test('has the reference, version and disclaimer on every page', () => {
      const { ref, version } = pdf.fixture.content.document;
      expectOnEveryPage(pdf, `${ref} · Version ${version}`);
      expectOnEveryPage(pdf, PDF_DISCLAIMER);
    });

    test('has the company name on every page', () => {
      expectOnEveryPage(pdf, pdf.fixture.company.name.slice(0, 16));
    });

    test('has no empty page', () => {
      const isContent = ({ baseline }, box) => baseline > box.top && baseline < box.bottom;
      const emptyPages = pdf.pages.filter((page) => filterItems([page], isContent).length === 0);
      expect(emptyPages).toEqual([]);
    });

    test('keeps all text upright and within the side margins', () => {
      const misplacedItems = filterItems(
        pdf.pages,
        (item, box) => !item.isUpright || item.left < box.left - 1 || item.right > box.right + 1,
      );
      expect(misplacedItems).toEqual([]);
    });

    test('points each bookmark at the first page with its chapter heading', () => {
      const chapters = pdf.bookmarks.slice(1);
      const headingPageNumbers = chapters.map(
        ({ title }) =>
          1 + pdf.pages.findIndex((page) => page.items.some((item) => item.fontSize > 14 && item.text.includes(title))),
      );
      expect(chapters.map(({ pageNumber }) => pageNumber)).toEqual(headingPageNumbers);
    });

    test('prints the page number of each chapter on its contents row', () => {
      const chapters = pdf.bookmarks.slice(1);
      const contents = { items: pdf.pages[0].items.filter((item) => item.left > pdf.pages[0].width * 0.63) };
      const rows = chapters.map(({ title }) => getLineFrom(contents, title));
      expect(rows).toEqual(chapters.map(({ title, pageNumber }) => `${title} ${pageNumber}`));
    });

    declareTests(pdf);
  });
}

function declareApprovedTests(pdf) {
  test('has the logo on every page', () => {
    for (const page of pdf.pages) expect(page.images).toContainEqual(LOGO_SIZE);
  });

  test('has the status on every page, without a warning', () => {
    expectOnEveryPage(pdf, 'ACME-0016-v2 Approved');
    expect(pdf.text).not.toMatch(/not approved/i);
  });

  test('marks only the expired evidence as Expired', () => {
    expect(pdf.text).toContain('First aid at work Training 9 Jan 2027 Expired');
    expect(pdf.text.match(/Expired/g)).toHaveLength(1);
  });

  test('is A4, with only the risk table in landscape', () => {
    const landscapePageNumbers = findPageNumbers(pdf, 'Hazard and harm');
    const expectedSizes = pdf.pages.map((_, index) =>
      landscapePageNumbers.includes(index + 1) ? [842, 595] : [595, 842],
    );
    expect(landscapePageNumbers).toHaveLength(1);
    expect(pdf.pages.map(({ width, height }) => [width, height])).toEqual(expectedSizes);
  });

  test.each([
    ['Obtain a hot work permit', 9.5],
    ['Cover roof lights', 8.6],
  ])('prints "%s" at %d pt', (text, fontSize) => {
    const item = pdf.pages.flatMap((page) => page.items).find((candidate) => candidate.text.includes(text));
    expect(item.fontSize).toBeCloseTo(fontSize, 0);
  });

  test('has a bookmark for the cover and for each chapter', () => {
    expect(pdf.bookmarks.map(({ title }) => title)).toEqual([
      'Cover and document control',
      'Workforce and competencies',
      'Personal protective equipment',
      'Method statement',
      'Hazardous substances',
      'Risk assessment',
      'Risk matrix',
      'Marked not applicable',
      'Site photos',
      'Attachments',
      'Communication record',
    ]);
  });

  test('links each contents row to its chapter', () => {
    expect(pdf.pages[0].linkedPageNumbers).toEqual(pdf.bookmarks.slice(1).map(({ pageNumber }) => pageNumber));
  });

  test('has the title, company and type in its metadata', () => {
    expect(pdf.info).toMatchObject({
      Title: 'ACME-0016-v2 Flat roof repair',
      Author: 'Acme Roofing Ltd',
      Subject: 'Risk Assessment & Method Statement (Approved)',
    });
  });

  test('downscales a site photo', () => {
    const [pageNumber] = findPageNumbers(pdf, 'Photo 1 East elevation');
    expect(pdf.pages[pageNumber - 1].images).toContainEqual({ width: 880, height: 660 });
  });

  test('is smaller than 1 MB', () => {
    expect(pdf.sizeBytes).toBeLessThan(1024 * 1024);
  });
}

function declareUnscoredTests(pdf) {
  test('warns on every page that it is a draft', () => {
    expectOnEveryPage(pdf, 'DRAFT – NOT APPROVED FOR USE');
  });

  test('has no image in place of the unreadable logo', () => {
    expect(pdf.pages.flatMap((page) => page.images)).toEqual([]);
  });

  test('has no score column, key or matrix', () => {
    expect(pdf.text).toContain('Fall from an open edge');
    expect(pdf.text).not.toMatch(/(before|after) controls|likelihood|matrix|not rated|highest/i);
  });

  test('is Letter', () => {
    expect(pdf.pages.map(({ width, height }) => `${width}x${height}`)).toEqual(['612x792', '792x612', '612x792']);
  });

  test('prints the day of generation in the chosen format', () => {
    expectOnEveryPage(pdf, 'Generated 01/10/2027');
  });
}

function declareOversizedTests(pdf) {
  test('prints each of 150 hazards whole on one page', () => {
    const riskPages = { pages: pdf.pages.filter((page) => page.width > page.height) };
    for (let index = 0; index < 150; index++) {
      const titlePageNumbers = findPageNumbers(riskPages, `Hazard #${index}#`);
      expect(titlePageNumbers).toHaveLength(1);
      expect(findPageNumbers(riskPages, `End of row #${index}#`)).toEqual(titlePageNumbers);
    }
  });

  test('repeats the column headings on every landscape page', () => {
    const landscapePages = pdf.pages.filter((page) => page.width > page.height);
    expect(landscapePages.length).toBeGreaterThan(10);
    expectOnEveryPage({ pages: landscapePages }, 'Hazard and harm');
  });

  test('prints each word of a 5,000-word control once and in order', () => {
    expect(pdf.text.match(/w\d+x/g)).toEqual(LONG_CONTROL_WORDS);
  });

  test('starts a row that is taller than a page under its group heading', () => {
    expect(findPageNumbers(pdf, 'Long control')).toEqual(findPageNumbers(pdf, 'Work at height'));
  });

  test('cuts no line at a page break', () => {
    const cutLines = filterItems(
      pdf.pages,
      ({ text, baseline, fontSize }, box) =>
        /w\d+x/.test(text) && (baseline - 0.7 * fontSize < box.top || baseline > box.bottom),
    );
    expect(cutLines).toEqual([]);
  });

  test('wraps a 300-character word in a paragraph and in a cell', () => {
    expect(removeSpaces(pdf.text).split(LONG_WORD)).toHaveLength(3);
  });

  test('prints a long company name and address in full on the cover', () => {
    expect(removeSpaces(pdf.pages[0].text)).toContain(removeSpaces(`${LONG_COMPANY_NAME} · ${LONG_ADDRESS}`));
  });
}

function declareLanguageTests(pdf) {
  test.each(['Polish', 'Vietnamese', 'Greek', 'Chinese'])('keeps %s text searchable', (language) => {
    expect(pdf.text.normalize('NFKC')).toContain(TEXT_BY_LANGUAGE[language]);
  });

  // A PDF stores right-to-left glyphs in visual order, so the extracted order depends on the reader.
  test('keeps every Arabic letter', () => {
    const letters = pdf.text.normalize('NFKC').replace(/\P{Script=Arabic}/gu, '');
    expect(sortCharacters(letters)).toBe(sortCharacters(TEXT_BY_LANGUAGE.Arabic));
  });

  test('aligns an Arabic paragraph to the right', () => {
    const items = filterItems(
      pdf.pages,
      (item, box) => /\p{Script=Arabic}/u.test(item.text) && item.right > box.right - 1,
    );
    expect(items).toHaveLength(1);
  });
}

function declareMarkupTests(pdf) {
  test('prints the markup of every field as text', () => {
    const text = removeSpaces(pdf.text);
    expect(pdf.fixture.values.filter((value) => !text.includes(removeSpaces(value)))).toEqual([]);
  });
}

/** Declares the same assertions for any engine. `renderPdf` turns a `PrintRequest` into PDF bytes. */
export function describePrintedPages(renderPdf, engine) {
  const print = (fixture) => printFixture(fixture, renderPdf, engine);
  describeFixture('an approved RAMS', buildApprovedFixture, print, declareApprovedTests);
  describeFixture('an unscored draft JHA', buildUnscoredFixture, print, declareUnscoredTests);
  describeFixture('a document with oversized content', buildOversizedFixture, print, declareOversizedTests);
  describeFixture('an SWMS with markup in every field', buildMarkupFixture, print, declareMarkupTests);
}

/** Needs Arabic and Chinese system fonts. */
export function describePrintedLanguages(renderPdf, engine) {
  const print = (fixture) => printFixture(fixture, renderPdf, engine);
  describeFixture(`a document in five languages, in ${engine}`, buildMultilingualFixture, print, declareLanguageTests);
}
