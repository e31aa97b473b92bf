/** Appends `spokenText` after a space, unless `text` is empty or already ends in white space. */
export function appendDictatedText(text: string, spokenText: string): string {
  const addition = spokenText.trim();
  if (addition === '') return text;
  return text === '' || /\s$/.test(text) ? text + addition : `${text} ${addition}`;
}
