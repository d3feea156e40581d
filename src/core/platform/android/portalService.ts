import type { PortalService } from "../adapters/network";
import NativePortalService from "../native/NativePortalService";

export const portalService: PortalService = {
  startService: ({ title, body }) => NativePortalService.startService(title, body),
  stopService: () => NativePortalService.stopService(),
};
