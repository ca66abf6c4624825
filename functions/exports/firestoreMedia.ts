import type { Firestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { randomBytes } from 'node:crypto';
import { extname } from 'node:path';
import type { Server } from '../area';
import { collectionOf, idFor } from '../store';
import { FILE_LIFE, type MediaStore } from './parts';

/** A document holds 1 MiB at most. */
const PIECE_BYTES = 1_000_000;

const filesIn = collectionOf<{
  token: string;
  extension: string;
  expiresAt: number;
}>('media');

/** Keeps files in Firestore. `address` is where `download` is deployed. */
export function firestoreMedia(
  db: Firestore,
  address: string,
  now = Date.now,
): MediaStore {
  const fileAt = (key: string) => filesIn(db).doc(idFor(key));
  const remove = (key: string) => db.recursiveDelete(fileAt(key));
  return {
    remove,
    // The file's own document comes last, so that half a file never has an address.
    async put(key, bytes) {
      await remove(key);
      const pieces = fileAt(key).collection('pieces');
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        await pieces.add({ at, bytes: bytes.subarray(at, at + PIECE_BYTES) });
      }
      await fileAt(key).set({
        token: randomBytes(32).toString('base64url'),
        extension: extname(key),
        expiresAt: now() + FILE_LIFE,
      });
    },
    async getUrl(key) {
      const file = (await fileAt(key).get()).data();
      if (!file) {
        throw new Error(`No file has the key ${key}`);
      }
      return `${address}?token=${file.token}`;
    },
  };
}

/** The function that serves those files to whoever has the address. */
export const download = (server: () => Server) =>
  onRequest({ cors: true, memory: '512MiB' }, async ({ query }, response) => {
    const { db, now } = server();
    const named = filesIn(db).where('token', '==', String(query.token));
    const [file] = (await named.get()).docs;
    response.set('cache-control', 'no-store');
    if (!file || file.data().expiresAt <= now()) {
      response.status(404).send('This file has expired. Export it again.');
      return;
    }
    const { docs } = await file.ref.collection('pieces').orderBy('at').get();
    response
      .type(file.data().extension)
      .send(Buffer.concat(docs.map(piece => piece.get('bytes'))));
  });
