// Writes the licence list that Settings shows: every npm package that is bundled or linked on either platform.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listLinkedPackageDirectories } from './checkNative/autolinking';
import { createLicenceData, getPackageDirectories, LICENCE_DATA_PATH } from './checkNative/licenceData';
import { createReleaseBundle } from './checkNative/releaseBundle';
import { PLATFORMS } from './checkNative/runTool';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sitemethod-licences-'));
try {
  const licenceData = createLicenceData(
    PLATFORMS.flatMap((platform) => [
      ...getPackageDirectories(createReleaseBundle(platform, outputDirectory).sourcePaths),
      ...listLinkedPackageDirectories(platform),
    ]),
  );
  writeFileSync(LICENCE_DATA_PATH, `${JSON.stringify(licenceData, null, 2)}\n`);
  console.log(`${LICENCE_DATA_PATH}: ${licenceData.packages.length} packages, ${licenceData.texts.length} texts`);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
