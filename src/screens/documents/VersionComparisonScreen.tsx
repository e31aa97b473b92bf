// STUB
export function VersionComparisonScreen() {
  return null;
}
