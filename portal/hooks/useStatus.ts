import { createContext } from "preact";
import { useContext } from "preact/hooks";

import type { StatusResponse } from "../../src/models/PortalApi";

export const StatusContext = createContext<StatusResponse | null>(null);

export function useStatus(): StatusResponse {
  const status = useContext(StatusContext);
  if (status === null) {
    throw new Error("useStatus requires a StatusContext provider");
  }
  return status;
}
