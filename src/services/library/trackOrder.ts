import type { TrackRow } from "../../core/platform/adapters/media";
import { createNaturalSortKey, sortByKey } from "../../core/sorting";

const NUMBER_WIDTH = 6;

/** Sorts after every digit. */
const UNNUMBERED_PREFIX = "~";

export function removeExtension(fileName: string): string {
  const dotIndex = fileName.lastIndexOf(".");
  return dotIndex > 0 ? fileName.slice(0, dotIndex) : fileName;
}

function getNumberPrefix({ discNumber, trackNumber }: TrackRow): string {
  if (trackNumber === null) {
    return UNNUMBERED_PREFIX;
  }
  return (
    String(discNumber ?? 1).padStart(NUMBER_WIDTH, "0") +
    String(trackNumber).padStart(NUMBER_WIDTH, "0")
  );
}

/** Orders by disc and track number, then by file name. Rows without a track number come last. */
export function sortTrackRows(rows: TrackRow[]): TrackRow[] {
  return sortByKey(
    rows,
    (row) => getNumberPrefix(row) + createNaturalSortKey(removeExtension(row.fileName)),
  );
}
