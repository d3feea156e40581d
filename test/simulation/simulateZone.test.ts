import { simulateZone, type SimulationOptions } from "../../bench/simulation/simulateZone";
import type { FakeDevice } from "../../dev/standins/FakeDevice";

/** Jest retains every logged warning, so only `npm run simulate` measures the real heap. */
function simulateDays(overrides: Partial<SimulationOptions>) {
  return simulateZone({
    seed: "1",
    timeZone: "Europe/Berlin",
    startDate: "2027-01-04",
    dayCount: 7,
    measureHeapBytes: () => 0,
    ...overrides,
  });
}

async function findViolationKind(prepareDevice: (device: FakeDevice) => void) {
  const { violation } = await simulateDays({ prepareDevice });
  return violation?.kind;
}

test.each([
  ["an ordinary week", "Europe/Berlin", "2027-01-04"],
  ["a DST gap at midnight", "America/Santiago", "2027-09-01"],
  ["a DST fold of 30 minutes", "Australia/Lord_Howe", "2027-03-31"],
])("the app matches the model through %s", async (_period, timeZone, startDate) => {
  const { counts, violation } = await simulateDays({ timeZone, startDate });

  expect(violation).toBeNull();
  expect(counts.rings).toBeGreaterThan(0);
});

test("a seed repeats its run", async () => {
  const firstResult = await simulateDays({ dayCount: 2 });

  const secondResult = await simulateDays({ dayCount: 2 });

  expect(secondResult).toEqual(firstResult);
});

test("a violation names the seed and the instant", async () => {
  const { violation } = await simulateDays({
    prepareDevice({ alarmPlayer }) {
      alarmPlayer.failsToStart = true;
    },
  });

  expect(violation?.message).toMatch(/seed 1, zone Europe\/Berlin, at \d{4}-\d\d-\d\dT/);
});

describe("the checker reports", () => {
  test("a lost ring", async () => {
    const kind = await findViolationKind(({ alarmPlayer }) => {
      jest.spyOn(alarmPlayer, "startRinging").mockResolvedValue();
    });

    expect(kind).toBe("lostRing");
  });

  test("a double ring", async () => {
    const kind = await findViolationKind(({ alarmPlayer }) => {
      const startRinging = alarmPlayer.startRinging.bind(alarmPlayer);
      alarmPlayer.startRinging = (options) => {
        setTimeout(() => startRinging(options), 1000);
        return startRinging(options);
      };
    });

    expect(kind).toBe("doubleRing");
  });

  test("a volume that is not restored", async () => {
    const kind = await findViolationKind(({ alarmPlayer, volumeControl }) => {
      const setVolume = volumeControl.setVolume.bind(volumeControl);
      volumeControl.setVolume = async (stream, volume) => {
        if (alarmPlayer.ring) {
          await setVolume(stream, volume);
        }
      };
    });

    expect(kind).toBe("wrongVolume");
  });

  test("an alarm that storage drops", async () => {
    const kind = await findViolationKind(({ storage }) => {
      const setItems = storage.setItems.bind(storage);
      storage.setItems = (items) => {
        if (!items.alarms) {
          return setItems(items);
        }
        const record = JSON.parse(items.alarms);
        record.data.alarms.splice(1, 1);
        return setItems({ alarms: JSON.stringify(record) });
      };
    });

    expect(kind).toBe("wrongStorage");
  });

  test("a leaked listener", async () => {
    const kind = await findViolationKind(({ notifier, process }) => {
      process.subscribe(() => {
        notifier.subscribe(() => {});
      });
    });

    expect(kind).toBe("leak");
  });

  test("a leaked timer", async () => {
    const kind = await findViolationKind(({ process, timeSource }) => {
      process.subscribe(() => {
        timeSource.setTimer(() => {}, 2 ** 30);
      });
    });

    expect(kind).toBe("leak");
  });

  test("a growing heap", async () => {
    const measureHeapBytes = jest.fn().mockReturnValueOnce(0).mockReturnValueOnce(5_000_000);

    const { violation } = await simulateDays({ dayCount: 1, measureHeapBytes });

    expect(violation?.kind).toBe("leak");
  });
});
