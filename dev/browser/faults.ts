/** The values of the `fault` query parameter, which can be repeated: `/?sample&fault=diskFull&fault=cameraDenied`. */
export type Fault =
  | 'cameraDenied'
  | 'dictationUnavailable'
  | 'diskFull'
  | 'microphoneDenied'
  | 'missingPdfs'
  | 'newerDatabase'
  | 'noViewer'
  | 'printFailure'
  | 'readFailure'
  | 'renderFailure'
  | 'slowFiles'
  | 'slowPrinting'
  | 'slowSql'
  | 'startupFailure';

/** Reads the URL on every call, so `history.replaceState` switches a fault while the app runs. */
export function hasFault(fault: Fault): boolean {
  return new URLSearchParams(location.search).getAll('fault').includes(fault);
}
