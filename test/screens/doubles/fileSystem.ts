/** The simulated phone's files. Call `resetDisk` before each test. */
const disk = {
  containerUri: '',
  bytesByUri: new Map<string, Uint8Array>(),
  directoryUris: new Set<string>(),
};

export const Paths = {
  availableDiskSpace: 8_000_000_000,
  get cache() {
    return new Directory(disk.containerUri, 'cache');
  },
  get document() {
    return new Directory(disk.containerUri, 'documents');
  },
};

export function resetDisk() {
  disk.containerUri = 'file:///container';
  disk.bytesByUri = new Map();
  disk.directoryUris = new Set([Paths.cache.uri, Paths.document.uri]);
}

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

export function listFileUris(directory) {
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

function getParentUri(uri) {
  return uri.replace(/\/[^/]+$/, '');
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

  get contentUri() {
    return this.uri.replace('file:', 'content:');
  }

  async bytes() {
    if (!this.exists) {
      throw new Error(`File does not exist: ${this.uri}`);
    }
    return disk.bytesByUri.get(this.uri);
  }

  async arrayBuffer() {
    return new Uint8Array(await this.bytes()).buffer;
  }

  /** Like the native task, it resolves for every HTTP status and needs no JavaScript to proceed. */
  async upload(url, { httpMethod, headers, uploadType, fieldName }) {
    const form = new FormData();
    form.append(fieldName, this);
    const body = uploadType === UploadType.MULTIPART ? form : this;
    const response = await fetch(url, { method: httpMethod, headers, body });
    return { status: response.status, body: await response.text(), headers: {} };
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) {
      throw new Error(`File already exists: ${this.uri}`);
    }
    this.write(new Uint8Array());
  }

  write(bytes, { append } = {}) {
    if (!disk.directoryUris.has(getParentUri(this.uri))) {
      throw new Error(`Parent directory does not exist: ${this.uri}`);
    }
    const storedBytes = append && disk.bytesByUri.get(this.uri);
    disk.bytesByUri.set(this.uri, storedBytes ? new Uint8Array([...storedBytes, ...bytes]) : bytes);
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

  get size() {
    return listFileUris(this).reduce((sum, uri) => sum + disk.bytesByUri.get(uri).length, 0);
  }

  create({ idempotent, intermediates } = {}) {
    const parent = new Directory(getParentUri(this.uri));
    if (intermediates && !parent.exists) {
      parent.create({ intermediates });
    }
    if (this.exists && !idempotent) {
      throw new Error(`Directory already exists: ${this.uri}`);
    }
    disk.directoryUris.add(this.uri);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  list() {
    const isChild = (uri) => getParentUri(uri) === this.uri;
    return [
      ...[...disk.directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...disk.bytesByUri.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    emptyDirectory(this);
    disk.directoryUris.delete(this.uri);
  }
}
