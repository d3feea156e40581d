export const DETAIL_SEPARATOR = " · ";

/** Joins the non-empty `details` into one line, such as "Work · Weekdays". */
export function joinDetails(details: (string | null)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
