import NetInfo from "@react-native-community/netinfo";
import { getIpAddress } from "react-native-device-info";

import type { Network } from "../adapters/network";

/** What react-native-device-info reports without Wi-Fi and after an error. */
const PLACEHOLDER_ADDRESSES = ["0.0.0.0", "unknown"];

export function createNetwork(): Network {
  // The default configuration polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async getWifiAddress() {
      const address = await getIpAddress();
      return PLACEHOLDER_ADDRESSES.includes(address) ? null : address;
    },
    subscribe: (listener) => NetInfo.addEventListener(() => listener()),
  };
}
