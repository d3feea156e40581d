import { MAX_ALARM_COUNT } from "../../src/models/Alarm";
import { ApiError, ConnectionError } from "../api/errors";
import { t } from ".";

function describeRejectedField(field: string | undefined): string {
  switch (field) {
    case "soundUri":
    case "defaultSoundUri":
      return t("errors.soundMissing");
    case "directory":
    case "trackUri":
      return t("errors.musicMissing");
    case "alarms":
      return t("alarms.limitReached", { count: MAX_ALARM_COUNT });
    default:
      return t("errors.valueRejected");
  }
}

/** Returns a sentence for users. The API's own messages name fields and are never shown. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) {
    return t("errors.unreachable");
  }
  if (!(error instanceof ApiError)) {
    return t("errors.unexpected");
  }
  if (error.code === "mediaPermissionDenied") {
    return t("music.permissionDescription");
  }
  switch (error.status) {
    case 400:
      return describeRejectedField(error.field);
    case 404:
    case 409:
      return t("errors.outdated");
    case 503:
      return t("errors.storage");
    default:
      return t("errors.unexpected");
  }
}
