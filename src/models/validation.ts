import * as v from "valibot";

const MAX_RECEIVED_LENGTH = 60;

/** Invalid input from a form, a backup file or a portal request. `field` is a dotted path. */
export class ValidationError extends Error {
  readonly field: string;

  constructor(field: string, problem: string) {
    super(`${field} ${problem}`);
    this.name = "ValidationError";
    this.field = field;
  }
}

export function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Describes `value` for an error message, in at most `MAX_RECEIVED_LENGTH` characters. */
export function describeValue(value: unknown): string {
  if (Array.isArray(value)) {
    return "an array";
  }
  if (isPlainObject(value)) {
    return "an object";
  }
  if (typeof value !== "string") {
    return String(value);
  }
  return value.length > MAX_RECEIVED_LENGTH
    ? `a string of ${value.length} characters`
    : JSON.stringify(value);
}

function describeIssue(issue: v.GenericIssue): string {
  if (issue.expected === "never") {
    return "is not a known field";
  }
  if (issue.input === undefined) {
    return "is required";
  }
  return `${issue.message}, received ${describeValue(issue.input)}`;
}

/** Parses the object `input`, or throws a `ValidationError` for its first invalid field. */
export function validateInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  // Valibot's object schemas accept an array.
  if (!isPlainObject(input)) {
    throw new ValidationError("input", `must be an object, received ${describeValue(input)}`);
  }
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new ValidationError(v.getDotPath(issue) ?? "input", describeIssue(issue));
  }
  return result.output;
}

/** Returns the fields of `data` that pass their schema in `entries`, and omits all others. */
export function pickValidFields<Entries extends v.ObjectEntries>(
  entries: Entries,
  data: unknown,
): { [Field in keyof Entries]?: v.InferOutput<Entries[Field]> } {
  if (!isPlainObject(data)) {
    return {};
  }
  const validFields: Record<string, unknown> = {};
  for (const [field, schema] of Object.entries(entries)) {
    const result = v.safeParse(schema, data[field]);
    if (result.success) {
      validFields[field] = result.output;
    }
  }
  return validFields;
}
