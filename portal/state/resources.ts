import { getAlarms, getSettings, getStatus } from "../api/endpoints";
import { Resource } from "./Resource";
import { sessionStore } from "./session";
import { hideToast } from "./toast";

export const statusResource = new Resource(getStatus);
export const settingsResource = new Resource(getSettings);
export const alarmsResource = new Resource(getAlarms);

// A session shows nothing from the one before it.
sessionStore.subscribe(() => {
  statusResource.reset();
  settingsResource.reset();
  alarmsResource.reset();
  hideToast();
});
