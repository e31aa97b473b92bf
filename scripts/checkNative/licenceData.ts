import { readdirSync, readFileSync } from 'node:fs';

import { z } from 'zod';

export const LICENCE_DATA_PATH = 'src/content/licences.json';

// `licenses` is npm's deprecated form of the `license` field.
const manifestSchema = z.union([
  z.object({ name: z.string(), license: z.string() }),
  z
    .object({ name: z.string(), licenses: z.tuple([z.object({ type: z.string() })]) })
    .transform(({ name, licenses }) => ({ name, license: licenses[0].type })),
]);

/** The heading of a licence file: its title, and the copyright lines that follow the title. */
const TITLE_PATTERN = /^\W*(the )?((MIT|ISC|BSD[\w -]*) )?licen[cs]e( \(MIT\))?\W*$/i;
const COPYRIGHT_PATTERN = /^(Copyright|\(c\)|©) /i;

interface Licence {
  name: string;
  licence: string;
  copyright: string | null;
  text: string;
}

/** Returns the directory of each npm package that contains one of `sourcePaths`. */
export function getPackageDirectories(sourcePaths: string[]): string[] {
  return sourcePaths.flatMap((sourcePath) => sourcePath.match(/^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []);
}

/** Joins hard-wrapped lines, so that the text reflows on a phone and equal licences compare equal. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return paragraphs.filter(Boolean).join('\n\n');
}

function parseLicenceFile(filePath: string): Pick<Licence, 'copyright' | 'text'> {
  const lines = readFileSync(filePath, 'utf8')
    .split('\n')
    .map((line) => line.trim());
  const bodyIndex = lines.findIndex(
    (line) => /\w/.test(line) && !TITLE_PATTERN.test(line) && !COPYRIGHT_PATTERN.test(line),
  );
  const copyrightLines = lines.slice(0, bodyIndex).filter((line) => COPYRIGHT_PATTERN.test(line));
  return { copyright: copyrightLines.join('\n') || null, text: unwrapParagraphs(lines.slice(bodyIndex).join('\n')) };
}

function readPackageLicence(directory: string): Licence {
  const { name, license: licence } = manifestSchema.parse(
    JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')),
  );
  const fileName = readdirSync(directory).find((entryName) => /^licen[cs]e/i.test(entryName));
  if (fileName) return { name, licence, ...parseLicenceFile(`${directory}/${fileName}`) };
  if (licence !== 'MIT') throw new Error(`${name} declares license=${licence} but publishes no licence file`);
  // The package declares MIT without publishing the text, so use the standard text, which React's file has.
  return { name, licence, copyright: null, text: parseLicenceFile('node_modules/react/LICENSE').text };
}

/** Returns the content of `LICENCE_DATA_PATH` for Inter and the packages in `packageDirectories`. */
export function createLicenceData(packageDirectories: string[]) {
  const interLicence = { name: 'Inter', licence: 'OFL-1.1', ...parseLicenceFile('assets/fonts/OFL.txt') };
  const allLicences = [interLicence, ...[...new Set(packageDirectories)].sort().map(readPackageLicence)];
  const licencesByName = new Map(allLicences.map((licence) => [licence.name, licence]));
  const licences = [...licencesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const texts = [...new Set(licences.map((licence) => licence.text))];
  return {
    packages: licences.map(({ text, ...fields }) => ({ ...fields, textIndex: texts.indexOf(text) })),
    texts,
  };
}
