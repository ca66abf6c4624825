import type { PaidPlan } from '../model/plans';
import type { AiParts } from './ai/parts';
import type { ExportParts } from './exports/parts';

export interface Mailer {
  sendMail(mail: {
    to: string;
    subject: string;
    text: string;
  }): Promise<unknown>;
}

export interface Subscription {
  /** The same for every receipt and renewal of one purchase. */
  id: string;
  plan: PaidPlan;
  expiresAt: number;
}

/** Asks the store what a receipt stands for today. Null if the store does not honour it. */
export type ReceiptChecker = (receipt: string) => Promise<Subscription | null>;

/** What an entry point hands to the server. */
export interface ServerParts extends AiParts, ExportParts {
  mailer: Mailer;
  /** Where the web app is served. Links begin with it. */
  webOrigin: string;
  /** Without it, no receipt is accepted. */
  checkReceipt?: ReceiptChecker;
}
