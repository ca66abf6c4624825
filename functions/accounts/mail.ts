import * as logger from 'firebase-functions/logger';
import { CODE } from '../../model/credentials';
import { Refusal } from '../../model/Refusal';
import type { ServerParts } from '../parts';

export async function mailCode(
  parts: ServerParts,
  email: string,
  code: string,
  reset?: boolean,
) {
  const query = new URLSearchParams({
    email,
    code,
    ...(reset && { reset: '1' }),
  });
  const text = [
    `Your Tonequilt code is ${code.slice(0, 4)} ${code.slice(4)}`,
    'Type it into the app, or open this link:',
    `${parts.webOrigin}/sign-in?${query}`,
    `It works once, for ${CODE.minutes} minutes. Give it to nobody. If you didn't ask for it, you can ignore this email.`,
  ].join('\n\n');
  try {
    await parts.mailer.sendMail({
      to: email,
      subject: 'Your Tonequilt code',
      text,
    });
  } catch (error) {
    logger.error(error);
    throw new Refusal(
      "The email couldn't be sent. Check the address, or try again in a moment.",
    );
  }
}
