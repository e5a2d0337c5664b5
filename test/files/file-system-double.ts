/** The content of each file by URI, and the URI of each directory. */
export const fileContents = new Map<string, string>();
const directoryUris = new Set<string>();

export function resetFileSystem() {
  fileContents.clear();
  directoryUris.clear();
}

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function assertDirectoryExists(uri) {
  if (!directoryUris.has(uri)) throw new Error(`Directory does not exist: ${uri}`);
}

export const Paths = { cache: 'file:///cache' };

export class Directory {
  uri: string;

  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ intermediates = false } = {}) {
    if (intermediates) directoryUris.add(getParentUri(this.uri));
    assertDirectoryExists(getParentUri(this.uri));
    directoryUris.add(this.uri);
  }

  delete() {
    assertDirectoryExists(this.uri);
    for (const collection of [fileContents, directoryUris]) {
      for (const uri of collection.keys()) {
        if (`${uri}/`.startsWith(`${this.uri}/`)) collection.delete(uri);
      }
    }
  }
}

export class File {
  static pickFileAsync = jest.fn();
  uri: string;

  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get size() {
    return fileContents.has(this.uri) ? Buffer.byteLength(fileContents.get(this.uri)) : null;
  }

  write(text) {
    assertDirectoryExists(getParentUri(this.uri));
    fileContents.set(this.uri, text);
  }

  async text() {
    if (!fileContents.has(this.uri)) throw new Error(`File does not exist: ${this.uri}`);
    return fileContents.get(this.uri);
  }

  async move(directory) {
    const text = fileContents.get(this.uri);
    fileContents.delete(this.uri);
    this.uri = this.uri.replace(getParentUri(this.uri), directory.uri);
    this.write(text);
  }
}
