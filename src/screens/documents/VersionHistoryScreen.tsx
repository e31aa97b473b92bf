// STUB
export function VersionHistoryScreen() {
  return null;
}
