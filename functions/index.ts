import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';
import { webOrigin } from '../deployment.json';
import { aiParts, aiSecrets } from './ai/release';
import { createFunctions } from './createFunctions';
import { exportParts } from './exports/release';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');

setGlobalOptions({ secrets: [smtpUrl, ...aiSecrets] });

// Areas add functions of their own, so the names are not known here.
module.exports = createFunctions(() => ({
  mailer: createTransport(smtpUrl.value(), { from: mailFrom.value() }),
  webOrigin,
  ...aiParts(),
  ...exportParts(),
}));
