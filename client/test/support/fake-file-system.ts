import * as fs from 'node:fs';
import { basename, extname, join } from 'node:path';

// The part of expo-file-system that the upload storage uses, on Node's file system. It follows the library's
// Kotlin and Swift source: copying or moving fails when the destination exists, and deleting when the path does not.

export const Paths = { document: '', cache: '' };

class FileSystemPath {
  constructor(...segments) {
    this.uri = join(...segments.map((segment) => segment.uri ?? segment));
  }

  get name() {
    return basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }

  async move(destination) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    fs.renameSync(this.uri, destination.uri);
    this.uri = destination.uri;
  }
}

export class File extends FileSystemPath {
  get extension() {
    return extname(this.uri);
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  create({ overwrite }) {
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.uri, content);
  }

  async text() {
    return fs.readFileSync(this.uri, 'utf8');
  }

  async arrayBuffer() {
    return new Uint8Array(fs.readFileSync(this.uri)).buffer;
  }

  async copy(destination) {
    fs.copyFileSync(this.uri, destination.uri, fs.constants.COPYFILE_EXCL);
  }
}

export class Directory extends FileSystemPath {
  create({ intermediates, idempotent }) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((item) => new (item.isDirectory() ? Directory : File)(this, item.name));
  }
}
