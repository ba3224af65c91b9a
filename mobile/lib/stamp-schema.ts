import { z } from 'zod';

import { createTextSchema } from '@/lib/text-schema';

/** In the order of the condition selector. */
export const CONDITIONS = ['unknown', 'mint', 'used', 'damaged'] as const;

const MIN_YEAR = 1840;
export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 999;
const QUANTITY_ERROR = `Enter a quantity from ${MIN_QUANTITY} to ${MAX_QUANTITY}.`;

export const MAX_LENGTHS = {
  title: 120,
  notes: 2000,
  country: 80,
  denomination: 40,
  colour: 60,
  issue_name: 120,
  catalogue_hint: 60,
} as const;

const FULL_WIDTH_ASCII = /[\u3000\uff01-\uff5e]/g;

/** Text that becomes part of the eBay query, where a full-width `２ｃ` must read `2c`. */
function createDetailSchema(maxLength: number): z.ZodString {
  // NFKC of the whole text would also turn 2½ into 21⁄2.
  return createTextSchema(maxLength).overwrite((text) =>
    text.replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC')),
  );
}

function createOptionalDetailSchema(maxLength: number): z.ZodType<string | null, string> {
  return createDetailSchema(maxLength).transform((text) => text || null);
}

function getCurrentYear(): number {
  return new Date().getUTCFullYear();
}

function isYearInRange(text: string): boolean {
  return /^\d{4}$/.test(text) && Number(text) >= MIN_YEAR && Number(text) <= getCurrentYear();
}

const yearSchema = z
  .string()
  // NFKC converts the full-width digits of East Asian keyboards to ASCII.
  .normalize('NFKC')
  .trim()
  .refine((text) => text === '' || isYearInRange(text), {
    error: () => `Enter a year from ${MIN_YEAR} to ${getCurrentYear()}, or leave it empty.`,
  })
  .transform((text) => (text === '' ? null : Number(text)));

/** The fields that identify a stamp. Parses form text into the API's types. */
export const stampFieldsSchema = z.object({
  country: createDetailSchema(MAX_LENGTHS.country).min(1, 'Enter a country.'),
  year: yearSchema,
  denomination: createDetailSchema(MAX_LENGTHS.denomination),
  colour: createOptionalDetailSchema(MAX_LENGTHS.colour),
  issue_name: createOptionalDetailSchema(MAX_LENGTHS.issue_name),
  catalogue_hint: createOptionalDetailSchema(MAX_LENGTHS.catalogue_hint),
});

/** The fields that describe the user's copy of a stamp. */
export const itemFieldsSchema = z.object({
  title: createTextSchema(MAX_LENGTHS.title).min(1, 'Enter a title.'),
  condition: z.enum(CONDITIONS),
  quantity: z
    .int(QUANTITY_ERROR)
    .min(MIN_QUANTITY, QUANTITY_ERROR)
    .max(MAX_QUANTITY, QUANTITY_ERROR),
  notes: createTextSchema(MAX_LENGTHS.notes),
});

/** Every editable field of a saved item. */
export const editableItemSchema = itemFieldsSchema.extend(stampFieldsSchema.shape);

export type StampFormValues = z.input<typeof stampFieldsSchema>;
export type StampFieldValues = z.output<typeof stampFieldsSchema>;
export type ItemFieldValues = z.output<typeof itemFieldsSchema>;

/** The default form values for a candidate or an item. */
export function buildStampFormValues(stamp: StampFieldValues): StampFormValues {
  return {
    country: stamp.country,
    year: stamp.year?.toString() ?? '',
    denomination: stamp.denomination,
    colour: stamp.colour ?? '',
    issue_name: stamp.issue_name ?? '',
    catalogue_hint: stamp.catalogue_hint ?? '',
  };
}
