/** The building blocks of request schemas. Each gives the same value when parsed twice, which signatures rely on. */
import * as z from 'zod';
import { LIMITS } from './limits';
import { cleanLine, cleanText } from './text';
import { isTimeZone } from './time';

function words(label: string, max: number, clean: (value: string) => string): z.ZodString {
  return z
    .string({ error: (issue) => (issue.input == null ? `${label} is required.` : `${label} must be text.`) })
    .overwrite(clean)
    .max(max, `${label} can have at most ${max} characters.`);
}

/** One line of text, which may be empty. */
export const line = (label: string, max: number = LIMITS.nameChars): z.ZodString => words(label, max, cleanLine);

/** Several lines of text, which may be empty. */
export const paragraph = (label: string, max: number = LIMITS.noteChars): z.ZodString => words(label, max, cleanText);

export const requiredLine = (label: string, max?: number): z.ZodString =>
  line(label, max).min(1, `${label} is required.`);

export const requiredParagraph = (label: string, max?: number): z.ZodString =>
  paragraph(label, max).min(1, `${label} is required.`);

/** Missing, null and empty all become null. */
export const orNull = (
  schema: z.ZodString,
): z.ZodPipe<z.ZodOptional<z.ZodNullable<z.ZodString>>, z.ZodTransform<string | null, string | null | undefined>> =>
  schema.nullish().transform((value) => value || null);

export const uuid = z.guid('That is not an id.').toLowerCase();

export const sha256Hex = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, 'That is not a SHA-256 in hexadecimal.');

export const email = line('E-mail address', 254)
  .toLowerCase()
  .regex(/^[^\s@<>(),;:"\\[\]]+@[^\s@<>(),;:"\\[\].]+(\.[^\s@<>(),;:"\\[\].]+)+$/, 'Enter a valid e-mail address.');

export const day = (label: string): z.ZodISODate => z.iso.date(`${label} must be a date (YYYY-MM-DD).`);

/** An ISO 8601 time with a zone, given back in UTC. */
export const instant = (label: string): z.ZodType<string, string> =>
  z.iso
    .datetime({ offset: true, error: `${label} must be an ISO 8601 time with a zone.` })
    .transform((value) => new Date(value).toISOString());

export const timeZone = requiredLine('Time zone', 64).refine(isTimeZone, 'That is not a known time zone.');

export const latitude = z
  .number('Latitude must be a number.')
  .min(-90, 'Latitude is from -90 to 90.')
  .max(90, 'Latitude is from -90 to 90.');
export const longitude = z
  .number('Longitude must be a number.')
  .min(-180, 'Longitude is from -180 to 180.')
  .max(180, 'Longitude is from -180 to 180.');

export const idParams = z.object({ id: uuid });

export const pageQuery = z.object({
  limit: z.coerce
    .number('Limit must be a number.')
    .int()
    .min(1)
    .transform((limit) => Math.min(limit, LIMITS.maxPageSize))
    .default(LIMITS.pageSize),
  cursor: z
    .string()
    .regex(/^[\w.:-]{1,200}$/, 'That is not a cursor.')
    .optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
