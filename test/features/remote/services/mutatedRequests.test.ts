import fc from "fast-check";
import * as v from "valibot";

import { getAlarms } from "../../../../src/features/alarm/services/alarmCommands";
import { alarmFieldsSchema, getAlarmFields } from "../../../../src/models/Alarm";
import { settingsSchema } from "../../../../src/models/Settings";
import { getSettings } from "../../../../src/services/settings";
import { startSignedIn } from "../../../support/FakePortalClient";
import { startLoopbackPortal } from "../../../support/loopbackPortal";
import { ALBUM_DIRECTORY, buildAlbum } from "../../../support/startTestRuntime";
import { advanceSeconds } from "../../../support/time";

const VALID_REQUESTS = [
  ["POST /volume", { volume: 0.25 }],
  ["POST /brightness", { brightness: 0.75 }],
  [
    "POST /settings",
    { clockSizePct: 120, dateOffsetPct: -10, announceEnd: "23:00", digitColor: "#FFB74D" },
  ],
  ["POST /alarms", { time: "06:30", days: [1, 2], snoozeMin: 10, label: "Work" }],
  [
    "PATCH /alarms/alarm-0",
    { skipNextDate: "2027-02-01", brightnessRampDurationMin: 15, soundUri: "tone:music_box" },
  ],
  ["POST /queue", { directory: ALBUM_DIRECTORY, shuffle: true }],
  ["POST /transport", { action: "seek", positionMs: 1000 }],
  ["POST /sleep-timer", { durationMin: 15 }],
  ["GET /tracks?query=track&offset=1&limit=20", { unused: true }],
];

const RUNTIME_OPTIONS = { alarms: [{}], tracks: buildAlbum(3) };

function expectValidState(runtime) {
  expect(console.warn).not.toHaveBeenCalled();
  expect(v.is(settingsSchema, getSettings(runtime))).toBe(true);
  expect(getAlarms(runtime).every((alarm) => v.is(alarmFieldsSchema, getAlarmFields(alarm)))).toBe(
    true,
  );
}

function spliceBytes(bytes, { distanceFromEnd, deleteCount, insertion }) {
  const index = bytes.length - (distanceFromEnd % bytes.length);
  return Buffer.concat([
    bytes.subarray(0, index),
    Buffer.from(insertion, "latin1"),
    bytes.subarray(index + deleteCount),
  ]);
}

test("mutated bytes never make the server fail or leave a range", async () => {
  const portal = await startLoopbackPortal(RUNTIME_OPTIONS);
  const mutation = fc.record({
    distanceFromEnd: fc.nat(300),
    deleteCount: fc.nat(3),
    insertion: fc.constantFrom(
      "",
      "9",
      "-",
      "e99",
      "%",
      "%ff",
      '"',
      "\r\n",
      "\0",
      "\xff",
      "/",
      ":",
      "null",
      "[",
      " ",
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...VALID_REQUESTS),
      fc.array(mutation, { minLength: 1, maxLength: 3 }),
      async ([requestLine, body], mutations) => {
        const { response, sendBytes } = await portal.openConnection();

        await sendBytes(
          mutations.reduce(spliceBytes, portal.buildRequest(requestLine, JSON.stringify(body))),
        );
        await advanceSeconds(10);

        expect((await response)?.status ?? 0).toBeLessThan(500);
        expectValidState(portal.runtime);
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});

test("mutated field values never make a handler fail or leave a range", async () => {
  const { runtime, client } = await startSignedIn(RUNTIME_OPTIONS);
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.integer({ min: -50, max: 200 }),
    fc.double({ min: -1, max: 2 }),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...VALID_REQUESTS),
      fc.nat(),
      value,
      async ([requestLine, body], fieldIndex, fieldValue) => {
        const fields = Object.keys(body);

        const { status } = await client.sendRequest(requestLine, {
          ...body,
          [fields[fieldIndex % fields.length]]: fieldValue,
        });

        expect([200, 400]).toContain(status);
        expectValidState(runtime);
      },
    ),
    { seed: 1, numRuns: 600 },
  );
});
