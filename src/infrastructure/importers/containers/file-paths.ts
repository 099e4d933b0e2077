export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the directory of `path` with its trailing slash, or an empty string at the root. */
export function getDirectoryPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

const EXTENSION = /\.\w{1,20}$/;

/** Returns the extension in lower case and with its dot, or an empty string. */
export function getExtension(path: string): string {
  return EXTENSION.exec(path)?.[0].toLowerCase() ?? '';
}

export function removeExtension(path: string): string {
  return path.replace(EXTENSION, '');
}

/** Resolves "." and "..", and accepts backslashes as separators. */
export function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}
