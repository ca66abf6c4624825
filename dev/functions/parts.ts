import { createTransport } from 'nodemailer';
import type { ServerParts } from '../../functions/parts';
import type { Ports } from '../ports';
import { postJson } from '../postJson';
import { HOST, urlOf } from '../project';
import { aiParts } from './ai';
import { exportParts } from './exports';

/** Each request may run in a process of its own, so the stand-ins keep their state behind HTTP. */
export const serverParts = (ports: Ports): ServerParts => ({
  mailer: createTransport(`smtp://${HOST}:${ports.smtp}`, {
    from: 'Tonequilt <hello@tonequilt.test>',
  }),
  webOrigin: urlOf(ports.web),
  checkReceipt: receipt =>
    postJson(`${urlOf(ports.standIns)}/store/check`, { receipt }),
  ...aiParts(ports),
  ...exportParts(ports),
});
