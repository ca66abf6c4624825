import express from 'express';
import { once } from 'node:events';
import type { Ports } from '../ports';
import { HOST } from '../project';
import { createMailbox } from './mailbox';
import { mediaRoutes } from './media';
import { modelRoutes } from './model';
import { storeRoutes } from './store';

/** Serves whatever stands in for an outside service. */
export async function startStandIns(ports: Ports) {
  const { smtp, routes: mailRoutes } = createMailbox();
  const http = express()
    .use(express.json({ limit: '1mb' }), (_, response, next) => {
      response.set('access-control-allow-origin', '*');
      response.set('access-control-allow-headers', '*');
      next();
    })
    .use(mailRoutes)
    .use('/media', mediaRoutes())
    .use('/model', modelRoutes())
    .use('/store', storeRoutes())
    .listen(ports.standIns, HOST);
  const servers = [http, smtp.listen(ports.smtp, HOST)];
  await Promise.all(servers.map(server => once(server, 'listening')));
}
