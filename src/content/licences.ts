// `npm run licences` generates licences.json, which stores each distinct text once.
import licenceData from './licences.json';

export interface OpenSourcePackage {
  name: string;
  /** SPDX identifier. */
  licence: string;
  /** One line per copyright holder. Null when the licence has no such heading. */
  copyright: string | null;
  /** Unwrapped paragraphs, separated by a blank line. */
  text: string;
}

/** Inter and every npm package that ships in the app, sorted by name. */
export const OPEN_SOURCE_PACKAGES: OpenSourcePackage[] = licenceData.packages.map(({ textIndex, ...fields }) => ({
  ...fields,
  text: licenceData.texts[textIndex] ?? '',
}));
