import '../stayLocal';
import { createFunctions } from '../../functions/createFunctions';
import { serverParts } from './parts';

module.exports = createFunctions(() =>
  serverParts(JSON.parse(String(process.env.STACK_PORTS))),
);
