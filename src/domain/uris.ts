/** Appends path segments to a directory URI, percent-encoding each. */
export function joinUri(directoryUri: string, ...segments: string[]): string {
  return [directoryUri, ...segments.map(encodeURIComponent)].join('/');
}

/** Resolves a `/`-separated path, as stored in the database, against a directory URI. */
export function resolveRelativePath(directoryUri: string, relativePath: string): string {
  return joinUri(directoryUri, ...relativePath.split('/'));
}
