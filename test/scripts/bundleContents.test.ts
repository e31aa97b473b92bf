import { checkBundleContents } from '../../scripts/checkNative/bundleContents';

const APP_SOURCE_PATHS = ['__prelude__', 'index.js', 'src/App.tsx'];
const PDF_LIBRARY_PATH = 'node_modules/@cantoo/pdf-lib/es/index.js';

it('accepts a bundle of app code and packages', () => {
  expect(() => checkBundleContents([...APP_SOURCE_PATHS, PDF_LIBRARY_PATH])).not.toThrow();
});

it.each(['dev/sampleData.ts', 'test/support/builders.ts'])('rejects a bundle that contains %s', (sourcePath) => {
  expect(() => checkBundleContents([...APP_SOURCE_PATHS, PDF_LIBRARY_PATH, sourcePath])).toThrow(sourcePath);
});

it('rejects a bundle without the lazily imported PDF library', () => {
  expect(() => checkBundleContents(APP_SOURCE_PATHS)).toThrow('pdf-lib');
});
