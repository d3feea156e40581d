import NetInfo from "@react-native-community/netinfo";
import { getIpAddress } from "react-native-device-info";

import { createNetwork } from "../../../../src/core/platform/android/network";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("react-native-device-info", () => ({ getIpAddress: jest.fn() }));

test("disables the library's requests to the internet", () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  ["192.168.1.5", "192.168.1.5"],
  ["0.0.0.0", null],
  ["unknown", null],
])("reads the Wi-Fi address %s as %s", async (nativeAddress, expectedAddress) => {
  jest.mocked(getIpAddress).mockResolvedValue(nativeAddress);

  expect(await createNetwork().getWifiAddress()).toBe(expectedAddress);
});
