import assert from 'node:assert/strict';

/** Metro bundles only `index.js`, `src/`, packages, and generated modules, whose names have no directory. */
const RELEASE_SOURCE_PATTERN = /^(src\/|node_modules\/|[^/]+$)/;

/** The app loads it with `import()`. A release build has no server to fetch a separate chunk from. */
const LAZY_PACKAGE_DIRECTORY = 'node_modules/@cantoo/pdf-lib/';

export function checkBundleContents(sourcePaths: string[]): void {
  const developmentPaths = sourcePaths.filter((sourcePath) => !RELEASE_SOURCE_PATTERN.test(sourcePath));
  assert(developmentPaths.length === 0, `The bundle contains development code: ${developmentPaths.join(', ')}`);
  const hasLazyPackage = sourcePaths.some((sourcePath) => sourcePath.startsWith(LAZY_PACKAGE_DIRECTORY));
  assert(hasLazyPackage, `The bundle does not contain ${LAZY_PACKAGE_DIRECTORY}`);
}
