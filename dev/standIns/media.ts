import { raw, Router, type ErrorRequestHandler } from 'express';
import { extname } from 'node:path';
import { FakeMediaStore } from '../FakeMediaStore';

/** A store that has stopped gives no answer at all. */
const hangUp: ErrorRequestHandler = (_error, { socket }, _response, _next) => {
  socket.destroy();
};

/** Serves one `FakeMediaStore`, whose addresses are relative to these routes. */
export function mediaRoutes() {
  const store = new FakeMediaStore('files');
  const bytes = raw({ type: () => true, limit: '32mb' });
  return Router()
    .put('/keys/:key', bytes, async ({ params, body, query }, response) => {
      response.send(await store.put(params.key, body, Number(query.now)));
    })
    .get('/keys/:key', async ({ params }, response) => {
      response.send(await store.getUrl(params.key));
    })
    .delete('/keys/:key', async ({ params }, response) => {
      response.send(await store.remove(params.key));
    })
    .get('/files/:token', ({ params }, response, next) => {
      const file = store.find(params.token);
      return file ? response.type(extname(file.key)).send(file.bytes) : next();
    })
    .post('/outage', ({ body: { prefix = '', down } }, response) => {
      store.outages[down ? 'add' : 'delete'](prefix);
      response.json([...store.outages]);
    })
    .use(hangUp);
}
