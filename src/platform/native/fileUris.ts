// The native file libraries take paths. They remove a file scheme, but decode nothing.

export function convertToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function convertToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
