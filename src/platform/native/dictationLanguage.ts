import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Below Android 13 the on-device option is only a hint, and continuous recognition is unsupported. */
export function isLegacyAndroid(): boolean {
  return Platform.OS === 'android' && Platform.Version < 33;
}

/** Omits the script and extensions that `languageTag` can contain, because the recognisers' lists have neither. */
function getDeviceLanguage(): string {
  const [{ languageCode, languageRegionCode }] = getLocales();
  return [languageCode, languageRegionCode].filter(Boolean).join('-');
}

/** A phone can combine any language and region, such as `pl-GB`, but a recogniser accepts only the tags that it lists. */
function findClosestLanguage(languageTags: string[]): string | undefined {
  const deviceLanguage = getDeviceLanguage();
  const languagePrefix = `${deviceLanguage.split('-')[0]}-`;
  const variants = languageTags.filter((languageTag) => languageTag.startsWith(languagePrefix));
  return [deviceLanguage, 'en-GB', 'en-US'].find((languageTag) => variants.includes(languageTag)) ?? variants[0];
}

/** Android rejects the query when its speech service is busy or does not implement it. */
function listLanguages() {
  return ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => ({ locales: [], installedLocales: [] }));
}

/** Returns undefined when the user's language cannot be recognised without a network. */
export async function findOnDeviceLanguage(): Promise<string | undefined> {
  if (isLegacyAndroid() || !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return undefined;
  return findClosestLanguage((await listLanguages()).installedLocales);
}

export async function findNetworkLanguage(): Promise<string> {
  // Android lists only the languages of its on-device recogniser, and its network recogniser accepts any tag.
  if (Platform.OS === 'android') return getDeviceLanguage();
  return findClosestLanguage((await listLanguages()).locales) ?? getDeviceLanguage();
}
