import {
  openSettingsSection,
  pressButton,
  pressControl,
  renderApp,
  waitMinutes,
} from "../support/renderApp";
import { buildAlbum } from "../support/startTestRuntime";

async function enableAnnouncements() {
  await openSettingsSection("Announcements");
  await pressControl("switch", "Speak the time every hour");
}

test("22:00 is silent with active hours from 08:00 to 22:00", async () => {
  const { device } = await renderApp({ now: "21:59" });
  await enableAnnouncements();

  await waitMinutes(1);

  expect(device.speechEngine.utterances).toEqual([]);
});

test("22:00 is spoken with active hours from 08:00 to 23:00", async () => {
  const { device } = await renderApp({ now: "21:59" });
  await enableAnnouncements();
  device.dateTimePicker.pickedTime = "23:00";
  await pressButton(/^End/);

  await waitMinutes(1);

  expect(device.speechEngine.utterances).toMatchObject([{ text: "It is twenty-two hundred" }]);
});

test("the hour is silent while music plays with mute-while-playing on", async () => {
  const { device } = await renderApp({
    now: "20:59",
    settings: { announceEnabled: true },
    tracks: buildAlbum(3),
  });
  await pressButton("No music selected");
  await pressButton("Play");

  await waitMinutes(1);

  expect(device.musicPlayer.playing).toBe(true);
  expect(device.speechEngine.utterances).toEqual([]);
});
