import { randomUUID } from 'node:crypto';
import { FILE_LIFE, type MediaStore } from '../functions/exports/parts';

interface Kept {
  key: string;
  bytes: Uint8Array;
  token: string;
  expiresAt: number;
}

/** Keeps files in a map, and fails on request. */
export class FakeMediaStore implements MediaStore {
  /** Keys that begin with one of these fail. A key begins with its user's id, and `''` stops the whole store. */
  readonly outages = new Set<string>();

  private readonly files = new Map<string, Kept>();

  constructor(private readonly address: string) {}

  async put(key: string, bytes: Uint8Array, now = Date.now()) {
    const file = {
      key,
      bytes,
      token: randomUUID(),
      expiresAt: now + FILE_LIFE,
    };
    this.reach(key).set(key, file);
  }

  async getUrl(key: string) {
    const file = this.reach(key).get(key);
    if (!file) {
      throw new Error(`No file has the key ${key}`);
    }
    return `${this.address}/${file.token}`;
  }

  async remove(key: string) {
    this.reach(key).delete(key);
  }

  /** The file whose address ends in this token, until it expires. */
  find(token: string) {
    return [...this.files.values()].find(
      file => file.token === token && file.expiresAt > Date.now(),
    );
  }

  private reach(key: string) {
    if ([...this.outages].some(prefix => key.startsWith(prefix))) {
      throw new Error('The media store is down');
    }
    return this.files;
  }
}
