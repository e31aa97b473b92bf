import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { z } from 'zod';

const usageDescriptionSchema = z.string().min(1);

const infoPlistSchema = z.object({
  NSCameraUsageDescription: usageDescriptionSchema,
  NSMicrophoneUsageDescription: usageDescriptionSchema,
  NSPhotoLibraryAddUsageDescription: usageDescriptionSchema,
  NSPhotoLibraryUsageDescription: usageDescriptionSchema,
  NSSpeechRecognitionUsageDescription: usageDescriptionSchema,
  UIAppFonts: z.array(z.string()),
  UIApplicationSceneManifest: z.object({ UISceneConfigurations: z.object({}) }),
  // The first would expose the data directory in the Files app. The second would move the database out of it.
  UIFileSharingEnabled: z.never().optional(),
  RNNitroSQLite_DatabaseLocation: z.never().optional(),
});

const privacyManifestSchema = z.object({
  NSPrivacyCollectedDataTypes: z.array(z.unknown()).default([]),
  NSPrivacyTracking: z.boolean().default(false),
});

const resourcesPhaseSchema = z.object({ files: z.array(z.object({ comment: z.string() })) });

function readPlist(filePath: string): unknown {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

/** Xcode's privacy report combines the app's manifest with those of its pods. */
function checkPrivacyManifests(linkedDirectories: string[]): void {
  const libraryManifestPaths = linkedDirectories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => relativePath.endsWith('.xcprivacy') && !relativePath.startsWith('node_modules'))
      .map((relativePath) => `${directory}/${relativePath}`),
  );
  for (const manifestPath of ['ios/SiteMethod/PrivacyInfo.xcprivacy', ...libraryManifestPaths]) {
    const manifest = privacyManifestSchema.parse(readPlist(manifestPath));
    assert.equal(manifest.NSPrivacyCollectedDataTypes.length, 0, `${manifestPath} declares collected data`);
    assert(!manifest.NSPrivacyTracking, `${manifestPath} declares tracking`);
  }
}

function checkXcodeProject(resourceNames: string[], version: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
  const { files } = resourcesPhaseSchema.parse(project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid));
  for (const name of resourceNames) {
    const isResource = files.some((file) => file.comment === `${name} in Resources`);
    assert(isResource, `${name} is missing from Xcode's Resources phase`);
  }
  const marketingVersion: unknown = project.getBuildProperty('MARKETING_VERSION', 'Release');
  assert.equal(marketingVersion, version, `MARKETING_VERSION must equal the package version ${version}`);
}

export function checkIosProject(linkedDirectories: string[], version: string): void {
  const fontFileNames = readdirSync('assets/fonts').filter((fileName) => /\.(ttf|woff2)$/.test(fileName));
  const { UIAppFonts } = infoPlistSchema.parse(readPlist('ios/SiteMethod/Info.plist'));
  assert.deepEqual(UIAppFonts.sort(), fontFileNames.filter((fileName) => fileName.endsWith('.ttf')).sort());
  checkPrivacyManifests(linkedDirectories);
  checkXcodeProject([...fontFileNames, 'PrivacyInfo.xcprivacy'], version);
}
