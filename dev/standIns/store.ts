import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import type { Subscription } from '../../functions/parts';

const MONTH = 30 * 24 * 60 * 60_000;

/** An app store's server. Selling a known receipt again renews or ends its subscription. */
export function storeRoutes() {
  const sold = new Map<string, Subscription>();
  return Router()
    .post('/sell', ({ body }, response) => {
      const {
        plan,
        receipt = randomUUID(),
        expiresAt = Date.now() + MONTH,
      } = body;
      sold.set(receipt, { id: receipt, plan, expiresAt });
      response.json(receipt);
    })
    .post('/check', ({ body }, response) => {
      response.json(sold.get(body.receipt) ?? null);
    });
}
