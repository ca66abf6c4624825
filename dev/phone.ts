import { DevSettings, Platform } from 'react-native';
import { launch } from '../phone/launch';
import { appParts } from './appParts';
import { OUTCOMES } from './FakeBilling';
import { DEV_PORTS } from './ports';
import { HOST, urlOf } from './project';

/** An Android virtual device knows its host by this address. */
const host = Platform.OS === 'android' ? '10.0.2.2' : HOST;

const parts = appParts(() => import('../phone/firebase'), DEV_PORTS, host);

for (const outcome of OUTCOMES) {
  DevSettings.addMenuItem(`Purchases: ${outcome}`, () => {
    parts.billing.outcome = outcome;
  });
}

launch({ ...parts, webOrigin: urlOf(DEV_PORTS.web) });
