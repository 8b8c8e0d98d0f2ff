import { z } from 'zod';

export const CODE_LENGTH = 6;

/** Whitespace, and the zero-width and direction marks that pasted text can carry. */
const INVISIBLE_CHARACTERS = /[\s\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL = 'That doesn’t look like an email address.';

/** Checks only the shape. The server decides whether mail can be delivered. */
export const emailSchema = z
  .string()
  .transform(text => text.replace(INVISIBLE_CHARACTERS, '').toLowerCase())
  .pipe(
    z
      .string()
      .min(1, { error: 'Enter your email address.', abort: true })
      .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL, abort: true })
      .regex(/^[^@]+@[^@.,]+(\.[^@.,]+)+$/, INVALID_EMAIL),
  );

const COMPLETE_CODE = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** Returns the code's digits so far. `text` can be a pasted sentence that holds other numbers. */
export function extractCode(text: string): string {
  const match = COMPLETE_CODE.exec(text);
  return match ? `${match[1]}${match[2]}` : text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
