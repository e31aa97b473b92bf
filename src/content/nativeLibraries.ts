import type STANDARD_LICENCE_TEXTS from './standardLicenceTexts.json';

interface NativeLibrary {
  name: string;
  licence: keyof typeof STANDARD_LICENCE_TEXTS;
  copyrightHolder: string | null;
}

const META = 'Meta Platforms, Inc. and affiliates';

/** Libraries that are compiled in but are not npm packages. Maintained by hand: see docs/libraries.md. */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  { name: 'AndroidX', licence: 'Apache-2.0', copyrightHolder: 'The Android Open Source Project' },
  { name: 'Apache Commons Codec and IO', licence: 'Apache-2.0', copyrightHolder: 'The Apache Software Foundation' },
  { name: 'Brotli', licence: 'MIT', copyrightHolder: 'the Brotli Authors' },
  { name: 'double-conversion', licence: 'BSD-3-Clause', copyrightHolder: 'the V8 project authors' },
  { name: 'fast_float', licence: 'MIT', copyrightHolder: 'The fast_float authors' },
  { name: 'fbjni', licence: 'Apache-2.0', copyrightHolder: META },
  { name: 'fmt', licence: 'MIT', copyrightHolder: 'Victor Zverovich and {fmt} contributors' },
  { name: 'Folly', licence: 'Apache-2.0', copyrightHolder: META },
  { name: 'Fresco', licence: 'MIT', copyrightHolder: META },
  { name: 'Glide', licence: 'BSD-2-Clause', copyrightHolder: 'Google, Inc. and Bump Technologies, Inc.' },
  { name: 'glog', licence: 'BSD-3-Clause', copyrightHolder: 'Google Inc.' },
  { name: 'Hermes', licence: 'MIT', copyrightHolder: META },
  {
    name: 'Kotlin and kotlinx.coroutines',
    licence: 'Apache-2.0',
    copyrightHolder: 'JetBrains s.r.o. and contributors',
  },
  { name: 'libwebp', licence: 'BSD-3-Clause', copyrightHolder: 'Google Inc.' },
  {
    name: 'Material Components for Android',
    licence: 'Apache-2.0',
    copyrightHolder: 'The Android Open Source Project',
  },
  { name: 'OkHttp and Okio', licence: 'Apache-2.0', copyrightHolder: 'Square, Inc.' },
  { name: 'SDWebImage and SDWebImageWebPCoder', licence: 'MIT', copyrightHolder: 'Olivier Poitrey and contributors' },
  { name: 'SocketRocket', licence: 'BSD-3-Clause', copyrightHolder: 'Facebook, Inc.' },
  { name: 'SoLoader', licence: 'Apache-2.0', copyrightHolder: META },
  { name: 'SQLite', licence: 'blessing', copyrightHolder: null },
  { name: 'SSZipArchive', licence: 'MIT', copyrightHolder: 'ZipArchive' },
  { name: 'zip4j', licence: 'Apache-2.0', copyrightHolder: 'Srikanth Reddy Lingala' },
  { name: 'Zstandard', licence: 'BSD-3-Clause', copyrightHolder: META },
  { name: 'zstd-kmp', licence: 'Apache-2.0', copyrightHolder: 'Square, Inc.' },
];
