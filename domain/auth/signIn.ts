import * as z from 'zod/v3';

export const SIGN_IN_CODE_LENGTH = 6;

/** Checks the shape only; the server validates and normalizes the address. */
export const signInFormSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/),
});

/** Finds the code in typed or pasted text, such as "123 456" or a whole sentence. */
export function extractSignInCode(text: string): string {
  const wholeCode = text
    .match(/\d+/g)
    ?.find(digits => digits.length === SIGN_IN_CODE_LENGTH);
  return wholeCode ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
