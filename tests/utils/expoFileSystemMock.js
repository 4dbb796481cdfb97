import { posix } from 'node:path';

// In-memory File and Directory that throw where expo-file-system's native classes do.

/** Maps a path to a file's bytes, or to null for a directory. */
export const entries = new Map();

export const Paths = { document: '/documents', cache: '/cache' };

function assertExists(path) {
  if (!entries.has(path)) throw new Error(`${path} does not exist`);
}

class Entry {
  constructor(...segments) {
    this.uri = posix.join(...segments.map((segment) => segment.uri ?? segment));
    this.name = posix.basename(this.uri);
  }

  get exists() {
    return entries.has(this.uri);
  }

  delete() {
    assertExists(this.uri);
    for (const path of entries.keys()) {
      if (`${path}/`.startsWith(`${this.uri}/`)) entries.delete(path);
    }
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!intermediates) assertExists(posix.dirname(this.uri));
    for (let path = this.uri; path !== '/'; path = posix.dirname(path)) entries.set(path, null);
  }

  list() {
    assertExists(this.uri);
    const paths = [...entries.keys()].filter((path) => posix.dirname(path) === this.uri);
    return paths.map((path) => new Entry(path));
  }
}

export class File extends Entry {
  async bytes() {
    assertExists(this.uri);
    return entries.get(this.uri);
  }

  write(bytes) {
    assertExists(posix.dirname(this.uri));
    entries.set(this.uri, bytes);
  }

  async copy(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
    target.write(await this.bytes());
  }

  async move(target) {
    await this.copy(target);
    this.delete();
  }
}
