import { inRange } from "es-toolkit";
import { z } from "zod";

import { isValidPlate, normalisePlate } from "../rules/plate";

export const MAX_AMOUNT_MINOR = 100_000_000;

/** PostgreSQL returns UUIDs in lower case, so ids compare equal only in that form. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Accepts ISO 8601 with any offset and outputs UTC, so parsed timestamps sort as strings. */
function createTimestampSchema(maxYear: number): z.ZodISODateTime {
  const endMs = Date.UTC(maxYear + 1, 0);
  return z.iso
    .datetime({ offset: true, abort: true, error: "Expected an ISO 8601 time with an offset" })
    .refine(
      (timestamp) => inRange(Date.parse(timestamp), endMs),
      `Expected a year from 1970 to ${maxYear}`,
    )
    .overwrite((timestamp) => new Date(timestamp).toISOString());
}

export const timestampSchema = createTimestampSchema(2999);

/** The end of a validity period, which other systems write as the year 9999 when there is none. */
export const expirySchema = createTimestampSchema(9999);

/** A calendar day in the operator's time zone. */
export const daySchema = z.iso
  .date({ abort: true, error: "Expected a date as YYYY-MM-DD" })
  .refine((day) => day >= "2000" && day < "3000", "Expected a year from 2000 to 2999");

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const accuracySchema = z.number().min(0).max(1_000_000);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const nullableCoordinateFields = {
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
};

export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, "Expected an ISO 4217 currency code");

export const plateSchema = z
  .string()
  .overwrite(normalisePlate)
  .refine(isValidPlate, "Enter 2 to 10 letters or digits");

export const regionSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9-]{1,6}$/, "Enter a region code such as GB or US-NY");

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email("Enter a valid email address"));

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Free text from a user, trimmed. Chain `.min(1, message)` where it is required. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), "Remove the unsupported character");
}

/**
 * An enumeration in a response. A newer server can send a value that this version lacks, and it is
 * read as `unknown`, so that the rest of the response stays usable.
 */
export function createOpenEnum<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value | "unknown", Value | "unknown"> {
  const schema: z.ZodType<Value | "unknown", Value | "unknown"> = z.enum(values);
  return schema.catch("unknown");
}

export const cursorSchema = z.string().max(8000);
export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

const pageFields = { cursor: cursorSchema.nullable(), hasMore: z.boolean() };

export interface Page<Item> {
  items: Item[];
  cursor: string | null;
  hasMore: boolean;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> } & typeof pageFields> {
  return z.object({ items: z.array(itemSchema), ...pageFields });
}
