import { setTimeout as pause } from 'node:timers/promises';
import * as z from 'zod/mini';
import { fromJson } from '../../model/json';
import type { Model } from './parts';

/** For one question, retries included. A job asks two at most, which must fit in one call. */
const PATIENCE_MS = 50_000;
const RETRY_MS = [500, 2000];

const settingsSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  model: z.string().check(z.minLength(1)),
  key: z.optional(z.string()),
});

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.nullish(z.string()),
      message: z.object({
        content: z.nullish(z.string()),
        refusal: z.nullish(z.string()),
      }),
    }),
  ),
});

/** Tries again after 429 and 5xx, unless the server wants a longer wait than there is time for. */
async function post(url: string, request: RequestInit, patienceMs: number) {
  const signal = AbortSignal.timeout(patienceMs);
  const deadline = Date.now() + patienceMs;
  for (let tries = 0; ; tries++) {
    const response = await fetch(url, { ...request, method: 'POST', signal });
    const { ok, status, headers } = response;
    const text = await response.text();
    if (ok) {
      return text;
    }
    const wait = Math.max(
      1000 * Number(headers.get('retry-after')) || 0,
      RETRY_MS[tries] ?? Infinity,
    );
    if ((status !== 429 && status < 500) || Date.now() + wait >= deadline) {
      throw new Error(`The model answered ${status}: ${text.slice(0, 300)}`);
    }
    await pause(wait);
  }
}

/** A model on any server that speaks the chat-completions protocol. */
export function chatModel(
  { url, model, key }: z.infer<typeof settingsSchema>,
  patienceMs = PATIENCE_MS,
): Model {
  const base = url.replace(/(\/v1(\/chat\/completions)?)?\/?$/, '');
  const headers = {
    'content-type': 'application/json',
    ...(key && { authorization: `Bearer ${key}` }),
  };
  return async ({ messages, name, schema }) => {
    const body = JSON.stringify({
      model,
      messages,
      response_format: {
        type: 'json_schema',
        json_schema: { name, strict: true, schema },
      },
    });
    const text = await post(
      `${base}/v1/chat/completions`,
      { headers, body, redirect: 'error' },
      patienceMs,
    );
    const choice = completionSchema.parse(JSON.parse(text)).choices.at(0);
    if (choice?.message.refusal || choice?.finish_reason === 'content_filter') {
      return null;
    }
    return (
      (choice?.finish_reason !== 'length' && choice?.message.content) || ''
    );
  };
}

/** From `{"url": …, "model": …, "key": …}`. Nothing if that names no model. */
export function configuredModel(json: string) {
  const settings = fromJson(settingsSchema, json);
  return settings && chatModel(settings);
}
