// expo-file-system's File and Directory over real files.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { scratchPath } from '../../support/ffmpeg';

/** The device's storage, which outlives a launch of the app. */
export const fakeDisk = (globalThis.fakeDisk ??= {
  root: null,
  freeBytes: 0,
  /** Called before each change. It may throw, to fail the change, or to stand for a crash. */
  onChange: null,
  wipe() {
    Object.assign(this, { root: scratchPath('app data'), freeBytes: 8e9, onChange: null });
    ['Documents', 'Caches'].forEach((name) =>
      fs.mkdirSync(join(this.root, name), { recursive: true }),
    );
  },
  pathOf(appPath) {
    return join(this.root, 'Documents/library', appPath);
  },
  /** Every file of the library's folder. */
  files() {
    if (!fs.existsSync(this.pathOf(''))) return [];
    const names = fs.readdirSync(this.pathOf(''), { recursive: true });
    return names.filter((name) => fs.statSync(this.pathOf(name)).isFile()).sort();
  },
});

// A launch that has been replaced is dead, and can change nothing.
const launch = (globalThis.newestLaunch = {});

function change(kind, path, apply, applyPartly = () => {}) {
  if (globalThis.newestLaunch !== launch) throw new Error('The app is no longer running');
  fakeDisk.onChange?.({ kind, path, applyPartly });
  apply();
}

/** Android's content addresses stand for a path here. */
export const localPath = (uri) => fileURLToPath(uri.replace(/^content:\/\/provider/, 'file://'));

class Entry {
  constructor(base, ...parts) {
    const uri = base.uri ?? base;
    this.uri = parts.length ? pathToFileURL(join(localPath(uri), ...parts)).href : uri;
  }
  get path() {
    return localPath(this.uri).replace(/\/$/, '');
  }
  get name() {
    return basename(this.path);
  }
  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }
  get stat() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    if (this.uri.startsWith('content:')) throw new Error("The user's own file was to be deleted");
    change('delete', this.path, () => fs.rmSync(this.path, { recursive: true }));
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stat?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!this.exists)
      change('mkdir', this.path, () => fs.mkdirSync(this.path, { recursive: intermediates }));
  }
  listAsRecords() {
    return fs
      .readdirSync(this.path)
      .map((name) => ({ uri: pathToFileURL(join(this.path, name)).href }));
  }
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

export class File extends Entry {
  constructor(...parts) {
    super(...parts);
    // As on iOS.
    if (this.uri.endsWith('/')) throw new Error('tried to create a file with a directory path');
  }
  get exists() {
    return this.stat?.isFile() ?? false;
  }
  get size() {
    return this.stat?.size ?? 0;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    change('create', this.path, () => {
      if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
      fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    });
  }
  async copy(target) {
    change('copy', target.path, () =>
      fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL),
    );
  }
  async move(target) {
    if (target.exists) throw new Error('The destination already exists');
    change('move', target.path, () => fs.renameSync(this.path, target.path));
  }
  open(mode) {
    const { path, size } = this;
    const descriptor = fs.openSync(path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      size,
      offset: 0,
      readBytesSync(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytesSync(bytes) {
        const write = (length) => () => fs.writeSync(descriptor, bytes, 0, length, this.offset);
        change('write', path, write(bytes.length), write(bytes.length >> 1));
        this.offset += bytes.length;
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(join(fakeDisk.root, 'Documents')).href);
  },
  get cache() {
    return new Directory(pathToFileURL(join(fakeDisk.root, 'Caches')).href);
  },
  get availableDiskSpace() {
    return fakeDisk.freeBytes;
  },
  join: (...parts) => new Entry(...parts).uri,
  basename: (uri) => basename(localPath(uri)),
};
