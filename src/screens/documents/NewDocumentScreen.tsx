// STUB
export function NewDocumentScreen() {
  return null;
}
