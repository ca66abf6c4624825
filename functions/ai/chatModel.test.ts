import express from 'express';
import { once } from 'node:events';
import { chatModel, configuredModel } from './chatModel';
import { dashboardFor } from './make';

const question = {
  messages: [{ role: 'user', content: 'hello' }],
  name: 'brief',
  schema: { type: 'object' },
};

const says =
  (message, finish_reason = 'stop') =>
  response =>
    response.json({ choices: [{ message, finish_reason }] });
const fails =
  (status, headers = {}) =>
  response =>
    response.set(headers).sendStatus(status);
const good = says({ content: '{}', refusal: null });

let server;
afterEach(() => server?.close().closeAllConnections());

/** A loopback server that answers in these ways in turn, and then always in the last. */
async function serve(...answers) {
  const requests = [];
  server = express()
    .post('/v1/chat/completions', express.json(), (request, response) =>
      (answers[requests.push(request) - 1] ?? answers.at(-1))(response),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return { url, requests, model: chatModel({ url, model: 'small' }) };
}

test.each(['', '/', '/v1', '/v1/chat/completions'])(
  'speaks the protocol at an address that ends in %j',
  async ending => {
    const { url, requests } = await serve(good);
    const settings = { url: url + ending, model: 'small', key: 'secret' };
    expect(await configuredModel(JSON.stringify(settings))(question)).toBe(
      '{}',
    );
    expect(requests[0].headers.authorization).toBe('Bearer secret');
    expect(requests[0].body).toEqual({
      model: 'small',
      messages: question.messages,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'brief', strict: true, schema: question.schema },
      },
    });
  },
);

test("the brief's schema is strict: every object is closed, and needs all its fields", async () => {
  const { model, requests } = await serve(says({ refusal: 'No.' }));
  await dashboardFor(model, { prompt: 'pop', song: '', artist: '' });
  expect.assertions(8);
  JSON.stringify(requests[0].body.response_format, (_, node) => {
    if (node?.type === 'object') {
      expect(node.additionalProperties).toBe(false);
      expect(node.required).toEqual(Object.keys(node.properties));
    }
    return node;
  });
});

test.each(['', '{}', '{"url": "http://127.0.0.1"}', '{"model": "small"}'])(
  '%j configures no model',
  settings => expect(configuredModel(settings)).toBeUndefined(),
);

test.each([
  ['a refusal', null, says({ content: null, refusal: 'No.' })],
  ['a filtered reply', null, says({ content: '' }, 'content_filter')],
  ['an empty reply', '', says({ content: null })],
  ['a cut-off reply', '', says({ content: '{"ans' }, 'length')],
  ['no choices', '', response => response.json({ choices: [] })],
])('%s gives %j', async (_, expected, answer) => {
  const { model } = await serve(answer);
  expect(await model(question)).toBe(expected);
});

test('tries again after 429 and 5xx', async () => {
  const { model } = await serve(fails(429), fails(503), good);
  expect(await model(question)).toBe('{}');
});

test.each([
  ['5xx that goes on', 3, fails(500)],
  ['429 with a long wait', 1, fails(429, { 'retry-after': '600' })],
  ['a wrong key', 1, fails(401)],
  ['a page that is no completion', 1, response => response.send('<html>')],
  ['a dropped connection', 1, response => response.socket.destroy()],
])('%s is an error after %d tries', async (_, tries, answer) => {
  const { model, requests } = await serve(answer);
  await expect(model(question)).rejects.toHaveProperty('message');
  expect(requests).toHaveLength(tries);
});

test('gives up on a reply that stalls halfway', async () => {
  const { url } = await serve(response => response.write('{"choices":'));
  await expect(
    chatModel({ url, model: 'small' }, 100)(question),
  ).rejects.toHaveProperty('name', 'TimeoutError');
});
