import * as z from 'zod/mini';

export const CODE = { digits: 8, minutes: 10, tries: 5 };

export const PASSWORD_LENGTH = 8;

const NAME_LENGTH = { min: 2, max: 30 };

const BAD_EMAIL = 'Enter an email address, such as name@example.com.';
const BAD_NAME = `A display name has ${NAME_LENGTH.min} to ${NAME_LENGTH.max} characters.`;

export const emailSchema = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(254, { error: BAD_EMAIL, abort: true }),
    z.regex(z.regexes.email, BAD_EMAIL),
  );

export const passwordSchema = z
  .string()
  .check(z.minLength(1, 'Enter your password.'));

export const newPasswordSchema = z
  .string()
  .check(
    z.minLength(PASSWORD_LENGTH, `Use at least ${PASSWORD_LENGTH} characters.`),
    z.maxLength(256, 'Use at most 256 characters.'),
  );

export const displayNameSchema = z.string().check(
  z.overwrite(name => name.replace(/\s+/g, ' ').trim()),
  // The rules count UTF-16 units, as `length` does. Zod's own checks count code points.
  z.refine(
    ({ length }) => length >= NAME_LENGTH.min && length <= NAME_LENGTH.max,
    BAD_NAME,
  ),
);

/** Takes a code as it is pasted: "1234 5678" and "1234-5678" are "12345678". */
export const codeSchema = z.string().check(
  z.overwrite(code => code.replace(/\D/g, '')),
  z.length(CODE.digits, `Enter the ${CODE.digits} digits from the email.`),
);
