/** The simulated phone's files. Call `resetDisk` before each test. */
const disk = {
  containerUri: '',
  bytesByUri: new Map<string, Uint8Array>(),
  directoryUris: new Set<string>(),
};

export const Paths = {
  get cache() {
    return { uri: `${disk.containerUri}/cache` };
  },
  get document() {
    return { uri: `${disk.containerUri}/documents` };
  },
};

export function resetDisk() {
  disk.containerUri = 'file:///container';
  disk.bytesByUri = new Map();
  disk.directoryUris = new Set([Paths.cache.uri, Paths.document.uri]);
}

function listFileUris(directory) {
  return [...disk.bytesByUri.keys()].filter((uri) => uri.startsWith(`${directory.uri}/`));
}

export function emptyDirectory(directory) {
  listFileUris(directory).forEach((uri) => disk.bytesByUri.delete(uri));
}

/** Invalidates every absolute path, as iOS does when it updates an app. */
export function moveContainer() {
  const oldContainerUri = disk.containerUri;
  disk.containerUri = 'file:///moved-container';
  const moveUri = (uri) => uri.replace(oldContainerUri, disk.containerUri);
  disk.bytesByUri = new Map([...disk.bytesByUri].map(([uri, bytes]) => [moveUri(uri), bytes]));
  disk.directoryUris = new Set([...disk.directoryUris].map(moveUri));
}

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

export class File extends Blob {
  constructor(...segments) {
    const uri = joinUri(segments);
    super([disk.bytesByUri.get(uri) ?? '']);
    this.uri = uri;
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return disk.bytesByUri.has(this.uri);
  }

  async bytes() {
    if (!this.exists) {
      throw new Error(`File does not exist: ${this.uri}`);
    }
    return disk.bytesByUri.get(this.uri);
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) {
      throw new Error(`File already exists: ${this.uri}`);
    }
    this.write(new Uint8Array());
  }

  write(bytes) {
    if (!disk.directoryUris.has(this.uri.replace(/\/[^/]+$/, ''))) {
      throw new Error(`Parent directory does not exist: ${this.uri}`);
    }
    disk.bytesByUri.set(this.uri, bytes);
  }

  async move(destination, options) {
    destination.create(options);
    destination.write(await this.bytes());
    this.delete();
  }

  delete() {
    if (!disk.bytesByUri.delete(this.uri)) {
      throw new Error(`File does not exist: ${this.uri}`);
    }
  }
}

export class Directory {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return disk.directoryUris.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`Directory already exists: ${this.uri}`);
    }
    disk.directoryUris.add(this.uri);
  }

  list() {
    return listFileUris(this).map((uri) => new File(uri));
  }
}
