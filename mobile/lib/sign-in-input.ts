import { z } from 'zod';

export const CODE_LENGTH = 8;

export const emailFormSchema = z.object({
  email: z
    .string()
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address.')
    .regex(/^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/, 'Enter an email address like name@example.com.'),
});

/** Returns the code's digits from typed or pasted text, such as `1234 5678`. */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** expo-router decodes a deep link's query twice, which turns the `+` of an address into a space. */
export function parseLinkEmail(email: string): string {
  return email.replaceAll(' ', '+');
}
