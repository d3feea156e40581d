import { statusResource } from "../state/resources";
import { useStore } from "./useStore";

/** Returns false from a failed status poll until the next successful one. */
export function useIsConnected(): boolean {
  return useStore(statusResource.store).error === null;
}
