import fc from "fast-check";
import { Temporal } from "temporal-polyfill";

import {
  getActiveSkip,
  getNextOccurrence,
} from "../../../../src/features/alarm/services/getNextOccurrence";
import vectors from "../../../fixtures/alarm-occurrences.json";
import { EVERY_DAY, parseInstant, WEEKDAYS } from "../../../support/time";

test.each(vectors)("finds $expected for $time after $now in $timeZone", (vector) => {
  const { time, days, skipNextDate, now, timeZone, expected } = vector;

  const occurrenceMs = getNextOccurrence({ time, days, skipNextDate }, Date.parse(now), timeZone);

  expect(new Date(occurrenceMs)).toEqual(new Date(expected));
});

test("moves to the next day at the very instant of an occurrence", () => {
  const recurrence = { time: "07:00", days: [], skipNextDate: null };

  expect(getNextOccurrence(recurrence, parseInstant("07:00"), "UTC")).toBe(
    parseInstant("2027-01-08T07:00"),
  );
});

test("agrees with a direct Temporal search around every offset change", () => {
  const zones = [
    "America/Santiago",
    "America/Nuuk",
    "America/Havana",
    "Australia/Lord_Howe",
    "Africa/Cairo",
    "Pacific/Chatham",
  ];
  const scenario = fc.record({
    timeZone: fc.constantFrom(...zones),
    start: fc.constantFrom("2027-01-01", "2027-07-01"),
    offsetMin: fc.integer({ min: -1800, max: 600 }),
    hour: fc.constantFrom("22", "23", "00", "01", "02", "03", "12"),
    minute: fc.constantFrom("00", "15", "45"),
  });

  fc.assert(
    fc.property(scenario, ({ timeZone, start, offsetMin, hour, minute }) => {
      const time = `${hour}:${minute}`;
      const transition = Temporal.PlainDate.from(start)
        .toZonedDateTime(timeZone)
        .getTimeZoneTransition("next")!;
      const now = transition.add({ minutes: offsetMin });
      const expectedMs = [-1, 0, 1, 2]
        .map(
          (days) =>
            now.toPlainDate().add({ days }).toZonedDateTime({ timeZone, plainTime: time })
              .epochMilliseconds,
        )
        .find((atMs) => atMs > now.epochMilliseconds);

      expect(
        getNextOccurrence(
          { time, days: EVERY_DAY, skipNextDate: null },
          now.epochMilliseconds,
          timeZone,
        ),
      ).toBe(expectedMs);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe("getActiveSkip", () => {
  test("spans the first skipped occurrence to the skip date", () => {
    const recurrence = { time: "07:00", days: WEEKDAYS, skipNextDate: "2027-01-12" };

    expect(getActiveSkip(recurrence, parseInstant("21:00"), "UTC")).toEqual({
      firstDate: "2027-01-08",
      lastDate: "2027-01-12",
    });
  });

  test("is null once the skipped occurrence has passed", () => {
    const recurrence = { time: "07:00", days: WEEKDAYS, skipNextDate: "2027-01-07" };

    expect(getActiveSkip(recurrence, parseInstant("07:01"), "UTC")).toBeNull();
  });
});
