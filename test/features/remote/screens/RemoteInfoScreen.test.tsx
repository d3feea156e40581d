import { screen } from "@testing-library/react-native";

import { storeRecord } from "../../../../dev/standins/storedData";
import { FakePortalClient, REMOTE_SETTINGS } from "../../../support/FakePortalClient";
import { pressButton, renderApp, runAndSettle, typeText } from "../../../support/renderApp";

const PORTAL_URL = "http://127.0.0.1:8080";
const TEST_PIN_LABEL = "PIN 2 4 6 8";

async function openRemote(options = {}) {
  const app = await renderApp({ settings: REMOTE_SETTINGS, ...options });
  await pressButton("Remote");
  return app;
}

async function choosePin(pin) {
  await pressButton("Choose PIN");
  await typeText("PIN", pin);
  await pressButton("Save");
}

test("shows the address, its QR code and the PIN once Remote is turned on", async () => {
  await openRemote({ settings: {} });

  await pressButton("Turn on Remote");

  expect(screen.getByText(PORTAL_URL)).toBeOnTheScreen();
  expect(screen.getByLabelText("QR code of the address")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^PIN \d \d \d \d$/)).toBeOnTheScreen();
});

test("asks for Wi-Fi when the network is lost", async () => {
  const { device } = await openRemote();

  await runAndSettle(() => device.network.changeNetwork(null));

  expect(screen.getByText("Connect to Wi-Fi to use the remote.")).toBeOnTheScreen();
});

test("recovers from a port in use with Retry", async () => {
  const { device } = await openRemote({
    prepareDevice: ({ tcpListener }) => (tcpListener.isPortInUse = true),
  });
  device.tcpListener.isPortInUse = false;

  await pressButton("Retry");

  expect(screen.getByText(PORTAL_URL)).toBeOnTheScreen();
});

test("counts signed-in browsers and signs them out", async () => {
  const { runtime } = await openRemote();
  await runAndSettle(() => new FakePortalClient(runtime).logIn());
  expect(screen.getByText("1 browser signed in")).toBeOnTheScreen();

  await pressButton("Sign out all");

  expect(screen.getByText("No browser signed in")).toBeOnTheScreen();
});

test("draws a new PIN", async () => {
  await openRemote();

  await pressButton("New PIN");

  expect(screen.getByLabelText(/^PIN \d/)).not.toHaveAccessibleName(TEST_PIN_LABEL);
});

test("saves a chosen PIN", async () => {
  await openRemote();

  await choosePin("0071");

  expect(screen.getByLabelText("PIN 0 0 7 1")).toBeOnTheScreen();
});

test("refuses a chosen PIN that is too short", async () => {
  await openRemote();

  await choosePin("71");

  expect(screen.getByText("Enter exactly 4 digits.")).toBeOnTheScreen();
});

test("leads from the Clock's notice of a blocked sign-in to a new PIN", async () => {
  await renderApp({
    settings: REMOTE_SETTINGS,
    prepareDevice: (device) => storeRecord(device, "loginFailures", { blocked: true }),
  });

  await pressButton(/Remote sign-in is blocked/);
  await pressButton("Allow with a new PIN");

  expect(screen.getByLabelText(/^PIN \d/)).not.toHaveAccessibleName(TEST_PIN_LABEL);
});
