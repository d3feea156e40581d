import * as v from "valibot";

export interface NumberRange {
  min: number;
  max: number;
}

// Each message completes the sentence that `validateInput` starts with the field name.

export function createIntegerSchema({ min, max }: NumberRange): v.GenericSchema<number> {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export function createNumberSchema({ min, max }: NumberRange): v.GenericSchema<number> {
  const message = `must be a number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

export function createEnumSchema<const Option extends string>(
  options: readonly Option[],
): v.GenericSchema<Option> {
  return v.picklist(options, `must be one of ${options.join(", ")}`);
}

export function createPatternSchema(pattern: RegExp, message: string): v.GenericSchema<string> {
  return v.pipe(v.string(message), v.regex(pattern, message));
}

/** Rejects a date such as 2027-02-30, which `Date` moves into the next month. */
function isCalendarDate(text: string): boolean {
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}

export const booleanSchema = v.boolean("must be true or false");

export const timeOfDaySchema = createPatternSchema(
  /^([01]\d|2[0-3]):[0-5]\d$/,
  "must be a time from 00:00 to 23:59 (HH:MM)",
);

const DATE_MESSAGE = "must be a calendar date (YYYY-MM-DD) from 1900 to 2199";

export const dateSchema = v.pipe(
  createPatternSchema(/^(19|20|21)\d{2}-\d{2}-\d{2}$/, DATE_MESSAGE),
  v.check(isCalendarDate, DATE_MESSAGE),
);

export const hexColorSchema = createPatternSchema(
  /^#[0-9a-f]{6}$/i,
  "must be a hex color (#RRGGBB)",
);

const MAX_URI_LENGTH = 2048;
const URI_MESSAGE = `must be a URI of 1 to ${MAX_URI_LENGTH} characters`;

export const uriSchema = v.pipe(
  v.string(URI_MESSAGE),
  v.nonEmpty(URI_MESSAGE),
  v.maxLength(MAX_URI_LENGTH, URI_MESSAGE),
);

export const epochMsSchema = createNumberSchema({ min: 0, max: Date.UTC(9999, 0) });
