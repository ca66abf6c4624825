import { randomBytes, randomUUID } from 'node:crypto';
import { exportParts } from '../../dev/functions/exports';
import { TEST_PORTS } from '../../dev/ports';
import { PROJECT_ID, urlOf } from '../../dev/project';
import { firestoreMedia } from '../../functions/exports/firestoreMedia';
import { FILE_LIFE } from '../../functions/exports/parts';
import { idFor } from '../../functions/store';
import { db } from '../stack';

const DOWNLOAD = `${urlOf(TEST_PORTS.functions)}/${PROJECT_ID}/us-central1/download`;

describe.each([
  ['the fake', now => exportParts(TEST_PORTS, now).media],
  ['Firestore', now => firestoreMedia(db, DOWNLOAD, now)],
])('%s as a MediaStore', (_, storeAt) => {
  const store = storeAt(Date.now);

  async function put(bytes, into = store) {
    const key = `someone/${randomUUID()}.pdf`;
    await into.put(key, bytes);
    return { key, url: await into.getUrl(key) };
  }

  test.each([1, 2_500_000])('gives %i bytes back as they were', async size => {
    const bytes = randomBytes(size);
    const response = await fetch((await put(bytes)).url, {
      headers: { origin: 'https://example.com' },
    });
    expect(response.headers.get('content-type')).toBe('application/pdf');
    expect(response.headers.has('access-control-allow-origin')).toBe(true);
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test('replaces a file that is put again', async () => {
    const { key } = await put(Buffer.from('first'));
    await store.put(key, Buffer.from('second'));
    expect(await (await fetch(await store.getUrl(key))).text()).toBe('second');
  });

  test('has addresses that the key does not give away', async () => {
    const { key, url } = await put(Buffer.from('x'));
    expect(url).not.toContain(key.slice(8, 16));
    expect((await fetch(url.slice(0, -1))).status).toBe(404);
  });

  test('lets an address expire', async () => {
    const { url } = await put(
      Buffer.from('x'),
      storeAt(() => Date.now() - FILE_LIFE),
    );
    expect((await fetch(url)).status).toBe(404);
  });

  test('removes all of a file, also when asked twice', async () => {
    const { key, url } = await put(Buffer.from('x'));
    await store.remove(key);
    await store.remove(key);
    expect((await fetch(url)).status).toBe(404);
    await expect(store.getUrl(key)).rejects.toThrow();
    expect(await db.doc(`media/${idFor(key)}`).listCollections()).toEqual([]);
  });
});
