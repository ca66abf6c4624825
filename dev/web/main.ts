import { launch } from '../../web/launch';
import { appParts } from '../appParts';

// Vite on its own, without the rest of the stack, serves guests only.
const ports: string | undefined = import.meta.env.VITE_STACK_PORTS;
const parts = ports
  ? appParts(() => import('../../web/firebase'), JSON.parse(ports))
  : undefined;

// For the browser's console and for tests: `billing.outcome = 'cancel'`.
Object.assign(window, { billing: parts?.billing });

launch({ ...parts });
