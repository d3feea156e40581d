import { t } from "../../core/i18n";

const INTERNAL_ROOT_PATTERN = /^\/storage\/emulated\/\d+(\/|$)/;
const REMOVABLE_ROOT_PATTERN = /^\/storage\/[^/]+/;

/** Returns `path` as a file manager shows it, such as "Music/Jazz" or "SD card/Jazz". */
export function formatDirectoryPath(path: string): string {
  if (INTERNAL_ROOT_PATTERN.test(path)) {
    return path.replace(INTERNAL_ROOT_PATTERN, "") || t("library.internalStorage");
  }
  return path.replace(REMOVABLE_ROOT_PATTERN, t("library.removableStorage"));
}

export function getDirectoryName(path: string): string {
  const displayPath = formatDirectoryPath(path);
  return displayPath.slice(displayPath.lastIndexOf("/") + 1);
}
