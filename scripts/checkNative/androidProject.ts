import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

const PERMISSION_PREFIX = 'android.permission.';
const RELEASE_PERMISSIONS = ['RECORD_AUDIO'];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Merges the manifests as Gradle does, except for those inside Maven artifacts, which only a real build downloads. */
async function listReleasePermissions(linkedDirectories: string[]): Promise<string[]> {
  const manifestPaths = [
    ...linkedDirectories.map((directory) => `${directory}/android/src/main/AndroidManifest.xml`).filter(existsSync),
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/release/AndroidManifest.xml',
  ];
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace(PERMISSION_PREFIX, '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

async function checkBackupExclusion(): Promise<void> {
  const manifest = await readAndroidManifestAsync('android/app/src/main/AndroidManifest.xml');
  const { $: attributes } = getMainApplicationOrThrow(manifest);
  assert.equal(attributes['android:allowBackup'], 'false', 'android:allowBackup must be false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rules = readFileSync('android/app/src/main/res/xml/data_extraction_rules.xml', 'utf8');
  for (const section of ['cloud-backup', 'device-transfer']) {
    const sectionRules = rules.slice(rules.indexOf(`<${section}>`), rules.indexOf(`</${section}>`));
    for (const domain of BACKUP_DOMAINS) {
      assert(sectionRules.includes(`<exclude domain="${domain}" path="." />`), `${section} must exclude ${domain}`);
    }
  }
}

function checkBuildScript(version: string): void {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');
  assert(buildScript.includes(`versionName "${version}"`), `versionName must equal the package version ${version}`);
  assert(!buildScript.includes('signingConfigs.debug'), 'build.gradle must not assign the debug key');
}

export async function checkAndroidProject(linkedDirectories: string[], version: string): Promise<void> {
  assert.deepEqual(await listReleasePermissions(linkedDirectories), RELEASE_PERMISSIONS);
  await checkBackupExclusion();
  checkBuildScript(version);
}
