// `npm run licences` generates licences.json, which stores each distinct text once.
import licenceData from './licences.json';
import { NATIVE_LIBRARIES } from './nativeLibraries';
import STANDARD_LICENCE_TEXTS from './standardLicenceTexts.json';

export interface OpenSourcePackage {
  name: string;
  /** SPDX identifier. */
  licence: string;
  /** One line per copyright holder. Null when the licence has no such heading. */
  copyright: string | null;
  /** Unwrapped paragraphs, separated by a blank line. */
  text: string;
}

const NPM_PACKAGES = licenceData.packages.map(({ textIndex, ...fields }) => ({
  ...fields,
  text: licenceData.texts[textIndex] ?? '',
}));

const NATIVE_PACKAGES = NATIVE_LIBRARIES.map(({ name, licence, copyrightHolder }) => ({
  name,
  licence,
  copyright: copyrightHolder && `Copyright (c) ${copyrightHolder}`,
  text: STANDARD_LICENCE_TEXTS[licence],
}));

/** Inter, the npm packages and the native libraries that ship in the app, sorted by name. */
export const OPEN_SOURCE_PACKAGES: OpenSourcePackage[] = [...NPM_PACKAGES, ...NATIVE_PACKAGES].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
