import type { ErrorResponse } from "../../src/models/PortalApi";

/** The device answered with an error status. */
export class ApiError extends Error {
  readonly field: ErrorResponse["field"];
  readonly code: ErrorResponse["code"];

  constructor(
    readonly status: number,
    { message, field, code }: ErrorResponse,
    /** Zero if the response has no Retry-After header. */
    readonly retryAfterSec: number,
  ) {
    super(message);
    this.field = field;
    this.code = code;
  }
}

/** The device did not answer. */
export class ConnectionError extends Error {}
